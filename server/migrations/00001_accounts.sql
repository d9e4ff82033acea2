-- +goose Up
CREATE TABLE database_epoch (
    singleton  boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    id         uuid NOT NULL,
    started_at timestamptz NOT NULL
);
INSERT INTO database_epoch (id, started_at) VALUES (gen_random_uuid(), now());

CREATE TABLE users (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE,
    plan            text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'plus', 'premium')),
    history_enabled boolean NOT NULL DEFAULT false,
    version         bigint NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE linked_identities (
    provider text NOT NULL,
    subject  text NOT NULL,
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX linked_identities_user_id_index ON linked_identities (user_id);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE sessions (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash          bytea NOT NULL UNIQUE,
    previous_token_hash bytea UNIQUE,
    expires_at          timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE rate_limit_windows (
    rule         text NOT NULL,
    subject_hash bytea NOT NULL,
    event_count  integer NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (rule, subject_hash)
);

-- +goose Down
DROP TABLE rate_limit_windows, sessions, sign_in_codes, linked_identities, users, database_epoch;
