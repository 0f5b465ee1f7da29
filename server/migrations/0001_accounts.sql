-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
CREATE EXTENSION IF NOT EXISTS pg_trgm WITH SCHEMA public;

-- Folds case and accents for searching. unaccent() itself is not immutable, so it cannot be indexed.
CREATE FUNCTION normalize_text(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
    RETURN lower(public.unaccent('public.unaccent'::regdictionary, $1));

CREATE TABLE users (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE,
    display_name    text CHECK (char_length(display_name) BETWEEN 2 AND 40),
    role            text NOT NULL DEFAULT 'resident' CHECK (role IN ('resident', 'editor', 'maintainer')),
    accepts_rules   boolean NOT NULL DEFAULT false,
    receives_digest boolean NOT NULL DEFAULT true,
    digest_sent_on  date,
    blocked         boolean NOT NULL DEFAULT false,
    block_reason    text,
    created_at      timestamptz NOT NULL,
    CONSTRAINT only_residents_are_blocked CHECK (role = 'resident' OR NOT blocked)
);
CREATE INDEX users_newest ON users (created_at, id);
CREATE INDEX users_staff ON users (created_at, id) WHERE role <> 'resident';
CREATE INDEX users_blocked ON users (created_at, id) WHERE blocked;
CREATE INDEX users_search ON users
    USING gin (normalize_text(coalesce(display_name, '') || ' ' || email) gin_trgm_ops);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The number of the newest refresh token.
    generation integer NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

-- Only the newest row of an address is valid. Older ones count towards its rate limit.
CREATE TABLE code_requests (
    id               bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email            text NOT NULL,
    language         text NOT NULL,
    -- When the mail is next attempted; null once it has been sent or superseded.
    send_at          timestamptz,
    -- True if the last attempt to mail this code found the SMTP server unavailable.
    smtp_unavailable boolean NOT NULL DEFAULT false,
    code_hash        text,
    expires_at       timestamptz,
    attempt_count    integer NOT NULL DEFAULT 0,
    created_at       timestamptz NOT NULL
);
CREATE INDEX code_requests_email ON code_requests (email, id);
CREATE INDEX code_requests_due ON code_requests (send_at) WHERE send_at IS NOT NULL;

-- Keyed hashes of the addresses of accounts that were deleted while blocked.
CREATE TABLE blocked_addresses (
    email_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    operation   text NOT NULL,
    key         text NOT NULL,
    resource_id uuid NOT NULL,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, operation, key)
);

CREATE TABLE audit_entries (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    public_id       uuid NOT NULL DEFAULT gen_random_uuid(),
    action          text NOT NULL,
    actor_id        uuid REFERENCES users ON DELETE SET NULL,
    subject         text NOT NULL,
    subject_user_id uuid REFERENCES users ON DELETE SET NULL,
    detail          text NOT NULL,
    is_erased       boolean NOT NULL DEFAULT false,
    created_at      timestamptz NOT NULL
);
CREATE INDEX audit_entries_actor ON audit_entries (actor_id);
CREATE INDEX audit_entries_subject_user ON audit_entries (subject_user_id) WHERE subject_user_id IS NOT NULL;
