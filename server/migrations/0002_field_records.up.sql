-- Change tracking

-- Every write increments its site's row and holds that lock until it commits, so change numbers
-- become visible in ascending order. A sequence does not guarantee that. A missing row means 0.
CREATE TABLE site_counters (
    site_id       uuid PRIMARY KEY REFERENCES sites,
    change_number bigint NOT NULL
) WITH (fillfactor = 50);

-- One row per write. A cursor names the newest row that its device has seen. A restored database
-- lacks that row, or has reused its change_number with another created_at.
CREATE TABLE change_checkpoints (
    site_id       uuid NOT NULL,
    change_number bigint NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (site_id, change_number)
);

-- response is NULL only inside the transaction that inserted the row.
CREATE TABLE idempotency_keys (
    user_id      uuid NOT NULL,
    key          text COLLATE "C" NOT NULL,
    request_hash bytea NOT NULL,
    response     bytea,
    created_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- owner_id is the author of the deleted record. Only they and supervisors could read it.
CREATE TABLE tombstones (
    site_id       uuid NOT NULL REFERENCES sites,
    change_number bigint NOT NULL,
    record_type   text NOT NULL,
    id            uuid NOT NULL,
    owner_id      uuid NOT NULL REFERENCES users,
    PRIMARY KEY (site_id, change_number)
);

-- Turbines

CREATE TABLE turbines (
    id                uuid PRIMARY KEY,
    site_id           uuid NOT NULL REFERENCES sites,
    tag               text NOT NULL,
    model             text NOT NULL DEFAULT '',
    serial            text NOT NULL DEFAULT '',
    status            text NOT NULL DEFAULT 'operating'
                      CHECK (status IN ('operating', 'stopped', 'maintenance')),
    status_changed_at timestamptz,
    change_number     bigint NOT NULL,
    -- The target of the foreign keys that keep a record on its turbine's site.
    UNIQUE (site_id, id)
);
CREATE UNIQUE INDEX turbines_tag_key ON turbines (site_id, lower(tag));
CREATE INDEX turbines_change_index ON turbines (site_id, change_number);

-- Checklist templates: one row per version. All versions of a template share archived.

CREATE TABLE checklist_templates (
    id          uuid PRIMARY KEY,
    template_id uuid NOT NULL,
    version     integer NOT NULL,
    name        text NOT NULL,
    sections    jsonb NOT NULL,
    published   boolean NOT NULL,
    archived    boolean NOT NULL DEFAULT false,
    updated_at  timestamptz NOT NULL,
    UNIQUE (template_id, version)
);
CREATE UNIQUE INDEX checklist_templates_unpublished_key ON checklist_templates (template_id)
    WHERE NOT published;

-- Tasks

CREATE SEQUENCE task_reference_numbers;

CREATE TABLE tasks (
    id                   uuid PRIMARY KEY,
    reference_number     text NOT NULL DEFAULT 'TSK-' || nextval('task_reference_numbers'),
    site_id              uuid NOT NULL,
    turbine_id           uuid NOT NULL,
    title                text NOT NULL,
    description          text NOT NULL,
    priority             text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    due_date             date NOT NULL,
    error_codes          text[] NOT NULL DEFAULT '{}',
    assignee_id          uuid REFERENCES users,
    crew_id              uuid REFERENCES crews ON DELETE SET NULL,
    template_version_id  uuid REFERENCES checklist_templates,
    source_inspection_id uuid,
    source_item_key      text,
    status               text NOT NULL CHECK (status IN (
                             'new', 'assigned', 'accepted', 'in_progress', 'paused',
                             'completed', 'declined', 'cancelled')),
    status_reason        text,
    -- Set while an urgent assignment is neither accepted nor escalated.
    escalation_due_at    timestamptz,
    escalated_at         timestamptz,
    created_by           uuid NOT NULL REFERENCES users,
    created_at           timestamptz NOT NULL,
    updated_at           timestamptz NOT NULL,
    version              integer NOT NULL DEFAULT 1,
    change_number        bigint NOT NULL,
    FOREIGN KEY (site_id, turbine_id) REFERENCES turbines (site_id, id)
);
CREATE INDEX tasks_change_index ON tasks (site_id, change_number);
CREATE INDEX tasks_updated_index ON tasks (site_id, updated_at);
CREATE INDEX tasks_created_index ON tasks (site_id, created_at DESC, id DESC);
CREATE INDEX tasks_status_index ON tasks (site_id, status, created_at DESC, id DESC);
CREATE INDEX tasks_assignee_index ON tasks (assignee_id, site_id, created_at DESC, id DESC);
CREATE INDEX tasks_crew_index ON tasks (crew_id) WHERE crew_id IS NOT NULL;
CREATE INDEX tasks_template_index ON tasks (template_version_id) WHERE template_version_id IS NOT NULL;
CREATE INDEX tasks_source_index ON tasks (source_inspection_id)
    WHERE source_inspection_id IS NOT NULL;
CREATE INDEX tasks_escalation_index ON tasks (escalation_due_at)
    WHERE escalation_due_at IS NOT NULL;

-- version is the task's version after the event. It orders events, because at is device time.
CREATE TABLE task_events (
    id          uuid NOT NULL DEFAULT gen_random_uuid(),
    task_id     uuid NOT NULL REFERENCES tasks,
    version     integer NOT NULL,
    from_status text NOT NULL,
    to_status   text NOT NULL,
    assignee_id uuid REFERENCES users,
    crew_id     uuid,
    by_user     uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    note        text,
    PRIMARY KEY (task_id, version)
);

-- Reports

CREATE SEQUENCE report_reference_numbers;

CREATE TABLE reports (
    id               uuid PRIMARY KEY,
    reference_number text NOT NULL DEFAULT 'RPT-' || nextval('report_reference_numbers'),
    site_id          uuid NOT NULL,
    turbine_id       uuid NOT NULL,
    task_id          uuid REFERENCES tasks,
    author_id        uuid NOT NULL REFERENCES users,
    error_codes      text[] NOT NULL,
    no_error_code    boolean NOT NULL DEFAULT false,
    started_at       timestamptz NOT NULL,
    ended_at         timestamptz NOT NULL,
    problem          text NOT NULL,
    solution         text NOT NULL,
    parts            text,
    status           text NOT NULL CHECK (status IN ('draft', 'submitted')),
    revision         integer NOT NULL,
    -- The contract's Review. NULL while a submitted report awaits review.
    review           jsonb,
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    submitted_at     timestamptz,
    -- When the server received the last save. The other instants are device time.
    received_at      timestamptz NOT NULL DEFAULT now(),
    change_number    bigint NOT NULL,
    FOREIGN KEY (site_id, turbine_id) REFERENCES turbines (site_id, id)
);
CREATE INDEX reports_change_index ON reports (site_id, change_number);
CREATE INDEX reports_updated_index ON reports (site_id, updated_at);
CREATE INDEX reports_draft_index ON reports (site_id) WHERE status = 'draft';
CREATE INDEX reports_changes_requested_index ON reports (site_id)
    WHERE review ->> 'decision' = 'changes_requested';
CREATE INDEX reports_task_index ON reports (task_id) WHERE task_id IS NOT NULL;

-- snapshot is the contract's ReportContent.
CREATE TABLE report_revisions (
    id        uuid NOT NULL DEFAULT gen_random_uuid(),
    report_id uuid NOT NULL REFERENCES reports,
    revision  integer NOT NULL,
    snapshot  jsonb NOT NULL,
    by_user   uuid NOT NULL REFERENCES users,
    at        timestamptz NOT NULL,
    PRIMARY KEY (report_id, revision)
);

-- Inspections

CREATE SEQUENCE inspection_reference_numbers;

CREATE TABLE inspections (
    id                  uuid PRIMARY KEY,
    reference_number    text NOT NULL DEFAULT 'INS-' || nextval('inspection_reference_numbers'),
    site_id             uuid NOT NULL,
    turbine_id          uuid NOT NULL,
    task_id             uuid REFERENCES tasks,
    template_version_id uuid NOT NULL REFERENCES checklist_templates,
    inspector_id        uuid NOT NULL REFERENCES users,
    status              text NOT NULL CHECK (status IN ('draft', 'submitted')),
    -- The contract's Review. NULL while a submitted inspection awaits review.
    review              jsonb,
    started_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    submitted_at        timestamptz,
    received_at         timestamptz NOT NULL DEFAULT now(),
    change_number       bigint NOT NULL,
    FOREIGN KEY (site_id, turbine_id) REFERENCES turbines (site_id, id)
);
CREATE INDEX inspections_change_index ON inspections (site_id, change_number);
CREATE INDEX inspections_updated_index ON inspections (site_id, updated_at);
CREATE INDEX inspections_draft_index ON inspections (site_id) WHERE status = 'draft';
CREATE INDEX inspections_template_index ON inspections (template_version_id);
CREATE INDEX inspections_task_index ON inspections (task_id) WHERE task_id IS NOT NULL;

ALTER TABLE tasks ADD FOREIGN KEY (source_inspection_id) REFERENCES inspections;

CREATE TABLE inspection_results (
    id            uuid PRIMARY KEY,
    inspection_id uuid NOT NULL REFERENCES inspections ON DELETE CASCADE,
    item_key      text NOT NULL,
    result        text CHECK (result IN ('pass', 'fail', 'na')),
    note          text,
    reading       double precision,
    answered_by   uuid NOT NULL REFERENCES users,
    UNIQUE (inspection_id, item_key)
);

CREATE TABLE latest_readings (
    turbine_id  uuid NOT NULL REFERENCES turbines,
    template_id uuid NOT NULL,
    item_key    text NOT NULL,
    value       double precision NOT NULL,
    unit        text NOT NULL,
    recorded_at timestamptz NOT NULL,
    PRIMARY KEY (turbine_id, template_id, item_key)
);

-- Day logs

CREATE TABLE day_log_entries (
    id            uuid PRIMARY KEY,
    site_id       uuid NOT NULL REFERENCES sites,
    user_id       uuid NOT NULL REFERENCES users,
    turbine_id    uuid,
    date          date NOT NULL,
    time          time NOT NULL,
    end_time      time,
    -- date and time as an instant, which orders the entry among a turbine's other records.
    started_at    timestamptz NOT NULL,
    category      text NOT NULL CHECK (category IN (
                      'travel', 'work', 'standby', 'safety', 'weather_hold', 'other')),
    note          text NOT NULL,
    created_at    timestamptz NOT NULL,
    received_at   timestamptz NOT NULL,
    change_number bigint NOT NULL,
    FOREIGN KEY (site_id, turbine_id) REFERENCES turbines (site_id, id)
);
CREATE INDEX day_log_entries_change_index ON day_log_entries (site_id, change_number);
CREATE INDEX day_log_entries_date_index ON day_log_entries (site_id, date);
CREATE INDEX day_log_entries_user_index ON day_log_entries (user_id, date, time, id);
