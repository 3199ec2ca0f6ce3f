package boards

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/ravelry"
)

const (
	lastPostersLifetime  = 24 * time.Hour
	maxConcurrentLookups = 10
)

// A revision is "TOPIC_ID:POST_COUNT". Its last poster never changes, so it is the cache field.
var revisionPattern = regexp.MustCompile(`^(\d{1,18}):\d{1,9}$`)

// ListLastPosters returns the last poster of each revision, with one Ravelry call per cache miss.
func (s *Service) ListLastPosters(ctx context.Context, member auth.Member, revisions []string) (api.LastPosterList, error) {
	topicIDs, err := parseTopicIDs(revisions)
	if err != nil {
		return api.LastPosterList{}, err
	}
	usernames, err := s.readLastPosters(ctx, member.UserID, revisions)
	if err != nil {
		return api.LastPosterList{}, err
	}
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentLookups)
	for index, revision := range revisions {
		if usernames[index] == nil {
			group.Go(func() (err error) {
				usernames[index], err = s.loadLastPoster(groupCtx, member, topicIDs[index], revision)
				return err
			})
		}
	}
	if err := group.Wait(); err != nil {
		return api.LastPosterList{}, err
	}
	result := api.LastPosterList{Usernames: map[string]string{}}
	for index, username := range usernames {
		if username != nil {
			result.Usernames[revisions[index]] = *username
		}
	}
	return result, nil
}

func parseTopicIDs(revisions []string) ([]int64, error) {
	topicIDs := make([]int64, len(revisions))
	for index, revision := range revisions {
		match := revisionPattern.FindStringSubmatch(revision)
		if match == nil {
			return nil, apperror.NewInvalidField("topic", "TOPIC_ID:POST_COUNT")
		}
		topicIDs[index], _ = strconv.ParseInt(match[1], 10, 64) // 18 digits always fit.
	}
	return topicIDs, nil
}

// loadLastPoster returns nil if the member cannot read the topic, and "" for a closed account.
func (s *Service) loadLastPoster(ctx context.Context, member auth.Member, topicID int64, revision string) (*string, error) {
	posts, err := s.Ravelry.ListLatestPosts(ctx, member.RavelryToken, topicID, 1)
	if errors.Is(err, ravelry.ErrNotFound) || errors.Is(err, ravelry.ErrForbidden) {
		return nil, nil
	}
	if err != nil || len(posts) == 0 {
		return nil, err
	}
	username := string(posts[0].User.Username)
	return &username, s.cacheField(ctx, s.getLastPostersKey(member.UserID), revision, username, lastPostersLifetime)
}

func (s *Service) addCachedLastPosters(ctx context.Context, userID int64, topics []api.Topic) error {
	if len(topics) == 0 {
		return nil
	}
	revisions := make([]string, len(topics))
	for index, topic := range topics {
		revisions[index] = fmt.Sprintf("%d:%d", topic.ID, topic.PostCount)
	}
	usernames, err := s.readLastPosters(ctx, userID, revisions)
	for index, username := range usernames {
		topics[index].LastPoster = username
	}
	return err
}

// readLastPosters returns one element per revision, nil for a cache miss.
func (s *Service) readLastPosters(ctx context.Context, userID int64, revisions []string) ([]*string, error) {
	values, err := s.Redis.HMGet(ctx, s.getLastPostersKey(userID), revisions...).Result()
	usernames := make([]*string, len(values))
	for index, value := range values {
		if username, isCached := value.(string); isCached {
			usernames[index] = &username
		}
	}
	return usernames, err
}

func (s *Service) getLastPostersKey(userID int64) string {
	return s.Redis.Key("last_posters", strconv.FormatInt(userID, 10))
}
