package boards_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/testserver"
)

var withFastPolling = testserver.WithEnv("TOPIC_POLL_INTERVAL", "20ms")

func subscribeToTopic(t *testing.T, client *testserver.Client, topicID int64) *testserver.Socket {
	t.Helper()
	socket := client.OpenSocket(t)
	require.EqualValues(t, "subscribed", socket.Subscribe(t, "topic", topicID).Type)
	return socket
}

func TestSubscriberIsToldOfANewPost(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", withFastPolling)
	socket := subscribeToTopic(t, client, sockAlongID)

	server.Ravelry.AddPost(t, fakeravelry.NewPost{TopicID: sockAlongID, Username: "tinkback", Body: "Me too"})

	assert.EqualValues(t, "changed", socket.Receive(t).Type)
}

func TestSubscriberIsToldOfLocking(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", withFastPolling)
	socket := subscribeToTopic(t, client, sockAlongID)

	server.Ravelry.LockTopic(t, sockAlongID)

	assert.EqualValues(t, "changed", socket.Receive(t).Type)
}

func TestSubscriptionToAnUnreadableTopicIsRefused(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", withFastPolling)
	subscribeToTopic(t, server.SignIn(t, "hoarder"), privateTopicID)

	actual := client.OpenSocket(t).Subscribe(t, "topic", privateTopicID)

	assert.EqualValues(t, "refused", actual.Type)
}

func TestTopicIsNotPolledAfterItsLastSubscriberLeaves(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren", withFastPolling)
	socket := subscribeToTopic(t, client, longTopicID)
	socket.Unsubscribe(t, "topic", longTopicID)
	// The polls of another topic measure the passing intervals.
	socket.Subscribe(t, "topic", sockAlongID)
	waitForPolls := func() {
		target := server.Ravelry.CountCalls("/topics/4001.json") + 5
		testserver.WaitUntil(t, func() bool { return server.Ravelry.CountCalls("/topics/4001.json") >= target })
	}
	waitForPolls()
	expected := server.Ravelry.CountCalls("/topics/4003.json")

	waitForPolls()

	assert.Equal(t, expected, server.Ravelry.CountCalls("/topics/4003.json"))
}
