-- +goose Up
-- Cached entry lists are valid while token is unchanged; see news_revision.
CREATE TABLE directory_revision (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    token       text NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO directory_revision DEFAULT VALUES;

-- +goose StatementBegin
CREATE FUNCTION renew_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE directory_revision SET token = DEFAULT;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER renew_directory_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON directory_entries
    EXECUTE FUNCTION renew_directory_revision();

-- +goose Down
DROP TRIGGER renew_directory_revision ON directory_entries;
DROP FUNCTION renew_directory_revision;
DROP TABLE directory_revision;
