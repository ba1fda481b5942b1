CREATE TABLE task_comments (
    id          uuid PRIMARY KEY,
    task_id     uuid NOT NULL REFERENCES tasks,
    text        text NOT NULL,
    by_user     uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX task_comments_task_index ON task_comments (task_id);

CREATE TABLE notices (
    id            uuid PRIMARY KEY,
    site_id       uuid NOT NULL REFERENCES sites,
    kind          text NOT NULL CHECK (kind IN ('update', 'weather_hold')),
    text          text NOT NULL,
    created_by    uuid NOT NULL REFERENCES users,
    created_at    timestamptz NOT NULL,
    cleared_by    uuid REFERENCES users,
    cleared_at    timestamptz,
    change_number bigint NOT NULL
);
CREATE INDEX notices_change_index ON notices (site_id, change_number);
CREATE INDEX notices_cleared_index ON notices (site_id, cleared_at);

CREATE TABLE notice_acknowledgements (
    notice_id   uuid NOT NULL REFERENCES notices,
    user_id     uuid NOT NULL REFERENCES users,
    at          timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (notice_id, user_id)
);

-- user_id is the recipient.
CREATE TABLE notifications (
    id            uuid PRIMARY KEY,
    site_id       uuid NOT NULL REFERENCES sites,
    user_id       uuid NOT NULL REFERENCES users,
    kind          text NOT NULL,
    title         text NOT NULL,
    body          text NOT NULL,
    task_id       uuid,
    report_id     uuid,
    notice_id     uuid,
    created_at    timestamptz NOT NULL,
    read_at       timestamptz,
    change_number bigint NOT NULL
);
CREATE INDEX notifications_change_index ON notifications (user_id, site_id, change_number);

CREATE TABLE service_plans (
    id                  uuid PRIMARY KEY,
    site_id             uuid NOT NULL REFERENCES sites,
    turbine_ids         uuid[] NOT NULL,
    title               text NOT NULL,
    description         text NOT NULL,
    priority            text NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
    -- Of the next occurrence that has no tasks yet.
    due_date            date NOT NULL,
    -- The day of the month that was planned. It restores the 31st after a shorter month.
    due_day             integer NOT NULL CHECK (due_day BETWEEN 1 AND 31),
    -- Of the newest occurrence that has tasks.
    last_due_date       date,
    assignee_id         uuid REFERENCES users,
    crew_id             uuid REFERENCES crews ON DELETE SET NULL,
    template_version_id uuid REFERENCES checklist_templates,
    -- The contract's Recurrence. NULL for a single service.
    recurrence          jsonb,
    -- False for a single or stopped service, whose row remains so that a retry creates no tasks.
    active              boolean NOT NULL,
    -- The number of tasks that the creating request produced, for the response to its retry.
    initial_task_count  integer NOT NULL DEFAULT 0,
    created_by          uuid NOT NULL REFERENCES users
);
CREATE INDEX service_plans_site_index ON service_plans (site_id) WHERE active;
CREATE INDEX service_plans_due_index ON service_plans (due_date, id) WHERE active;
