-- One row per object in the media store. The row is committed before the object is written, so
-- the cleanup job also finds the object of an upload that failed halfway.
CREATE TABLE attachment_objects (
    object_key text PRIMARY KEY,
    created_at timestamptz NOT NULL
);

-- owner_id has no foreign key because owner_type selects its table. The cleanup job deletes the
-- rows whose owner no longer exists. Handover copies share one object_key.
CREATE TABLE attachments (
    id           uuid PRIMARY KEY,
    owner_type   text NOT NULL CHECK (owner_type IN ('report', 'inspection_item', 'day_log')),
    owner_id     uuid NOT NULL,
    kind         text NOT NULL CHECK (kind IN ('photo', 'video', 'file')),
    file_name    text NOT NULL,
    object_key   text NOT NULL REFERENCES attachment_objects,
    mime         text NOT NULL,
    size_bytes   bigint NOT NULL,
    sha256       text NOT NULL,
    -- A row is inserted only after its object is complete; the other states exist on the device.
    upload_state text NOT NULL DEFAULT 'uploaded' CHECK (upload_state = 'uploaded'),
    created_at   timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX attachments_owner_index ON attachments (owner_id, created_at);
CREATE INDEX attachments_object_key_index ON attachments (object_key);
