-- +goose Up
CREATE TABLE categories (
    id       uuid PRIMARY KEY,
    key      text NOT NULL UNIQUE,
    -- NULL while a built-in category is titled in the reader's language.
    title    text CHECK (title <> ''),
    icon     text NOT NULL,
    color    text NOT NULL,
    position integer NOT NULL
);

INSERT INTO categories (id, key, icon, color, position) VALUES
    (gen_random_uuid(), 'offices', 'town-hall', 'amber', 0),
    (gen_random_uuid(), 'contacts', 'card-account-phone-outline', 'blue', 1),
    (gen_random_uuid(), 'online_services', 'laptop', 'violet', 2),
    (gen_random_uuid(), 'events', 'calendar-star', 'pink', 3),
    (gen_random_uuid(), 'voucher', 'ticket-percent-outline', 'amber', 4),
    (gen_random_uuid(), 'gastronomy', 'silverware-fork-knife', 'red', 5),
    (gen_random_uuid(), 'shopping', 'basket-outline', 'teal', 6),
    (gen_random_uuid(), 'health', 'medical-bag', 'red', 7),
    (gen_random_uuid(), 'crafts', 'hammer-wrench', 'slate', 8),
    (gen_random_uuid(), 'waste', 'trash-can-outline', 'green', 9),
    (gen_random_uuid(), 'leisure', 'soccer', 'teal', 10),
    (gen_random_uuid(), 'mobility', 'bus', 'blue', 11),
    (gen_random_uuid(), 'tourism', 'map-marker-path', 'violet', 12),
    (gen_random_uuid(), 'volunteering', 'hand-heart-outline', 'pink', 13);

-- Names are not unique: a council meeting is an entry for each of its dates.
CREATE TABLE directory_entries (
    id                 uuid PRIMARY KEY,
    category_id        uuid NOT NULL REFERENCES categories (id),
    name               text NOT NULL CHECK (name <> ''),
    description        text NOT NULL,
    phone              text NOT NULL,
    email              text NOT NULL,
    website            text NOT NULL CHECK (website = '' OR website ~ '^https?://'),
    address            text NOT NULL,
    latitude           double precision CHECK (latitude BETWEEN -90 AND 90),
    longitude          double precision CHECK (longitude BETWEEN -180 AND 180),
    opening_hours      jsonb,
    opening_hours_text text NOT NULL,
    closed_periods     jsonb,
    event_start        timestamptz,
    event_end          timestamptz CHECK (event_end >= event_start),
    event_is_all_day   boolean NOT NULL,
    -- When the event is over; derived from the three columns above and the municipality's zone.
    expires_at         timestamptz,
    updated_at         timestamptz NOT NULL,
    CHECK ((latitude IS NULL) = (longitude IS NULL)),
    CHECK ((event_start IS NULL) = (expires_at IS NULL)),
    CHECK (event_start IS NOT NULL OR event_end IS NULL)
);

CREATE INDEX directory_entries_category_id ON directory_entries (category_id);

-- What the last import wrote for a category and name. An entry that differs from it was corrected
-- by hand, and entry_id is NULL once it was deleted by hand.
CREATE TABLE directory_import_records (
    category_id  uuid NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    name_key     text NOT NULL,
    entry_id     uuid REFERENCES directory_entries (id) ON DELETE SET NULL,
    field_values jsonb NOT NULL,
    PRIMARY KEY (category_id, name_key)
);

CREATE INDEX directory_import_records_entry_id ON directory_import_records (entry_id);

-- Cached entry lists are valid while token is unchanged; see news_revision.
CREATE TABLE directory_revision (LIKE news_revision INCLUDING ALL);
INSERT INTO directory_revision DEFAULT VALUES;

CREATE TRIGGER renew_directory_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON directory_entries
    EXECUTE FUNCTION renew_revision('directory_revision');
