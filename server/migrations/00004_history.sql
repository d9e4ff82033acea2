-- +goose Up

-- record_id and changed_by have no foreign key, because an entry outlives its record and its author.
CREATE TABLE history_entries (
    id               uuid PRIMARY KEY,
    owner_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_id        uuid NOT NULL,
    record_type      text NOT NULL,
    kind             text NOT NULL CHECK (kind IN ('edit', 'delete', 'conflict')),
    hour_bucket      timestamptz NOT NULL,
    changed_at       timestamptz NOT NULL,
    changed_by       uuid NOT NULL,
    before           jsonb NOT NULL,
    after            jsonb,
    before_photo_ids jsonb NOT NULL,
    after_photo_ids  jsonb NOT NULL,
    expires_at       timestamptz NOT NULL
);

CREATE UNIQUE INDEX history_entries_edit_hour_idx ON history_entries (record_id, hour_bucket, owner_id)
    WHERE kind = 'edit';
CREATE INDEX history_entries_owner_time_idx ON history_entries (owner_id, changed_at, id);
CREATE INDEX history_entries_record_id_idx ON history_entries (record_id);
CREATE INDEX history_entries_expires_at_idx ON history_entries (expires_at);

-- The descendants to restore with an entry's record, as they were when the entry was made.
CREATE TABLE history_contents (
    entry_id uuid NOT NULL REFERENCES history_entries ON DELETE CASCADE,
    position integer NOT NULL,
    photo_id uuid,
    record   jsonb NOT NULL,
    PRIMARY KEY (entry_id, position)
);

CREATE INDEX history_contents_photo_id_idx ON history_contents (photo_id) WHERE photo_id IS NOT NULL;

-- A photo that is only in after_photo_ids needs no reference: it was deleted after the entry was
-- made, if at all, so its record is purged after the entry expires.
CREATE VIEW history_photo_references AS
    SELECT entries.owner_id, contents.photo_id, entries.expires_at
    FROM history_contents AS contents
    JOIN history_entries AS entries ON entries.id = contents.entry_id
    WHERE contents.photo_id IS NOT NULL;

-- +goose Down
DROP VIEW history_photo_references;
DROP TABLE history_contents, history_entries;
