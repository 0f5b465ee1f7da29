-- +goose Up
CREATE TABLE devices (
    id          uuid PRIMARY KEY,
    secret_hash text NOT NULL,
    push_token  text NOT NULL,
    platform    text NOT NULL CHECK (platform IN ('ios', 'android')),
    user_id     uuid REFERENCES users (id) ON DELETE SET NULL,
    topics      text[] NOT NULL CHECK (topics <@ ARRAY['news', 'waste', 'replies']),
    village_id  text,
    language    text NOT NULL,
    -- The last registration, or the last fetch of notifications, to within a day.
    updated_at  timestamptz NOT NULL
);

CREATE INDEX devices_user_id ON devices (user_id);

CREATE TABLE notifications (
    id           uuid PRIMARY KEY,
    kind         text NOT NULL CHECK (kind IN ('news', 'alert', 'report_status', 'new_report', 'post_hidden')),
    -- The topic that a device must have on; null for notifications to editors.
    topic        text CHECK (topic IN ('news', 'replies')),
    news_id      uuid UNIQUE,
    post_id      uuid REFERENCES posts (id) ON DELETE CASCADE,
    message_id   text NOT NULL,
    arguments    jsonb NOT NULL,
    device_count integer NOT NULL CHECK (device_count >= 0),
    -- True while the news item is unpublished.
    suspended    boolean NOT NULL,
    emitted      boolean NOT NULL,
    created_at   timestamptz NOT NULL,

    CONSTRAINT notifications_subject CHECK (num_nonnulls(news_id, post_id) = 1)
);

CREATE INDEX notifications_post_id ON notifications (post_id);
CREATE INDEX notifications_to_emit ON notifications (created_at) WHERE NOT emitted;

-- One row for each device that has not acknowledged a notification. Acknowledging deletes the row.
-- A delivery that is abandoned loses its device instead, so it still counts as undelivered.
CREATE TABLE pending_deliveries (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification_id uuid NOT NULL REFERENCES notifications (id) ON DELETE CASCADE,
    device_id       uuid REFERENCES devices (id) ON DELETE SET NULL,

    UNIQUE (device_id, notification_id)
);

CREATE INDEX pending_deliveries_notification_id ON pending_deliveries (notification_id);
