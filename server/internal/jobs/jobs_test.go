package jobs_test

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/app"
	"woolwren/server/internal/jobs"
	"woolwren/server/internal/testserver"
)

const (
	jobType = "test:job"
	jobID   = "job-1"
)

type payload struct{ Token string }

func startWorker(t *testing.T, handle func(context.Context, payload) error) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.WithSetUp(func(instance *app.App) {
		jobs.Register(instance.Jobs(), jobType, handle)
	}))
}

func enqueueJob(t *testing.T, server *testserver.Server, token string, options ...asynq.Option) {
	t.Helper()
	require.NoError(t, server.App.Jobs().Enqueue(t.Context(), jobType, payload{token}, append(options, asynq.TaskID(jobID))...))
}

func getStoredJob(server *testserver.Server) (*asynq.TaskInfo, error) {
	return asynq.NewInspectorFromRedisClient(server.Redis.Client).GetTaskInfo(server.Redis.Key("jobs"), jobID)
}

func waitUntilJobIsDeleted(t *testing.T, server *testserver.Server) {
	t.Helper()
	testserver.WaitUntil(t, func() bool {
		_, err := getStoredJob(server)
		return errors.Is(err, asynq.ErrTaskNotFound)
	})
}

func TestAJobReceivesItsPayload(t *testing.T) {
	t.Parallel()
	var actual atomic.Value
	server := startWorker(t, func(_ context.Context, received payload) error {
		actual.Store(received.Token)
		return nil
	})

	enqueueJob(t, server, "secret-token")
	waitUntilJobIsDeleted(t, server)

	assert.Equal(t, "secret-token", actual.Load())
}

func TestAQueuedPayloadIsEncrypted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	enqueueJob(t, server, "secret-token", asynq.ProcessIn(time.Hour))

	actual, err := getStoredJob(server)
	require.NoError(t, err)
	assert.NotContains(t, string(actual.Payload), "secret-token")
}

func TestEnqueueingADuplicateTaskIDKeepsTheFirstJob(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	enqueueJob(t, server, "first", asynq.ProcessIn(time.Hour))
	expected, err := getStoredJob(server)
	require.NoError(t, err)

	enqueueJob(t, server, "second", asynq.ProcessIn(time.Hour))

	actual, err := getStoredJob(server)
	require.NoError(t, err)
	assert.Equal(t, expected.Payload, actual.Payload)
}

func TestAFailingJobIsRetriedUntilItsLastAttemptAndThenDeleted(t *testing.T) {
	t.Parallel()
	var mutex sync.Mutex
	var isLastByAttempt []bool
	server := startWorker(t, func(ctx context.Context, _ payload) error {
		mutex.Lock()
		defer mutex.Unlock()
		isLastByAttempt = append(isLastByAttempt, jobs.IsLastAttempt(ctx))
		return errors.New("injected failure")
	})

	enqueueJob(t, server, "token", asynq.MaxRetry(2))
	waitUntilJobIsDeleted(t, server)

	mutex.Lock()
	defer mutex.Unlock()
	assert.Equal(t, []bool{false, false, true}, slices.Clone(isLastByAttempt))
}

func TestAPermanentFailureIsNotRetried(t *testing.T) {
	t.Parallel()
	var attemptCount atomic.Int32
	server := startWorker(t, func(context.Context, payload) error {
		attemptCount.Add(1)
		return fmt.Errorf("injected failure: %w", asynq.SkipRetry)
	})

	enqueueJob(t, server, "token")
	waitUntilJobIsDeleted(t, server)

	assert.EqualValues(t, 1, attemptCount.Load())
}

func TestAScheduledJobRunsRepeatedly(t *testing.T) {
	t.Parallel()
	var runCount atomic.Int32

	testserver.Start(t, testserver.WithSetUp(func(instance *app.App) {
		instance.Jobs().Schedule(jobType, time.Second, func(context.Context) error {
			runCount.Add(1)
			return nil
		})
	}))

	testserver.WaitUntil(t, func() bool { return runCount.Load() >= 2 })
}

func TestTheArchiveIsPurgedAfterRedisLosesItsQueueList(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	enqueueJob(t, server, "before-flush", asynq.ProcessIn(time.Hour))
	inspector := asynq.NewInspectorFromRedisClient(server.Redis.Client)
	require.NoError(t, inspector.DeleteQueue(server.Redis.Key("jobs"), true))
	enqueueJob(t, server, "after-flush", asynq.ProcessIn(time.Hour))
	require.NoError(t, inspector.ArchiveTask(server.Redis.Key("jobs"), jobID))

	require.NoError(t, server.App.Jobs().RunScheduledJob(t.Context(), "jobs:purge_archive"))

	_, err := getStoredJob(server)
	assert.ErrorIs(t, err, asynq.ErrTaskNotFound)
}
