CREATE TABLE sites (
    id       uuid PRIMARY KEY,
    name     text NOT NULL,
    timezone text NOT NULL
);

CREATE TABLE crews (
    id      uuid PRIMARY KEY,
    site_id uuid NOT NULL REFERENCES sites,
    name    text NOT NULL
);
CREATE UNIQUE INDEX crews_site_name_key ON crews (site_id, lower(name));

CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    -- Trimmed and in lower case.
    email              text NOT NULL UNIQUE,
    display_name       text NOT NULL,
    role               text NOT NULL CHECK (role IN ('technician', 'supervisor')),
    crew_id            uuid REFERENCES crews,
    active             boolean NOT NULL DEFAULT true,
    -- NULL while the invitation is pending.
    password_hash      text,
    -- Encrypted. It is set before mfa_enrolled, which the first valid code sets.
    totp_secret        bytea,
    -- The ID of the password token that was given the unconfirmed totp_secret.
    totp_enrolment_id  uuid,
    mfa_enrolled       boolean NOT NULL DEFAULT false,
    -- The time step of the last accepted code, so that a code is accepted once.
    totp_last_step     bigint NOT NULL DEFAULT 0,
    -- Incrementing it invalidates the tokens of the password step, which have no row.
    credential_version integer NOT NULL DEFAULT 0,
    -- The factor that a supervisor has reset since the last full sign-in.
    reset_factor       text CHECK (reset_factor IN ('password', 'totp')),
    last_signed_in_at  timestamptz
);
CREATE INDEX users_crew_index ON users (crew_id) WHERE crew_id IS NOT NULL;

CREATE TABLE user_sites (
    user_id uuid NOT NULL REFERENCES users,
    site_id uuid NOT NULL REFERENCES sites,
    PRIMARY KEY (user_id, site_id)
);
CREATE INDEX user_sites_site_index ON user_sites (site_id, user_id);

-- Grants nothing. It lets a site's records name the people who have left the site.
CREATE TABLE former_user_sites (
    site_id uuid NOT NULL REFERENCES sites,
    user_id uuid NOT NULL REFERENCES users,
    PRIMARY KEY (site_id, user_id)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- Keyed by email, so that an unknown address is locked like a known one.
CREATE TABLE sign_in_failures (
    email         text PRIMARY KEY,
    failure_count integer NOT NULL DEFAULT 0,
    locked_until  timestamptz,
    updated_at    timestamptz NOT NULL
);

CREATE TABLE access_codes (
    code_hash  bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
);
CREATE INDEX access_codes_user_index ON access_codes (user_id);

CREATE TABLE account_events (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    user_id         uuid NOT NULL REFERENCES users,
    kind            text NOT NULL,
    -- NULL for the operator's commands.
    by_user         uuid REFERENCES users,
    at              timestamptz NOT NULL
);
CREATE INDEX account_events_user_index ON account_events (user_id, sequence_number DESC);

CREATE TABLE mail_messages (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recipient       text NOT NULL,
    subject         text NOT NULL,
    -- Encrypted, because it can contain an access code.
    body            bytea NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX mail_messages_due_index ON mail_messages (next_attempt_at);

-- Requests to the unauthenticated endpoints. Unlogged, because a crash only resets the window.
CREATE UNLOGGED TABLE address_request_counts (
    address       text PRIMARY KEY,
    window_start  timestamptz NOT NULL,
    request_count integer NOT NULL
);

-- The last scheduled time that a replica has claimed for each job.
CREATE TABLE job_runs (
    name         text PRIMARY KEY,
    scheduled_at timestamptz NOT NULL
);
