-- +goose Up

-- The photos that may have files on the volume. A row has no foreign key, because it must outlive
-- its record and its owner until the files are removed.
CREATE TABLE photo_files (
    owner_id uuid NOT NULL,
    photo_id uuid NOT NULL,
    PRIMARY KEY (owner_id, photo_id)
);

-- +goose Down
DROP TABLE photo_files;
