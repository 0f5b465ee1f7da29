-- +goose Up
CREATE TABLE media (
    id              uuid PRIMARY KEY,
    uploader_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    type            text NOT NULL CHECK (type IN ('image', 'video', 'document')),
    access          text NOT NULL CHECK (access IN ('unattached', 'private', 'public', 'deleted')),
    status          text NOT NULL CHECK (status IN ('uploading', 'processing', 'ready', 'failed')),
    width           integer NOT NULL CHECK (width >= 0),
    height          integer NOT NULL CHECK (height >= 0),
    duration_sec    integer NOT NULL CHECK (duration_sec BETWEEN 0 AND 60),
    size_bytes      bigint NOT NULL CHECK (size_bytes >= 0),
    idempotency_key text,
    created_at      timestamptz NOT NULL,
    -- The size tells a retry from a draft that kept its key but changed its picture.
    UNIQUE (uploader_id, idempotency_key, size_bytes)
);

CREATE INDEX media_unused ON media (created_at) WHERE access IN ('unattached', 'deleted');

-- A worker holds the lock on this row while it transcodes. The media row stays free to be
-- attached, and the lock ends with the worker's connection.
CREATE TABLE media_transcodes (
    media_id      uuid PRIMARY KEY REFERENCES media (id) ON DELETE CASCADE,
    failure_count integer NOT NULL,
    due_at        timestamptz NOT NULL
);
