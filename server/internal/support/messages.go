package support

import (
	"cmp"
	"context"
	"fmt"
	netmail "net/mail"
	"slices"
	"strings"
	"time"

	"woolwren/server/internal/apperror"
	"woolwren/server/internal/auth"
	"woolwren/server/internal/httpapi/api"
	"woolwren/server/internal/mail"
	"woolwren/server/internal/nullable"
	"woolwren/server/internal/ratelimit"
	"woolwren/server/internal/ravelry"
)

var (
	reportKind  = messageKind{name: "report", limit: ratelimit.Limit{Count: 10, Period: time.Hour}}
	requestKind = messageKind{name: "support", limit: ratelimit.Limit{Count: 5, Period: time.Hour}}
)

const reportBodyFormat = `Reported by: %s (member %d)
Reason: %s
Author: %s
Post: %s

Details from the reporter:
%s

Text of the post:
%s
`

// SubmitReport reads the post from Ravelry with the member's token, so the operator receives its
// real text, and a member can report only what they may read.
func (s *Service) SubmitReport(ctx context.Context, member auth.Member, idempotencyKey string, report api.NewReport) error {
	return s.submitMessage(ctx, messageKey{member.UserID, idempotencyKey}, reportKind, func() (mail.Message, error) {
		topic, err := s.Ravelry.GetTopic(ctx, member.RavelryToken, report.TopicID)
		if err != nil {
			return mail.Message{}, err
		}
		post, err := s.getPost(ctx, member, report.TopicID, report.PostNumber)
		if err != nil {
			return mail.Message{}, err
		}
		return mail.Message{
			Subject: fmt.Sprintf("Woolwren report (%s): topic %d, post %d", report.Reason, report.TopicID, report.PostNumber),
			Body: fmt.Sprintf(reportBodyFormat,
				member.Username, member.UserID, report.Reason, post.User.Username, s.Ravelry.BuildPostURL(topic, report.PostNumber),
				quoteText(nullable.GetValue(report.Details)), quoteText(string(post.Body))),
		}, nil
	})
}

// SubmitRequest stores a support request.
func (s *Service) SubmitRequest(ctx context.Context, member auth.Member, idempotencyKey string, request api.NewSupportRequest) error {
	replyTo := nullable.GetValue(request.Email)
	// The validator's email rule accepts quoted forms that a header cannot carry unchanged.
	if parsed, err := netmail.ParseAddress(replyTo); replyTo != "" && (err != nil || parsed.Address != replyTo) {
		return apperror.NewInvalidField("email", "email")
	}
	return s.submitMessage(ctx, messageKey{member.UserID, idempotencyKey}, requestKind, func() (mail.Message, error) {
		return mail.Message{
			Subject: fmt.Sprintf("Woolwren support request from member %d", member.UserID),
			Body:    fmt.Sprintf("Member: %s\nApp version: %q\n\n%s\n", member.Username, request.AppVersion, quoteText(request.Message)),
			ReplyTo: replyTo,
		}, nil
	})
}

func (s *Service) getPost(ctx context.Context, member auth.Member, topicID int64, postNumber int) (ravelry.Post, error) {
	posts, err := s.Ravelry.ListPosts(ctx, member.RavelryToken, topicID, ravelry.GetPostPage(postNumber))
	if err != nil {
		return ravelry.Post{}, err
	}
	index := slices.IndexFunc(posts, func(post ravelry.Post) bool { return int(post.Number) == postNumber })
	if index < 0 {
		return ravelry.Post{}, apperror.New(apperror.NotFound, fmt.Sprintf("topic %d has no post %d", topicID, postNumber))
	}
	return posts[index], nil
}

var lineQuoter = strings.NewReplacer("\r\n", "\n> ", "\r", "\n> ", "\n", "\n> ")

// quoteText prefixes each line, so that a member's text cannot imitate the lines around it.
func quoteText(text string) string {
	return "> " + lineQuoter.Replace(cmp.Or(strings.TrimSpace(text), "(none)"))
}
