// Package support stores post reports and support requests and mails them to the operator.
package support

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"woolwren/server/internal/jobs"
	"woolwren/server/internal/mail"
	"woolwren/server/internal/ratelimit"
	"woolwren/server/internal/ravelry"
)

const (
	// Retention is how long a message is stored.
	Retention = 90 * 24 * time.Hour

	sendJobType      = "mail:send"
	recoveryJobType  = "mail:recover"
	recoveryInterval = 10 * time.Minute
)

// Service writes each message to PostgreSQL before it enqueues the mail, so that neither an SMTP
// outage nor the loss of Redis loses one.
type Service struct {
	Pool    *pgxpool.Pool
	Ravelry *ravelry.Client
	Jobs    *jobs.Queue
	Limiter *ratelimit.Limiter
	Sender  *mail.Sender
	Logger  *slog.Logger
	Now     func() time.Time
}

// messageKey is the primary key of operator_messages and the payload of the send job.
type messageKey struct {
	UserID         int64
	IdempotencyKey string
}

// messageKind has its own rate limit per member.
type messageKind struct {
	name  string
	limit ratelimit.Limit
}

// RegisterJobs must be called before the queue runs.
func (s *Service) RegisterJobs() {
	jobs.Register(s.Jobs, sendJobType, s.sendMessage)
	s.Jobs.Schedule(recoveryJobType, recoveryInterval, s.enqueueUnsentMessages)
}

// EraseMember deletes the member's reports and support requests.
func (s *Service) EraseMember(ctx context.Context, userID int64) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM operator_messages WHERE user_id = $1`, userID)
	return err
}

// submitMessage does nothing for a repeated key, which also does not count toward the rate limit.
func (s *Service) submitMessage(ctx context.Context, key messageKey, kind messageKind, compose func() (mail.Message, error)) error {
	var isStored bool
	err := s.Pool.QueryRow(ctx,
		`SELECT EXISTS (SELECT FROM operator_messages WHERE user_id = $1 AND idempotency_key = $2)`,
		key.UserID, key.IdempotencyKey).Scan(&isStored)
	if err != nil || isStored {
		return err
	}
	message, err := compose()
	if err != nil {
		return err
	}
	if err := s.Limiter.Allow(ctx, fmt.Sprintf("%s:%d", kind.name, key.UserID), kind.limit); err != nil {
		return err
	}
	// PostgreSQL's text type cannot hold NUL.
	body := strings.ReplaceAll(message.Body, "\x00", "")
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO operator_messages (user_id, idempotency_key, kind, subject, body, reply_to, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
		key.UserID, key.IdempotencyKey, kind.name, message.Subject, body, message.ReplyTo, s.Now())
	if err != nil {
		return err
	}
	if err := s.enqueueMessage(ctx, key); err != nil {
		s.Logger.WarnContext(ctx, "enqueueing failed; the recovery job will send the message", "error", err)
	}
	return nil
}

func (s *Service) enqueueMessage(ctx context.Context, key messageKey) error {
	return s.Jobs.Enqueue(ctx, sendJobType, key, asynq.TaskID(fmt.Sprintf("mail:%d:%s", key.UserID, key.IdempotencyKey)))
}

func (s *Service) enqueueUnsentMessages(ctx context.Context) error {
	rows, _ := s.Pool.Query(ctx, `SELECT user_id, idempotency_key FROM operator_messages WHERE sent_at IS NULL`)
	keys, err := pgx.CollectRows(rows, pgx.RowToStructByPos[messageKey])
	if err != nil {
		return err
	}
	for _, key := range keys {
		if err := s.enqueueMessage(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

// sendMessage does nothing if the message was sent or erased after its job was enqueued.
func (s *Service) sendMessage(ctx context.Context, key messageKey) error {
	var message mail.Message
	err := s.Pool.QueryRow(ctx, `
		SELECT subject, body, reply_to FROM operator_messages
		WHERE user_id = $1 AND idempotency_key = $2 AND sent_at IS NULL`,
		key.UserID, key.IdempotencyKey).Scan(&message.Subject, &message.Body, &message.ReplyTo)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.Sender.Send(ctx, message); err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx,
		`UPDATE operator_messages SET sent_at = $3 WHERE user_id = $1 AND idempotency_key = $2`,
		key.UserID, key.IdempotencyKey, s.Now())
	return err
}
