// Package jobs runs background work through asynq. Payloads are encrypted and are deleted when
// their job ends, so they may hold a member's token.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"time"

	"github.com/hibiken/asynq"

	"woolwren/server/internal/keyring"
	"woolwren/server/internal/redisstore"
)

const (
	defaultTimeout = 5 * time.Minute
	maxRetryDelay  = 30 * time.Minute
)

// Config tunes the worker.
type Config struct {
	Concurrency  int           `env:"JOB_CONCURRENCY" envDefault:"10" validate:"gt=0"`
	PollInterval time.Duration `env:"JOB_POLL_INTERVAL" envDefault:"500ms" validate:"gt=0"`
	// RetryDelay precedes the first retry and doubles for each further one.
	RetryDelay time.Duration `env:"JOB_RETRY_DELAY" envDefault:"2s" validate:"gt=0"`
}

// Queue enqueues and processes jobs.
type Queue struct {
	config    Config
	name      string
	redis     *redisstore.Client
	keyring   *keyring.Keyring
	logger    *slog.Logger
	mux       *asynq.ServeMux
	intervals map[string]time.Duration
}

// NewQueue returns a queue that processes nothing until Run.
func NewQueue(config Config, redis *redisstore.Client, keys *keyring.Keyring, logger *slog.Logger) *Queue {
	queue := &Queue{
		config:    config,
		name:      redis.Key("jobs"),
		redis:     redis,
		keyring:   keys,
		logger:    logger,
		mux:       asynq.NewServeMux(),
		intervals: map[string]time.Duration{},
	}
	queue.Schedule("jobs:purge_archive", time.Hour, queue.purgeArchive)
	return queue
}

// Register sets the handler of jobType. A failed job is retried unless its error wraps
// asynq.SkipRetry. A job can run more than once, so handle must be idempotent.
func Register[Payload any](queue *Queue, jobType string, handle func(context.Context, Payload) error) {
	queue.mux.HandleFunc(jobType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := queue.keyring.Open(task.Payload(), &payload); err != nil {
			return fmt.Errorf("open the payload: %w", err)
		}
		return handle(ctx, payload)
	})
}

// Enqueue adds a job. It does nothing if a job with the same asynq.TaskID has not ended yet.
func (q *Queue) Enqueue(ctx context.Context, jobType string, payload any, options ...asynq.Option) error {
	sealed, err := q.keyring.Seal(payload)
	if err != nil {
		return err
	}
	task := asynq.NewTask(jobType, sealed, asynq.Queue(q.name), asynq.Timeout(defaultTimeout))
	// A Client registers its queue only once, and purgeArchive needs that entry after a Redis flush.
	client := asynq.NewClientFromRedisClient(q.redis.Client)
	if _, err := client.EnqueueContext(ctx, task, options...); err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue %s: %w", jobType, err)
	}
	return nil
}

// Schedule runs handle at least once per interval. It must be called before Run.
func (q *Queue) Schedule(jobType string, interval time.Duration, handle func(context.Context) error) {
	q.intervals[jobType] = interval
	q.mux.HandleFunc(jobType, func(ctx context.Context, _ *asynq.Task) error { return handle(ctx) })
}

// RunScheduledJob runs a job that was added with Schedule, synchronously.
func (q *Queue) RunScheduledJob(ctx context.Context, jobType string) error {
	return q.mux.ProcessTask(ctx, asynq.NewTask(jobType, nil))
}

// IsLastAttempt reports whether the running job has no retry left.
func IsLastAttempt(ctx context.Context) bool {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetryCount, _ := asynq.GetMaxRetry(ctx)
	return retryCount >= maxRetryCount
}

// Run processes jobs until ctx ends, then waits for the running ones or returns them to the queue.
func (q *Queue) Run(ctx context.Context) error {
	logger := asynqLogger{q.logger}
	scheduler := asynq.NewSchedulerFromRedisClient(q.redis.Client, &asynq.SchedulerOpts{
		Logger: logger, LogLevel: asynq.FatalLevel,
	})
	for jobType, interval := range q.intervals {
		task := asynq.NewTask(jobType, nil,
			asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Unique(max(interval, time.Second)))
		if _, err := scheduler.Register("@every "+interval.String(), task); err != nil {
			return fmt.Errorf("schedule %s: %w", jobType, err)
		}
	}
	worker := asynq.NewServerFromRedisClient(q.redis.Client, asynq.Config{
		Concurrency:              q.config.Concurrency,
		Queues:                   map[string]int{q.name: 1},
		TaskCheckInterval:        q.config.PollInterval,
		DelayedTaskCheckInterval: q.config.PollInterval,
		RetryDelayFunc:           q.getRetryDelay,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := worker.Start(asynq.HandlerFunc(q.processTask)); err != nil {
		return fmt.Errorf("start the job worker: %w", err)
	}
	defer worker.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start the job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// processTask deletes a job after its final failure, which asynq would archive with its payload.
func (q *Queue) processTask(ctx context.Context, task *asynq.Task) error {
	err := q.mux.ProcessTask(ctx, task)
	if err == nil {
		return nil
	}
	if IsLastAttempt(ctx) || errors.Is(err, asynq.SkipRetry) {
		q.logger.ErrorContext(ctx, "job failed permanently", "job_type", task.Type(), "error", err)
		return asynq.RevokeTask
	}
	q.logger.WarnContext(ctx, "job failed", "job_type", task.Type(), "error", err)
	return err
}

// purgeArchive deletes the jobs whose last attempt panicked, timed out or lost its worker.
func (q *Queue) purgeArchive(context.Context) error {
	_, err := asynq.NewInspectorFromRedisClient(q.redis.Client).DeleteAllArchivedTasks(q.name)
	return err
}

func (q *Queue) getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxDoublingCount = 16
	delay := min(q.config.RetryDelay<<min(retryCount, maxDoublingCount), maxRetryDelay)
	return delay + rand.N(delay/4+1)
}
