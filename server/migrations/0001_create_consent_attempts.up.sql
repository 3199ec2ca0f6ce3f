CREATE TABLE consent_attempts (
    state_hash     text PRIMARY KEY,
    code_challenge text        NOT NULL,
    return_uri     text        NOT NULL,
    -- The member who asked for library access; NULL for a sign-in.
    user_id        bigint,
    created_at     timestamptz NOT NULL
);

CREATE INDEX consent_attempts_created_at ON consent_attempts (created_at);
