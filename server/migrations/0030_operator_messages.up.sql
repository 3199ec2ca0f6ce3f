-- Post reports and support requests, in the form in which they are mailed to the operator.
CREATE TABLE operator_messages (
    user_id         bigint      NOT NULL,
    idempotency_key text        NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('report', 'support')),
    subject         text        NOT NULL,
    body            text        NOT NULL,
    -- Empty unless the member gave an address.
    reply_to        text        NOT NULL,
    created_at      timestamptz NOT NULL,
    -- Null until the SMTP server has accepted the mail.
    sent_at         timestamptz,
    PRIMARY KEY (user_id, idempotency_key)
);

CREATE INDEX operator_messages_created_at_index ON operator_messages (created_at);
