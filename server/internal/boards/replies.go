package boards

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/ravelry"
)

// recentPostCount bounds the search for a reply whose outcome is unknown.
const recentPostCount = 100

// Reply is one intended post.
type Reply struct {
	TopicID int64
	Body    string
	// ParentPostID is 0 unless the reply answers one post.
	ParentPostID   int64
	IdempotencyKey string
	Resend         bool
}

// CreateReply posts at most once per idempotency key.
func (s *Service) CreateReply(ctx context.Context, member auth.Member, reply Reply) (api.Post, error) {
	key := idempotency.Key{UserID: member.UserID, Scope: fmt.Sprintf("reply:%d", reply.TopicID), Value: reply.IdempotencyKey}
	body := strings.TrimSpace(reply.Body)
	post, err := idempotency.Execute(ctx, s.Idempotency, key, idempotency.Write[api.Post]{
		Content: body,
		Resend:  reply.Resend,
		Create: func(ctx context.Context) (idempotency.Record[api.Post], error) {
			post, err := s.Ravelry.CreateReply(ctx, member.RavelryToken, reply.TopicID, body, reply.ParentPostID)
			return toRecord(post), err
		},
		ListRecent: func(ctx context.Context) ([]idempotency.Record[api.Post], error) {
			return s.listRecentOwnPosts(ctx, member, reply.TopicID)
		},
	})
	if errors.Is(err, ravelry.ErrForbidden) || errors.Is(err, ravelry.ErrRejected) {
		return post, s.explainRefusal(ctx, member, reply.TopicID, err)
	}
	return post, err
}

func (s *Service) listRecentOwnPosts(ctx context.Context, member auth.Member, topicID int64) ([]idempotency.Record[api.Post], error) {
	posts, err := s.Ravelry.ListLatestPosts(ctx, member.RavelryToken, topicID, recentPostCount)
	var records []idempotency.Record[api.Post]
	for _, post := range posts {
		if int64(post.User.ID) == member.UserID {
			records = append(records, toRecord(post))
		}
	}
	return records, err
}

// explainRefusal reads the topic, because Ravelry's status does not distinguish a locked topic,
// a topic that the member may not read, and a token without the forum-write scope.
func (s *Service) explainRefusal(ctx context.Context, member auth.Member, topicID int64, refusal error) error {
	topic, err := s.Ravelry.GetTopic(ctx, member.RavelryToken, topicID)
	switch {
	case err != nil:
		return err
	case topic.IsLocked:
		return apperror.New(apperror.TopicLocked, "the topic accepts no replies")
	case errors.Is(refusal, ravelry.ErrForbidden):
		return apperror.New(apperror.ScopeMissing, "Ravelry forbids the reply; the token may lack the forum-write scope")
	default:
		return refusal
	}
}

func toRecord(post ravelry.Post) idempotency.Record[api.Post] {
	return idempotency.Record[api.Post]{ID: int64(post.ID), CreatedAt: post.CreatedAt.Time, Content: string(post.Body), Result: toPost(post)}
}
