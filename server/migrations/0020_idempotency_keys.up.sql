CREATE TABLE idempotency_keys (
    user_id      bigint      NOT NULL,
    scope        text        NOT NULL,
    key          text        NOT NULL,
    content_hash bytea       NOT NULL,
    created_at   timestamptz NOT NULL,
    -- In the future while one request owns the key.
    locked_until timestamptz NOT NULL,
    -- Both are null until Ravelry's record is known.
    record_id    bigint,
    result       bytea,
    PRIMARY KEY (user_id, scope, key)
);

CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys (created_at);
