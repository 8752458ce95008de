-- +goose Up
ALTER TABLE card_sessions
    DROP CONSTRAINT card_sessions_status_check,
    ADD CONSTRAINT card_sessions_status_check CHECK (status IN ('pending', 'linked', 'rejected', 'limit_reached'));
