package boards

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"strconv"
	"time"

	"github.com/redis/go-redis/v9"

	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ravelry"
)

const activityLifetime = time.Minute

// GetActivity counts the unread topics on a board's first page, since Ravelry reports no count.
func (s *Service) GetActivity(ctx context.Context, member auth.Member, boardID int64) (api.BoardActivity, error) {
	var activity api.BoardActivity
	key, field := s.getActivityKey(member.UserID), strconv.FormatInt(boardID, 10)
	cached, err := s.Redis.HGet(ctx, key, field).Bytes()
	if err == nil {
		err = json.Unmarshal(cached, &activity)
	}
	if !errors.Is(err, redis.Nil) {
		return activity, err
	}

	page, err := s.Ravelry.ListTopics(ctx, member.RavelryToken, boardID, 1)
	if err != nil {
		return activity, err
	}
	activity = summarizeActivity(page)
	encoded, err := json.Marshal(activity)
	if err != nil {
		return activity, err
	}
	return activity, s.cacheField(ctx, key, field, encoded, activityLifetime)
}

func summarizeActivity(page ravelry.TopicPage) api.BoardActivity {
	var activity api.BoardActivity
	if len(page.Topics) == 0 {
		return activity
	}
	for _, topic := range page.Topics {
		if isUnread(topic) {
			activity.UnreadCount++
		}
	}
	activity.MayHaveMoreUnread = page.Paginator.HasPageAfter(1) && isUnread(page.Topics[len(page.Topics)-1])
	latest := slices.MaxFunc(page.Topics, func(a, b ravelry.Topic) int { return a.RepliedAt.Compare(b.RepliedAt.Time) })
	activity.LatestTopicTitle = nullable.String(latest.Title)
	return activity
}

func isUnread(topic ravelry.Topic) bool {
	return topic.LastRead < topic.PostCount
}

func (s *Service) getActivityKey(userID int64) string {
	return s.Redis.Key("board_activity", strconv.FormatInt(userID, 10))
}
