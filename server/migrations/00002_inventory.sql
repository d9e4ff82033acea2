-- +goose Up

-- Units, areas, containers, items and photos form one tree and sync by the same rules, so they
-- share one table. content holds the fields that are particular to the record's type.
CREATE TABLE records (
    id              uuid PRIMARY KEY,
    owner_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    unit_id         uuid NOT NULL,
    parent_id       uuid REFERENCES records,
    type            text NOT NULL CHECK (type IN ('unit', 'area', 'container', 'item', 'photo')),
    content         jsonb NOT NULL,
    photo_bytes     bigint NOT NULL DEFAULT 0,
    uploaded        boolean NOT NULL DEFAULT false,
    deleted_at      timestamptz,
    deleted_version bigint NOT NULL DEFAULT 0,
    version         bigint NOT NULL,
    writer_versions jsonb NOT NULL DEFAULT '{}',
    updated_at      timestamptz NOT NULL,
    updated_by      uuid NOT NULL,
    CHECK ((type = 'unit') = (parent_id IS NULL))
);

CREATE INDEX records_unit_version_idx ON records (unit_id, version);
CREATE INDEX records_parent_type_idx ON records (parent_id, type);
CREATE INDEX records_owner_type_idx ON records (owner_id, type);
CREATE INDEX records_deleted_idx ON records (owner_id, deleted_at) WHERE deleted_at IS NOT NULL;
-- Unique per owner, so that a collision reveals nothing about another account.
CREATE UNIQUE INDEX records_qr_token_idx ON records ((content ->> 'qrToken'), owner_id)
    WHERE type = 'container';

-- A record that left a unit, by a move or a purge.
CREATE TABLE removals (
    unit_id   uuid NOT NULL REFERENCES records ON DELETE CASCADE,
    version   bigint NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (unit_id, version)
);

CREATE TABLE purged_units (
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    unit_id  uuid NOT NULL,
    PRIMARY KEY (owner_id, unit_id)
);

-- Totals over the user's records that are neither deleted nor under a deleted record. They are in
-- the row that every write locks, so one statement locks and reads them.
ALTER TABLE users ADD inventory_usage jsonb NOT NULL DEFAULT '{}';

CREATE TABLE idempotency_records (
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    batch_id      uuid NOT NULL,
    device_id     uuid NOT NULL,
    has_conflict  boolean NOT NULL,
    response_body bytea,
    created_at    timestamptz NOT NULL,
    PRIMARY KEY (user_id, batch_id)
);

-- The device's next batch erases the body, so compressing it would only slow the push down.
ALTER TABLE idempotency_records ALTER response_body SET STORAGE EXTERNAL;

CREATE INDEX idempotency_records_device_idx ON idempotency_records (user_id, device_id)
    WHERE response_body IS NOT NULL;

-- +goose Down
ALTER TABLE users DROP inventory_usage;
DROP TABLE idempotency_records, purged_units, removals, records;
