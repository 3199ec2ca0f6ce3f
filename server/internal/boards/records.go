package boards

import (
	"cmp"

	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

func toBoard(forum ravelry.Forum) api.Board {
	return api.Board{ID: int64(forum.ID), Name: cmp.Or(string(forum.Name), "Untitled board")}
}

func (s *Service) toTopic(topic ravelry.Topic) api.Topic {
	return api.Topic{
		ID:                 int64(topic.ID),
		Board:              toBoard(topic.Forum),
		Title:              cmp.Or(string(topic.Title), "Untitled topic"),
		PostCount:          int(topic.PostCount),
		LastReadPostNumber: int(min(topic.LastRead, topic.PostCount)),
		IsPinned:           topic.IsSticky,
		IsLocked:           topic.IsLocked,
		LastPostAt:         cmp.Or(nullable.NonZero(topic.RepliedAt.Time), nullable.NonZero(topic.CreatedAt.Time)),
		WebURL:             s.Ravelry.BuildTopicURL(topic),
	}
}

func toPost(post ravelry.Post) api.Post {
	if post.IsDeleted {
		post.Body = ""
	}
	return api.Post{
		ID:           int64(post.ID),
		Number:       int(post.Number),
		Author:       nullable.String(post.User.Username),
		AvatarURL:    nullable.String(post.User.GetAvatarURL()),
		Body:         string(post.Body),
		CreatedAt:    nullable.NonZero(post.CreatedAt.Time),
		IsDeleted:    post.IsDeleted,
		ParentNumber: nullable.Rounded(float64(post.ParentNumber)),
		ParentAuthor: nullable.String(post.ParentUser.Username),
	}
}
