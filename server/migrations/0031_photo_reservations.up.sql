-- The media key of each upload that is still being received. Erasure and expiry find its file
-- through this row until photo_uploads has one.
CREATE TABLE photo_reservations (
    media_key  text        PRIMARY KEY,
    user_id    bigint      NOT NULL,
    created_at timestamptz NOT NULL
);
