-- Unlogged: every row can be reloaded from Ravelry, so a cold search need not wait for the WAL.
CREATE UNLOGGED TABLE catalog_cache (
    key_hash      bytea       PRIMARY KEY,
    payload       bytea       NOT NULL,
    stored_at     timestamptz NOT NULL,
    refresh_after timestamptz NOT NULL
);

CREATE INDEX catalog_cache_stored_at_index ON catalog_cache (stored_at);
