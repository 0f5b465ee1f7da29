-- +goose Up
CREATE SEQUENCE report_numbers AS integer;

CREATE TABLE posts (
    id                   uuid PRIMARY KEY,
    author_id            uuid REFERENCES users (id),
    category             text NOT NULL
        CHECK (category IN ('help', 'jobs', 'projects', 'leisure', 'events', 'idea', 'defect')),
    text                 text NOT NULL CHECK (char_length(text) <= 2000),
    search_text          text GENERATED ALWAYS AS (normalize_text(text)) STORED,
    media_id             uuid UNIQUE REFERENCES media (id),
    latitude             double precision CHECK (latitude BETWEEN -90 AND 90),
    longitude            double precision CHECK (longitude BETWEEN -180 AND 180),
    heart_count          integer NOT NULL DEFAULT 0 CHECK (heart_count >= 0),
    visibility           text NOT NULL DEFAULT 'visible' CHECK (visibility IN ('visible', 'hidden')),
    hidden_automatically boolean NOT NULL DEFAULT false,
    hidden_reason        text,
    report_number        integer UNIQUE,
    report_status        text CHECK (report_status IN ('received', 'in_progress', 'done', 'rejected')),
    withdrawn            boolean NOT NULL DEFAULT false,
    created_at           timestamptz NOT NULL,
    edited_at            timestamptz,

    CONSTRAINT posts_report_columns CHECK (CASE
        WHEN category IN ('idea', 'defect') THEN num_nulls(report_number, report_status) = 0
        ELSE num_nonnulls(report_number, report_status, latitude) = 0 AND NOT withdrawn END),
    CONSTRAINT posts_content CHECK (CASE
        WHEN withdrawn THEN text = '' AND num_nonnulls(author_id, media_id, latitude) = 0
        ELSE text <> '' AND num_nulls(author_id, media_id) = 0 END),
    CONSTRAINT posts_location CHECK ((latitude IS NULL) = (longitude IS NULL)),
    CONSTRAINT posts_hiding CHECK (visibility = 'hidden' OR (hidden_reason IS NULL AND NOT hidden_automatically))
);

-- Each list reads its page from an index that ends in its sort key, so page depth costs nothing.
CREATE INDEX posts_by_time ON posts (created_at, id) WHERE visibility = 'visible';
CREATE INDEX posts_by_hearts ON posts (heart_count, created_at, id) WHERE visibility = 'visible';
CREATE INDEX posts_by_category_time ON posts (category, created_at, id) WHERE visibility = 'visible';
CREATE INDEX posts_by_category_hearts ON posts (category, heart_count, created_at, id) WHERE visibility = 'visible';
CREATE INDEX posts_by_status_time ON posts (report_status, created_at, id)
    WHERE visibility = 'visible' AND report_status IS NOT NULL;
CREATE INDEX posts_by_status_hearts ON posts (report_status, heart_count, created_at, id)
    WHERE visibility = 'visible' AND report_status IS NOT NULL;
CREATE INDEX posts_by_author_time ON posts (author_id, created_at, id);
CREATE INDEX posts_hidden ON posts (hidden_automatically, created_at, id) WHERE visibility = 'hidden';
CREATE INDEX posts_search ON posts USING gin (search_text gin_trgm_ops);

-- The receipt has no row: it is the post's created_at.
CREATE TABLE report_updates (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    post_id        uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    status         text NOT NULL CHECK (status IN ('received', 'in_progress', 'done', 'rejected')),
    official_reply text CHECK (char_length(official_reply) BETWEEN 1 AND 2000),
    editor_id      uuid REFERENCES users (id) ON DELETE SET NULL,
    created_at     timestamptz NOT NULL,

    CONSTRAINT report_updates_rejection_reply CHECK (status <> 'rejected' OR official_reply IS NOT NULL)
);

CREATE INDEX report_updates_post_id ON report_updates (post_id, id);
CREATE INDEX report_updates_editor_id ON report_updates (editor_id);

CREATE TABLE hearts (
    post_id    uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL,

    PRIMARY KEY (post_id, user_id)
);

CREATE INDEX hearts_user_id ON hearts (user_id, post_id);

-- Keeps posts.heart_count equal to the number of rows, whichever statement changes them.
-- +goose StatementBegin
CREATE FUNCTION update_heart_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts
    SET heart_count = heart_count + CASE TG_OP WHEN 'INSERT' THEN changed.row_count ELSE -changed.row_count END
    FROM (SELECT post_id, count(*) AS row_count FROM changed_hearts GROUP BY post_id) AS changed
    WHERE posts.id = changed.post_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER hearts_inserted AFTER INSERT ON hearts
    REFERENCING NEW TABLE AS changed_hearts FOR EACH STATEMENT EXECUTE FUNCTION update_heart_counts();
CREATE TRIGGER hearts_deleted AFTER DELETE ON hearts
    REFERENCING OLD TABLE AS changed_hearts FOR EACH STATEMENT EXECUTE FUNCTION update_heart_counts();

-- A resolved flag stays, so that its user cannot flag the post again.
CREATE TABLE flags (
    post_id     uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    reason      text NOT NULL CHECK (reason IN ('spam', 'offensive', 'personal_data', 'other')),
    note        text,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,

    PRIMARY KEY (post_id, user_id)
);

CREATE INDEX flags_user_id ON flags (user_id);
CREATE INDEX flags_unresolved ON flags (post_id) WHERE resolved_at IS NULL;

CREATE TABLE mutes (
    user_id       uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    muted_user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    created_at    timestamptz NOT NULL,

    PRIMARY KEY (user_id, muted_user_id),
    CONSTRAINT mutes_other_user CHECK (user_id <> muted_user_id)
);

CREATE INDEX mutes_muted_user_id ON mutes (muted_user_id);

-- The key of the cached feed pages: the id of the last transaction that changed what they show.
CREATE TABLE board_revision (
    is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
    token       text NOT NULL DEFAULT pg_current_xact_id()
);
INSERT INTO board_revision DEFAULT VALUES;

-- +goose StatementBegin
CREATE FUNCTION renew_board_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE board_revision SET token = DEFAULT WHERE token <> pg_current_xact_id()::text;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- The triggers run at commit, so the revision is the last row that a transaction locks: writers
-- wait for each other's commit only, and cannot deadlock on it. A heart changes posts.heart_count.
CREATE CONSTRAINT TRIGGER renew_board_revision AFTER INSERT OR UPDATE OR DELETE ON posts
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_board_revision();
CREATE CONSTRAINT TRIGGER renew_board_revision AFTER INSERT OR UPDATE ON report_updates
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_board_revision();
CREATE CONSTRAINT TRIGGER renew_board_revision AFTER UPDATE OF display_name ON users
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_board_revision();
CREATE CONSTRAINT TRIGGER renew_board_revision AFTER UPDATE ON media
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_board_revision();
