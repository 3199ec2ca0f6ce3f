// Package boards relays a member's boards, topics and posts. Nothing is shared between members.
package boards

import (
	"context"
	"fmt"
	"time"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/idempotency"
	"woolwren/server/internal/ravelry"
	"woolwren/server/internal/redisstore"
)

// Service reads and writes Ravelry's forums on behalf of a member.
type Service struct {
	Ravelry     *ravelry.Client
	Redis       *redisstore.Client
	Idempotency *idempotency.Store
}

// ListBoards returns the member's boards.
func (s *Service) ListBoards(ctx context.Context, member auth.Member) (api.BoardList, error) {
	forums, err := s.Ravelry.ListForums(ctx, member.RavelryToken)
	boards := make([]api.Board, len(forums))
	for index, forum := range forums {
		boards[index] = toBoard(forum)
	}
	return api.BoardList{Boards: boards}, err
}

// ListTopics returns one page of topics with one Ravelry call. It adds only cached last posters.
func (s *Service) ListTopics(ctx context.Context, member auth.Member, boardID int64, page int) (api.TopicPage, error) {
	upstream, err := s.Ravelry.ListTopics(ctx, member.RavelryToken, boardID, page)
	if err != nil {
		return api.TopicPage{}, err
	}
	result := api.TopicPage{Board: toBoard(upstream.Forum), Topics: make([]api.Topic, len(upstream.Topics))}
	for index, topic := range upstream.Topics {
		result.Topics[index] = s.toTopic(topic)
	}
	if upstream.Paginator.HasPageAfter(page) {
		result.NextPage = new(page + 1)
	}
	return result, s.addCachedLastPosters(ctx, member.UserID, result.Topics)
}

// GetTopic returns one topic.
func (s *Service) GetTopic(ctx context.Context, member auth.Member, topicID int64) (api.Topic, error) {
	topic, err := s.Ravelry.GetTopic(ctx, member.RavelryToken, topicID)
	return s.toTopic(topic), err
}

// GetTopicVersion returns a value that changes when the topic gains a post, is locked or is
// unlocked. It is equal for all members, and fails for one who may not read the topic.
func (s *Service) GetTopicVersion(ctx context.Context, member auth.Member, topicID int64) (string, error) {
	topic, err := s.Ravelry.GetTopic(ctx, member.RavelryToken, topicID)
	return fmt.Sprintf("%d:%t", topic.PostCount, topic.IsLocked), err
}

// ListPosts returns one page of posts.
func (s *Service) ListPosts(ctx context.Context, member auth.Member, topicID int64, page int) (api.PostPage, error) {
	upstream, err := s.Ravelry.ListPosts(ctx, member.RavelryToken, topicID, page)
	posts := make([]api.Post, len(upstream))
	for index, post := range upstream {
		posts[index] = toPost(post)
	}
	return api.PostPage{Posts: posts}, err
}

// AdvanceReadMarker moves the member's marker forward and drops the cached unread counts.
func (s *Service) AdvanceReadMarker(ctx context.Context, member auth.Member, topicID int64, postNumber int) error {
	if err := s.Ravelry.MarkTopicRead(ctx, member.RavelryToken, topicID, postNumber); err != nil {
		return err
	}
	return s.Redis.Del(ctx, s.getActivityKey(member.UserID)).Err()
}

// EraseMember deletes the member's cached unread counts and last posters.
func (s *Service) EraseMember(ctx context.Context, userID int64) error {
	return s.Redis.Del(ctx, s.getActivityKey(userID), s.getLastPostersKey(userID)).Err()
}

// cacheField sets one field of a hash that expires lifetime after its first field was set.
func (s *Service) cacheField(ctx context.Context, key, field string, value any, lifetime time.Duration) error {
	transaction := s.Redis.TxPipeline()
	transaction.HSet(ctx, key, field, value)
	transaction.ExpireNX(ctx, key, lifetime)
	_, err := transaction.Exec(ctx)
	return err
}
