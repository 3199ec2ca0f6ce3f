package boards_test

import (
	"fmt"
	"testing"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

// Records of dev/seed/boards.json.
const (
	sockBoardID    = 301
	sockAlongID    = 4001
	longTopicID    = 4003
	variedTopicID  = 4004
	lockedTopicID  = 4005
	privateTopicID = 4901

	sockAlongPostCount = 43
)

const (
	topicsRoute = "GET /forums/{id}/topics.json"
	postsRoute  = "GET /topics/{id}/posts.json"
	replyRoute  = "POST /topics/{id}/reply.json"
)

func getJSON[T any](t *testing.T, client *testserver.Client, pathFormat string, arguments ...any) T {
	t.Helper()
	return testserver.Decode[T](t, client.Get(t, fmt.Sprintf(pathFormat, arguments...)))
}

func getTopic(t *testing.T, client *testserver.Client, topicID int) api.Topic {
	t.Helper()
	return getJSON[api.Topic](t, client, "/topics/%d", topicID)
}
