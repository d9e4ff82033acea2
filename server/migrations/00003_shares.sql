-- +goose Up
CREATE TABLE shares (
    id            uuid PRIMARY KEY,
    unit_id       uuid NOT NULL REFERENCES records ON DELETE CASCADE,
    owner_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    invitee_email text NOT NULL,
    member_id     uuid REFERENCES users ON DELETE CASCADE,
    access        text NOT NULL CHECK (access IN ('view', 'edit')),
    status        text NOT NULL CHECK (status IN ('invited', 'active', 'revoked')),
    start_version bigint NOT NULL DEFAULT 0,
    mail_pending  boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL DEFAULT now(),
    CHECK (status <> 'active' OR member_id IS NOT NULL)
);
CREATE UNIQUE INDEX shares_open_invitee_index ON shares (unit_id, invitee_email) WHERE status <> 'revoked';
CREATE INDEX shares_invitee_email_index ON shares (invitee_email);
CREATE INDEX shares_unit_id_index ON shares (unit_id);
CREATE INDEX shares_owner_id_index ON shares (owner_id);
CREATE INDEX shares_member_id_index ON shares (member_id);
CREATE INDEX shares_mail_pending_index ON shares (created_at) WHERE mail_pending;

-- +goose Down
DROP TABLE shares;
