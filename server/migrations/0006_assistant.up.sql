-- A conversation is the messages that share user_id and turbine_id.
CREATE TABLE assistant_messages (
    id              uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users,
    turbine_id      uuid REFERENCES turbines,
    role            text NOT NULL CHECK (role IN ('user', 'assistant')),
    text            text NOT NULL,
    cited_ids       uuid[] NOT NULL,
    -- The sites whose records the answer may quote. Losing one of them hides the message.
    site_ids        uuid[] NOT NULL,
    -- What the exchange was about, which a follow-up question inherits.
    subject         jsonb NOT NULL,
    at              timestamptz NOT NULL
);
CREATE INDEX assistant_messages_conversation_index
    ON assistant_messages (user_id, turbine_id, sequence_number);

-- One row per question that counts towards the hourly limit. A row expires shortly after the
-- answer timeout, and a stored answer extends it to the hour, so a crash costs the user nothing.
CREATE TABLE assistant_reservations (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX assistant_reservations_user_index ON assistant_reservations (user_id, expires_at);
