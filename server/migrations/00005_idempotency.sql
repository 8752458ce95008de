-- +goose Up
CREATE TABLE stored_responses (
    auth_id         text NOT NULL,
    idempotency_key text NOT NULL,
    request_hash    bytea NOT NULL,
    status          integer NOT NULL,
    body            text NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (auth_id, idempotency_key)
);
CREATE INDEX stored_responses_created_at ON stored_responses USING brin (created_at);
