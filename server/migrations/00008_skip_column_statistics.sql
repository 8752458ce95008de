-- +goose Up
-- No plan depends on these long values, and sorting them slows ANALYZE.
ALTER TABLE stored_responses
    ALTER idempotency_key SET STATISTICS 0,
    ALTER request_hash SET STATISTICS 0,
    ALTER body SET STATISTICS 0;
ALTER TABLE orders
    ALTER polyline SET STATISTICS 0,
    ALTER recipient_ids SET STATISTICS 0,
    ALTER former_recipient_ids SET STATISTICS 0;
