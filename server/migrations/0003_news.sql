-- +goose Up
CREATE TABLE news_items (
    id                 uuid PRIMARY KEY,
    version            integer NOT NULL,
    title              text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    body               text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 10000),
    -- Empty means all villages.
    village_ids        text[] NOT NULL,
    pinned             boolean NOT NULL,
    pinned_until       timestamptz,
    urgent_until       timestamptz,
    status             text NOT NULL CHECK (status IN ('draft', 'scheduled', 'published')),
    publish_at         timestamptz,
    first_published_at timestamptz,
    send_push          boolean NOT NULL,
    push_sent          boolean NOT NULL,
    author_id          uuid REFERENCES users ON DELETE SET NULL,
    -- Who saved last, and so answers for a scheduled publication.
    editor_id          uuid REFERENCES users ON DELETE SET NULL,
    updated_at         timestamptz NOT NULL,
    search_text        text GENERATED ALWAYS AS (normalize_text(title || ' ' || body)) STORED,
    CONSTRAINT only_drafts_lack_a_date CHECK (status = 'draft' OR publish_at IS NOT NULL),
    CONSTRAINT only_pins_have_an_end CHECK (pinned OR pinned_until IS NULL),
    CONSTRAINT push_follows_publication CHECK (NOT push_sent OR first_published_at IS NOT NULL)
);
CREATE INDEX news_items_published ON news_items (publish_at, id) WHERE status = 'published';
CREATE INDEX news_items_scheduled ON news_items (publish_at, id) WHERE status = 'scheduled';
CREATE INDEX news_items_drafts ON news_items (updated_at, id) WHERE status = 'draft';
CREATE INDEX news_items_alerts ON news_items (urgent_until) WHERE urgent_until IS NOT NULL;
CREATE INDEX news_items_pins ON news_items (coalesce(pinned_until, 'infinity')) WHERE pinned;
CREATE INDEX news_items_search ON news_items USING gin (search_text gin_trgm_ops);
CREATE INDEX news_items_author ON news_items (author_id);
CREATE INDEX news_items_editor ON news_items (editor_id);

-- The images and attachments of an item. label is an image's description or an attachment's name.
CREATE TABLE news_files (
    media_id uuid PRIMARY KEY REFERENCES media,
    item_id  uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
    position integer NOT NULL,
    label    text NOT NULL,
    UNIQUE (item_id, position)
);

-- Cached responses are valid while token is unchanged. It is random and not a counter, so that a
-- restored backup cannot reach an old value with different content.
CREATE TABLE news_revision (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    token       text NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO news_revision DEFAULT VALUES;

-- The trigger argument names the table whose token is renewed.
-- +goose StatementBegin
CREATE FUNCTION renew_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('UPDATE %I SET token = DEFAULT', TG_ARGV[0]);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- news_files needs no trigger, because every change to it also updates the item.
CREATE TRIGGER renew_news_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON news_items
    EXECUTE FUNCTION renew_revision('news_revision');
