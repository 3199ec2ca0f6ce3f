package ravelry

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
)

const (
	// PostsPerPage is the website's page size, which its links to a post also use.
	PostsPerPage = 25
	// Unverified: that a forum's topic list honors page_size; only a third-party client sends it.
	topicsPerPage = 20
	// Unverified: the element shape of selected_forums. Both {forum, position} and a bare forum
	// are accepted.
	forumSetsPath = "/forums/sets.json"
	// Unverified: reading posts does not move the member's read marker.
	postsPathFormat = "/topics/%d/posts.json"
	// Unverified: a reply to a locked topic gives 403 or another 4xx, and a reply of 20,000
	// characters is accepted and returned unchanged.
	replyPathFormat = "/topics/%d/reply.json"
)

// Forum is a board.
type Forum struct {
	ID        Int  `json:"id"`
	Name      Text `json:"name"`
	Permalink Text `json:"permalink"`
}

// Topic is a thread, with the read marker of the member who requested it.
type Topic struct {
	ID        Int       `json:"id"`
	Forum     Forum     `json:"forum"`
	Title     Text      `json:"title"`
	PostCount Int       `json:"forum_posts_count"`
	LastRead  Int       `json:"last_read"`
	CreatedAt Timestamp `json:"created_at"`
	RepliedAt Timestamp `json:"replied_at"`
	IsSticky  bool      `json:"sticky"`
	IsLocked  bool      `json:"locked"`
}

// TopicPage is one page of a forum's topics.
type TopicPage struct {
	Forum     Forum     `json:"forum"`
	Topics    []Topic   `json:"topics"`
	Paginator Paginator `json:"paginator"`
}

// Post is one message of a topic. A missing user decodes as the zero User.
type Post struct {
	ID           Int       `json:"id"`
	Number       Int       `json:"post_number"`
	Body         Text      `json:"body"`
	User         User      `json:"user"`
	CreatedAt    Timestamp `json:"created_at"`
	IsDeleted    bool      `json:"deleted"`
	ParentNumber Int       `json:"parent_post_number"`
	ParentUser   User      `json:"parent_post_user"`
}

type forumSet struct {
	SortOrder      Int             `json:"sort_order"`
	SelectedForums []selectedForum `json:"selected_forums"`
}

type selectedForum struct {
	Forum
	NestedForum Forum `json:"forum"`
	Position    Int   `json:"position"`
}

// ListForums returns the forums of all of the member's sets, in order and each once.
func (c *Client) ListForums(ctx context.Context, token string) ([]Forum, error) {
	var response struct {
		Sets []forumSet `json:"forum_sets"`
	}
	if err := c.Get(ctx, token, forumSetsPath, nil, &response); err != nil {
		return nil, err
	}
	slices.SortStableFunc(response.Sets, func(a, b forumSet) int { return cmp.Compare(a.SortOrder, b.SortOrder) })
	var forums []Forum
	isListed := map[Int]bool{}
	for _, set := range response.Sets {
		slices.SortStableFunc(set.SelectedForums, func(a, b selectedForum) int { return cmp.Compare(a.Position, b.Position) })
		for _, selected := range set.SelectedForums {
			if forum := cmp.Or(selected.NestedForum, selected.Forum); forum.ID != 0 && !isListed[forum.ID] {
				isListed[forum.ID] = true
				forums = append(forums, forum)
			}
		}
	}
	return forums, nil
}

// ListTopics returns one page of a forum's topics, each with its Forum set.
func (c *Client) ListTopics(ctx context.Context, token string, forumID int64, page int) (TopicPage, error) {
	var response TopicPage
	query := buildPageQuery(page, topicsPerPage, nil)
	err := c.Get(ctx, token, fmt.Sprintf("/forums/%d/topics.json", forumID), query, &response)
	for index := range response.Topics {
		response.Topics[index].Forum = response.Forum
	}
	return response, err
}

// GetTopic returns one topic.
func (c *Client) GetTopic(ctx context.Context, token string, topicID int64) (Topic, error) {
	var response struct {
		Topic Topic `json:"topic"`
	}
	err := c.Get(ctx, token, fmt.Sprintf("/topics/%d.json", topicID), nil, &response)
	return response.Topic, err
}

// ListPosts returns one page of PostsPerPage posts, oldest first.
func (c *Client) ListPosts(ctx context.Context, token string, topicID int64, page int) ([]Post, error) {
	return c.queryPosts(ctx, token, topicID, buildPageQuery(page, PostsPerPage, nil))
}

// ListLatestPosts returns up to count posts, newest first.
func (c *Client) ListLatestPosts(ctx context.Context, token string, topicID int64, count int) ([]Post, error) {
	return c.queryPosts(ctx, token, topicID, url.Values{"sort_reverse": {"1"}, "page_size": {strconv.Itoa(count)}})
}

func (c *Client) queryPosts(ctx context.Context, token string, topicID int64, query url.Values) ([]Post, error) {
	var response struct {
		Posts []Post `json:"posts"`
	}
	err := c.Get(ctx, token, fmt.Sprintf(postsPathFormat, topicID), query, &response)
	return response.Posts, err
}

// MarkTopicRead moves the member's read marker forward to postNumber, and never backward.
func (c *Client) MarkTopicRead(ctx context.Context, token string, topicID int64, postNumber int) error {
	form := url.Values{"last_read": {strconv.Itoa(postNumber)}}
	return c.Do(ctx, newFormRequest(token, fmt.Sprintf("/topics/%d/read.json", topicID), form), nil)
}

// CreateReply posts Markdown to a topic. parentPostID is 0 unless the reply answers one post.
func (c *Client) CreateReply(ctx context.Context, token string, topicID int64, body string, parentPostID int64) (Post, error) {
	form := url.Values{"body": {body}}
	if parentPostID != 0 {
		form.Set("parent_post_id", strconv.FormatInt(parentPostID, 10))
	}
	var response struct {
		Post Post `json:"forum_post"`
	}
	request := newFormRequest(token, fmt.Sprintf(replyPathFormat, topicID), form)
	if err := c.Do(ctx, request, &response); err != nil {
		return Post{}, err
	}
	if response.Post.ID == 0 || response.Post.Number == 0 {
		return Post{}, request.newTransportError(errors.New("the response has no post id or post number"))
	}
	return response.Post, nil
}

// GetPostPage returns the page that holds postNumber.
func GetPostPage(postNumber int) int {
	return (postNumber-1)/PostsPerPage + 1
}

// BuildTopicURL returns the topic's address on the website.
func (c *Client) BuildTopicURL(topic Topic) string {
	return fmt.Sprintf("%s/discuss/%s/%d", c.WebURL(), url.PathEscape(string(topic.Forum.Permalink)), topic.ID)
}

// BuildPostURL returns a post's address on the website.
func (c *Client) BuildPostURL(topic Topic, postNumber int) string {
	lastNumber := GetPostPage(postNumber) * PostsPerPage
	return fmt.Sprintf("%s/%d-%d#%d", c.BuildTopicURL(topic), lastNumber-PostsPerPage+1, lastNumber, postNumber)
}

func newFormRequest(token, path string, form url.Values) Request {
	return Request{
		Method: http.MethodPost, Path: path, Token: token,
		Body: strings.NewReader(form.Encode()), ContentType: "application/x-www-form-urlencoded",
	}
}
