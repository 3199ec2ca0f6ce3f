package boards_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/dev/fakeravelry"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/testserver"
)

func getActivity(t *testing.T, client *testserver.Client) api.BoardActivity {
	t.Helper()
	return getJSON[api.BoardActivity](t, client, "/boards/%d/activity", sockBoardID)
}

func listTopics(t *testing.T, client *testserver.Client, page int) api.TopicPage {
	t.Helper()
	return getJSON[api.TopicPage](t, client, "/boards/%d/topics?page=%d", sockBoardID, page)
}

func listLastPosters(t *testing.T, client *testserver.Client, revisions ...string) map[string]string {
	t.Helper()
	return getJSON[api.LastPosterList](t, client, "/last-posters?topic=%s", strings.Join(revisions, "&topic=")).Usernames
}

func markRead(t *testing.T, client *testserver.Client, postNumber int) {
	t.Helper()
	response := client.Post(t, fmt.Sprintf("/topics/%d/read", sockAlongID), api.ReadMarker{PostNumber: postNumber})
	require.Equal(t, http.StatusNoContent, response.Status)
}

func TestBoardsOfAllSetsAreListedOnceInOrder(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	var actual []int64
	for _, board := range getJSON[api.BoardList](t, client, "/boards").Boards {
		actual = append(actual, board.ID)
	}

	assert.Equal(t, []int64{301, 302, 303, 304, 305, 306}, actual)
}

func TestMemberWithoutBoardsGetsAnEmptyList(t *testing.T) {
	server, _ := testserver.StartSignedIn(t, "wren")

	actual := server.SignIn(t, "newbie").Get(t, "/boards")

	assert.JSONEq(t, `{"boards":[]}`, string(actual.Body))
}

func TestActivityCountsUnreadTopics(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	expected := api.BoardActivity{UnreadCount: 4, LatestTopicTitle: new("January sock-along")}
	assert.Equal(t, expected, getActivity(t, client))
}

func TestActivityIsCached(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	getActivity(t, client)
	getActivity(t, client)

	assert.Equal(t, 1, server.Ravelry.CountCalls(topicsRoute))
}

func TestActivityIsNotSharedBetweenMembers(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	getActivity(t, client)

	actual := getActivity(t, server.SignIn(t, "hoarder"))

	assert.Equal(t, 20, actual.UnreadCount)
	assert.True(t, actual.MayHaveMoreUnread)
}

func TestReadingATopicToItsEndLowersTheUnreadCount(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	expected := getActivity(t, client).UnreadCount - 1

	markRead(t, client, sockAlongPostCount)

	assert.Equal(t, expected, getActivity(t, client).UnreadCount)
}

func TestReadMarkerNeverMovesBackward(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	markRead(t, client, 42)
	markRead(t, client, 10)

	assert.Equal(t, 42, getTopic(t, client, sockAlongID).LastReadPostNumber)
}

func TestTopicListDoesNotWaitForLastPosters(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	actual := listTopics(t, client, 1)

	assert.Len(t, actual.Topics, 20)
	assert.Zero(t, server.Ravelry.CountCalls(postsRoute))
}

func TestTopicListMarksPinnedAndLockedTopics(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := listTopics(t, client, 1).Topics[1]

	assert.Equal(t, "Read first: group guidelines", actual.Title)
	assert.True(t, actual.IsPinned)
	assert.True(t, actual.IsLocked)
}

func TestOnlyTheLastTopicPageHasNoNextPage(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	assert.Equal(t, new(3), listTopics(t, client, 2).NextPage)
	assert.Nil(t, listTopics(t, client, 3).NextPage)
}

func TestLastPosterIsCachedUntilThePostCountChanges(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	listLastPosters(t, client, "4001:43")
	server.Ravelry.AddPost(t, fakeravelry.NewPost{TopicID: sockAlongID, Username: "tinkback", Body: "Me too"})

	assert.Equal(t, map[string]string{"4001:43": "heelturner"}, listLastPosters(t, client, "4001:43"))
	assert.Equal(t, map[string]string{"4001:44": "tinkback"}, listLastPosters(t, client, "4001:44"))
	assert.Equal(t, 2, server.Ravelry.CountCalls(postsRoute))
}

func TestTopicListIncludesCachedLastPosters(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")
	listLastPosters(t, client, "4001:43")

	assert.Equal(t, new("heelturner"), listTopics(t, client, 1).Topics[2].LastPoster)
}

func TestLastPosterOfAPrivateTopicIsNotSharedThroughTheCache(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	require.Len(t, listLastPosters(t, server.SignIn(t, "hoarder"), "4901:4"), 1)

	assert.Empty(t, listLastPosters(t, client, "4901:4"))
}

func TestInvalidLastPosterLookupsAreRefused(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	for _, query := range []string{"topic=4001", "topic=a:b", strings.Repeat("topic=4001:43&", 21)} {
		assert.Equal(t, api.ErrorCodeInvalidRequest, client.Get(t, "/last-posters?"+query).GetErrorCode(t), query)
	}
}

func TestAnyPageOfALongTopicCostsOneCall(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")

	actual := getJSON[api.PostPage](t, client, "/topics/%d/posts?page=200", longTopicID).Posts

	assert.Equal(t, []int{4976, 5000}, []int{actual[0].Number, actual[len(actual)-1].Number})
	assert.Equal(t, 1, server.Ravelry.CountCalls(postsRoute))
}

func TestDeletedPostHasNoBody(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := getJSON[api.PostPage](t, client, "/topics/%d/posts?page=1", variedTopicID).Posts[2]

	assert.True(t, actual.IsDeleted)
	assert.Empty(t, actual.Body)
}

func TestPostOfAClosedAccountHasNoAuthor(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := getJSON[api.PostPage](t, client, "/topics/%d/posts?page=1", variedTopicID).Posts[5]

	assert.Nil(t, actual.Author)
}

func TestPrivateTopicIsForbidden(t *testing.T) {
	_, client := testserver.StartSignedIn(t, "wren")

	actual := client.Get(t, fmt.Sprintf("/topics/%d/posts?page=1", privateTopicID))

	assert.Equal(t, api.ErrorCodeForbidden, actual.GetErrorCode(t))
}

func TestErasureDropsCachedBoardData(t *testing.T) {
	server, client := testserver.StartSignedIn(t, "wren")
	getActivity(t, client)
	listLastPosters(t, client, "4001:43")
	keys := []string{server.Redis.Key("board_activity", "1001"), server.Redis.Key("last_posters", "1001")}
	require.EqualValues(t, 2, server.Redis.Exists(t.Context(), keys...).Val())

	client.Delete(t, "/account/data")

	assert.Zero(t, server.Redis.Exists(t.Context(), keys...).Val())
}
