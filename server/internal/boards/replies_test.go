package boards_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

const (
	firstKey  = "11111111-1111-4111-8111-111111111111"
	secondKey = "22222222-2222-4222-8222-222222222222"
)

var sockAlongPostsPath = fmt.Sprintf("/topics/%d/posts", sockAlongID)

func sendPost(t *testing.T, client *testserver.Client, path, key string, post api.NewPost) testserver.Response {
	t.Helper()
	return client.Do(t, http.MethodPost, path, post, http.Header{"Idempotency-Key": {key}})
}

func sendThanks(t *testing.T, client *testserver.Client, key string) testserver.Response {
	t.Helper()
	return sendPost(t, client, sockAlongPostsPath, key, api.NewPost{Body: "Thanks!"})
}

func countNewPosts(t *testing.T, client *testserver.Client) int {
	t.Helper()
	return getTopic(t, client, sockAlongID).PostCount - sockAlongPostCount
}

func TestReplyIsAppendedWithTheMembersUsername(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := testserver.Decode[api.Post](t, sendThanks(t, client, firstKey))

	assert.Equal(t, []any{44, "wren", "Thanks!"}, []any{actual.Number, *actual.Author, actual.Body})
}

func TestReplyKeepsFormCharactersAndNonLatinText(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	expected := "50% wool & silk + 靴下 🧦\nparent_post_id=1"

	actual := testserver.Decode[api.Post](t, sendPost(t, client, sockAlongPostsPath, firstKey, api.NewPost{Body: expected}))

	assert.Equal(t, expected, actual.Body)
}

func TestReplyToAPostNamesItsParent(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	post := api.NewPost{Body: "Lovely", ParentPostID: new(int64(40010041))}

	actual := testserver.Decode[api.Post](t, sendPost(t, client, sockAlongPostsPath, firstKey, post))

	assert.Equal(t, []any{41, "heelturner"}, []any{*actual.ParentNumber, *actual.ParentAuthor})
}

func TestReplyLengthIsOneTo20000Characters(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	for body, expected := range map[string]int{
		"":                          http.StatusBadRequest,
		" \r\n\t\u00a0\u3000":       http.StatusBadRequest,
		strings.Repeat("🧦", 20_001): http.StatusBadRequest,
		strings.Repeat("🧦", 20_000): http.StatusCreated,
	} {
		assert.Equal(t, expected, sendPost(t, client, sockAlongPostsPath, firstKey, api.NewPost{Body: body}).Status, "%d bytes", len(body))
	}
}

func TestConcurrentRepeatsOfAKeyPostOnce(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Equal(t, http.StatusCreated, sendThanks(t, client, firstKey).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, countNewPosts(t, client))
}

func TestIdenticalRepliesWithTwoKeysPostTwice(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	sendThanks(t, client, firstKey)
	sendThanks(t, client, secondKey)

	assert.Equal(t, 2, countNewPosts(t, client))
}

func TestTimeoutAfterTheCommitReturnsTheCommittedPost(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", testserver.WithEnv("RAVELRY_TIMEOUT", "3s"))
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: replyRoute, CommitThenHang: true})

	actual := testserver.Decode[api.Post](t, sendThanks(t, client, firstKey))

	assert.Equal(t, 44, actual.Number)
	assert.Equal(t, 1, countNewPosts(t, client))
}

func TestRetryFindsAPostThatWasCommittedDuringAnOutage(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: replyRoute, Count: 1, CommitThenDisconnect: true})
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: postsRoute, Count: 1, Status: http.StatusServiceUnavailable})
	require.Equal(t, api.ErrorCodeUpstreamUnavailable, sendThanks(t, client, firstKey).GetErrorCode(t))

	actual := sendPost(t, client, sockAlongPostsPath+"?resend=true", firstKey, api.NewPost{Body: "Thanks!"})

	assert.Equal(t, http.StatusCreated, actual.Status)
	assert.Equal(t, 1, countNewPosts(t, client))
}

func TestAnotherMembersIdenticalPostIsNotMistakenForTheReply(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: replyRoute, Count: 1, Status: http.StatusBadGateway})
	sendThanks(t, client, firstKey)
	server.Ravelry.AddPost(t, fakeravelry.NewPost{TopicID: sockAlongID, Username: "tinkback", Body: "Thanks!"})

	assert.Equal(t, api.ErrorCodeOutcomeUnknown, sendThanks(t, client, firstKey).GetErrorCode(t))
}

func TestResendPostsAReplyThatNeverArrived(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: replyRoute, Count: 1, Status: http.StatusBadGateway})
	sendThanks(t, client, firstKey)

	sendPost(t, client, sockAlongPostsPath+"?resend=true", firstKey, api.NewPost{Body: "Thanks!"})

	assert.Equal(t, 1, countNewPosts(t, client))
}

func TestRepeatAfterATokenRefreshPostsOnce(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.ExpireTokens()
	require.Equal(t, api.ErrorCodeUnauthorized, sendThanks(t, client, firstKey).GetErrorCode(t))
	client.Session = testserver.Decode[api.Session](t, client.Refresh(t))

	sendThanks(t, client, firstKey)
	sendThanks(t, client, firstKey)

	assert.Equal(t, 1, countNewPosts(t, client))
}

func TestReplyToALockedTopicIsExplained(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := sendPost(t, client, fmt.Sprintf("/topics/%d/posts", lockedTopicID), firstKey, api.NewPost{Body: "Late"})

	assert.Equal(t, api.ErrorCodeTopicLocked, actual.GetErrorCode(t))
}

func TestMissingScopeIsExplainedAndKeepsTheSession(t *testing.T) {
	server, _ := testserver.StartSignedIn(t, "wren")
	server.Ravelry.SetConsent(fakeravelry.Consent{WithheldScopes: []string{"forum-write"}})
	client := server.SignIn(t, "wren")

	assert.Equal(t, api.ErrorCodeScopeMissing, sendThanks(t, client, firstKey).GetErrorCode(t))
	assert.Zero(t, countNewPosts(t, client))
}

func TestFailedReplyLeavesNoTextInTheLog(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	server.Ravelry.InjectFault(fakeravelry.Fault{Route: replyRoute, Disconnect: true})

	require.Equal(t, api.ErrorCodeUpstreamUnavailable, sendThanks(t, client, firstKey).GetErrorCode(t))

	assert.NotContains(t, server.GetLogs(), "Thanks")
}
