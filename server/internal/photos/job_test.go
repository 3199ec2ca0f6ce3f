package photos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

var routesByStep = map[string]string{
	"1 request_token": tokenRoute, "2 image": imageRoute, "3 create_photo": createRoute, "4 status": statusRoute,
}

func runForEachStep(t *testing.T, test func(f *fixture, route string)) {
	t.Parallel()
	for step, route := range routesByStep {
		t.Run(step, func(t *testing.T) { test(startFixture(t), route) })
	}
}

func TestLostResponseAddsThePhotoOnce(t *testing.T) {
	runForEachStep(t, func(f *fixture, route string) {
		f.Ravelry.InjectFault(fakeravelry.Fault{Route: route, CommitThenDisconnect: true, Count: 1})

		f.requireAttachedOnce(f.upload())
	})
}

func TestOutageFailsTheUploadUntilRetry(t *testing.T) {
	runForEachStep(t, func(f *fixture, route string) {
		f.Ravelry.InjectFault(fakeravelry.Fault{Route: route, Status: http.StatusServiceUnavailable})
		upload := f.waitForOutcome(f.upload())
		require.Equal(f.t, api.PhotoStateFailed, upload.State)
		f.Ravelry.ClearFaults()

		f.retry(upload)

		f.requireAttachedOnce(upload)
	})
}

func TestNewInstanceResumesAfterAShutdownDuringAStep(t *testing.T) {
	runForEachStep(t, func(f *fixture, route string) {
		f.Ravelry.InjectFault(fakeravelry.Fault{Route: route, Delay: 300 * time.Millisecond, Count: 1})
		upload := f.upload()
		testserver.WaitUntil(f.t, func() bool { return f.Ravelry.CountCalls(route) > 0 })

		f.restart()
		f.RunScheduledJob(f.t, "photo:recover")

		f.requireAttachedOnce(upload)
	})
}

// A worker whose call hangs past its lock is, to the other instances, a crashed one.
func TestAnotherWorkerResumesAfterACrashDuringAStep(t *testing.T) {
	runForEachStep(t, func(f *fixture, route string) {
		f.Ravelry.InjectFault(fakeravelry.Fault{Route: route, CommitThenHang: true, Count: 1})
		upload := f.upload()
		testserver.WaitUntil(f.t, func() bool { return f.Ravelry.CountCalls(route) > 0 })

		f.Clock.Advance(2 * time.Minute)
		f.StartInstance(f.t).RunScheduledJob(f.t, "photo:recover")

		f.requireAttachedOnce(upload)
		require.Equal(f.t, 1, f.Ravelry.CountCalls(createRoute))
	})
}

func TestJobLostFromRedisIsRecoveredFromPostgreSQL(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: tokenRoute, Hang: true, Count: 1})
	upload := f.upload()
	testserver.WaitUntil(t, func() bool { return f.Ravelry.CountCalls(tokenRoute) > 0 })
	f.FlushRedis(t)
	f.Clock.Advance(2 * time.Minute)

	f.RunScheduledJob(t, "photo:recover")

	f.requireAttachedOnce(upload)
}

func TestUnansweredCreatePhotoIsNotResentAutomatically(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: createRoute, Disconnect: true, Count: 1})

	actual := f.waitForOutcome(f.upload())

	require.Equal(t, api.ErrorCodeOutcomeUnknown, *actual.ErrorCode)
	require.Equal(t, 1, f.Ravelry.CountCalls(createRoute))
}

func TestExpiredTokenFailsUntilRetrySuppliesANewOne(t *testing.T) {
	f := startFixture(t)
	upload := f.uploadUntilStalled()
	f.Ravelry.ExpireTokens()
	require.Equal(t, api.ErrorCodeUnauthorized, *f.waitForOutcome(upload).ErrorCode)
	f.resumeRavelry()
	f.client.Session = testserver.Decode[api.Session](t, f.client.Refresh(t))

	f.retry(upload)

	f.requireAttachedOnce(upload)
}

func TestRetryWithAnExpiredTokenIsUnauthorized(t *testing.T) {
	f := startFixture(t)
	upload := f.uploadUntilStalled()
	f.Ravelry.ExpireTokens()
	f.waitForOutcome(upload)

	actual := f.client.Post(t, "/photos/"+upload.ID+"/retry", nil)

	require.Equal(t, api.ErrorCodeUnauthorized, actual.GetErrorCode(t))
}

func TestRetryAfterFailedProcessingStartsAgain(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.SetPhotoProcessing(fakeravelry.PhotoProcessing{Fail: true})
	upload := f.waitForOutcome(f.upload())
	require.Equal(t, api.ErrorCodeUpstreamRejected, *upload.ErrorCode)
	f.resumeRavelry()

	f.retry(upload)

	f.requireAttachedOnce(upload)
}

func TestExpiredStatusTokenFallsBackToReadingTheProject(t *testing.T) {
	f := startFixture(t)
	f.Ravelry.InjectFault(fakeravelry.Fault{Route: statusRoute, Status: http.StatusNotFound})

	f.requireAttachedOnce(f.upload())
}

func TestRetryOfAFinishedUploadChangesNothing(t *testing.T) {
	f := startFixture(t)
	upload := f.waitForOutcome(f.upload())

	f.retry(upload)

	f.requireAttachedOnce(upload)
}

func TestTokenIsDiscardedWhenTheJobEnds(t *testing.T) {
	f := startFixture(t)

	f.waitForOutcome(f.upload())

	require.Zero(t, f.CountRows(t, "photo_uploads WHERE sealed_token IS NOT NULL"))
}
