package fakeravelry

import (
	"net/http"
	"slices"
	"strings"
	"time"
)

const defaultForumPageSize = 25

// boardState holds the forums, topics and posts.
type boardState struct {
	forums       []*forum
	topicsByID   map[int]*topic
	extraMembers map[string]*user
}

type forum struct {
	id   int
	name string
	// onlyMember is the one username that may read a private forum, or "" for a public one.
	onlyMember string
	topics     []*topic
}

type topic struct {
	id                 int
	forum              *forum
	title              string
	isPinned, isLocked bool
	posts              []*post
	// readMarkers holds the last read post number by username.
	readMarkers map[string]int
}

type post struct {
	id, number int
	// author is nil for a closed account.
	author    *user
	body      string
	createdAt time.Time
	parent    *post
	isDeleted bool
}

func (f *forum) isReadableBy(member *user) bool {
	return f.onlyMember == "" || f.onlyMember == member.Username
}

// findPost returns nil if the topic has no post with that number.
func (t *topic) findPost(number int) *post {
	if number < 1 || number > len(t.posts) {
		return nil
	}
	return t.posts[number-1]
}

func (t *topic) getLastPostTime() time.Time {
	return t.posts[len(t.posts)-1].createdAt
}

func (s *Server) registerBoardRoutes() {
	s.handleAPI("GET /forums/sets.json", s.listForumSets)
	s.handleAPI("GET /forums/{id}/topics.json", s.listTopics)
	s.handleTopic("GET /topics/{id}.json", showTopic)
	s.handleTopic("GET /topics/{id}/posts.json", s.listPosts)
	s.handleTopic("POST /topics/{id}/read.json", markTopicRead)
	s.handleTopic("POST /topics/{id}/reply.json", s.createReply)
	s.handlePublic("GET /discuss/*", func(*call) http.Handler {
		return respondWebPage("Forum topic", "On Ravelry, this page shows the topic and lets members flag a post.", nil)
	})
	s.registerBoardControls()
}

// handleTopic registers a route for a topic that exists and that the member may read.
func (s *Server) handleTopic(route string, handler func(c *call, t *topic) http.Handler) {
	s.handleAPI(route, func(c *call) http.Handler {
		t := s.boards().topicsByID[c.getPathInt("id")]
		if t == nil {
			return respondStatus(http.StatusNotFound)
		}
		if !t.forum.isReadableBy(c.user) {
			return respondStatus(http.StatusForbidden)
		}
		return handler(c, t)
	})
}

// listForumSets uses both possible element shapes, and repeats a forum in a second set.
func (s *Server) listForumSets(c *call) http.Handler {
	if c.user.Username != typicalUsername && c.user.Username != largeUsername {
		return respondJSON(object{"forum_sets": []object{}})
	}
	forums := filterSlice(s.boards().forums, func(f *forum) bool { return f.isReadableBy(c.user) })
	preferences := make([]object, len(forums))
	for index, f := range forums {
		preferences[index] = object{"forum": renderForum(f), "position": index + 1}
	}
	return respondJSON(object{"forum_sets": []object{
		{"id": 2, "name": "Daily", "permalink": "daily", "default": false, "sort_order": 2, "selected_forums": []object{renderForum(forums[1])}},
		{"id": 1, "name": "Main", "permalink": "main", "default": true, "sort_order": 1, "selected_forums": preferences},
	}})
}

func (s *Server) listTopics(c *call) http.Handler {
	f := findItem(s.boards().forums, func(f *forum) bool { return f.id == c.getPathInt("id") })
	if f == nil {
		return respondStatus(http.StatusNotFound)
	}
	if !f.isReadableBy(c.user) {
		return respondStatus(http.StatusForbidden)
	}
	sorted := slices.SortedFunc(slices.Values(f.topics), func(a, b *topic) int { return b.getLastPostTime().Compare(a.getLastPostTime()) })
	pinned := filterSlice(sorted, func(t *topic) bool { return t.isPinned })
	others := filterSlice(sorted, func(t *topic) bool { return !t.isPinned })
	page, paginator := paginate(c, slices.Concat(pinned, others), defaultForumPageSize)
	topics := mapSlice(page, func(t *topic) object { return renderTopic(t, c.user) })
	return respondJSON(object{"forum": renderForum(f), "topics": topics, "paginator": paginator})
}

// showTopic reports forum_id as 0, as Ravelry has been seen to do.
func showTopic(c *call, t *topic) http.Handler {
	rendered := renderTopic(t, c.user)
	rendered["forum_id"], rendered["forum"] = 0, renderForum(t.forum)
	return respondJSON(object{"topic": rendered})
}

func (s *Server) listPosts(c *call, t *topic) http.Handler {
	posts := t.posts
	if c.FormValue("sort_reverse") == "1" {
		posts = slices.Clone(posts)
		slices.Reverse(posts)
	}
	page, paginator := paginate(c, posts, defaultForumPageSize)
	return respondJSON(object{"posts": mapSlice(page, func(p *post) object { return s.renderPost(t, p) }), "paginator": paginator})
}

func markTopicRead(c *call, t *topic) http.Handler {
	lastRead := min(c.getFormInt("last_read", 0), len(t.posts))
	if c.FormValue("force") != "1" {
		lastRead = max(lastRead, t.readMarkers[c.user.Username])
	}
	t.readMarkers[c.user.Username] = lastRead
	return respondJSON(object{"topic_status": object{"topic_id": t.id, "last_read": lastRead}})
}

func (s *Server) createReply(c *call, t *topic) http.Handler {
	if !c.grant.hasScope(scopeForumWrite) || t.isLocked {
		return respondStatus(http.StatusForbidden)
	}
	body := strings.TrimSpace(c.PostFormValue("body"))
	if body == "" {
		return respondStatus(http.StatusBadRequest)
	}
	reply := s.appendPost(t, c.user, body)
	parentID := c.getFormInt("parent_post_id", 0)
	reply.parent = findItem(t.posts, func(p *post) bool { return p.id == parentID })
	return respondJSON(object{"forum_post": s.renderPost(t, reply)})
}

func (s *Server) appendPost(t *topic, author *user, body string) *post {
	p := &post{id: s.allocateID(), number: len(t.posts) + 1, author: author, body: body, createdAt: s.now()}
	t.posts = append(t.posts, p)
	return p
}

func renderForum(f *forum) object {
	return object{"id": f.id, "name": f.name, "permalink": buildPermalink(f.name), "sort_order": 0, "topics_count": len(f.topics)}
}

func renderTopic(t *topic, viewer *user) object {
	return object{
		"id": t.id, "forum_id": t.forum.id, "title": t.title, "forum_posts_count": len(t.posts), "forum_images_count": 0,
		"last_read": nullIfZero(t.readMarkers[viewer.Username]), "latest_reply": 0,
		"created_at": formatTimestamp(t.posts[0].createdAt), "replied_at": formatTimestamp(t.getLastPostTime()),
		"sticky": t.isPinned, "locked": t.isLocked, "archived": false, "no_chat": false, "watched": false, "ignored": false,
	}
}

func (s *Server) renderPost(t *topic, p *post) object {
	body := p.body
	if p.isDeleted {
		body = "*This post was deleted.*"
	}
	rendered := object{
		"id": p.id, "topic_id": t.id, "post_number": p.number, "body": body, "body_html": renderMarkdown(body),
		"created_at": formatTimestamp(p.createdAt), "updated_at": formatTimestamp(p.createdAt),
		"deleted": p.isDeleted, "editable": false, "reply_count": 0, "user": nil, "parent_post_id": nil, "parent_post_number": nil,
	}
	if p.author != nil {
		rendered["user"] = s.renderUser(p.author)
	}
	if p.parent != nil {
		rendered["parent_post_id"], rendered["parent_post_number"] = p.parent.id, p.parent.number
		if p.parent.author != nil {
			rendered["parent_post_user"] = s.renderUser(p.parent.author)
		}
	}
	return rendered
}
