-- +goose Up
-- True if the last attempt to mail this code found the SMTP server unavailable.
ALTER TABLE code_requests ADD COLUMN smtp_unavailable boolean NOT NULL DEFAULT false;
