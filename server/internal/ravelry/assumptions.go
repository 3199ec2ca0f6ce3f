package ravelry

import (
	"context"
	"errors"
)

// Outcome is the result of checking one assumption.
type Outcome string

// The outcomes.
const (
	OutcomeConfirmed Outcome = "confirmed"
	OutcomeFailed    Outcome = "FAILED"
	// OutcomeNoData means that the member's account lacks the records that the check needs.
	OutcomeNoData     Outcome = "no data"
	OutcomeNotChecked Outcome = "not checked"
)

// Finding is the outcome for the assumption that the constant of that name holds.
type Finding struct {
	Constant string
	Outcome  Outcome
	Detail   string
}

// noDataError gives OutcomeNoData.
type noDataError string

func (e noDataError) Error() string { return string(e) }

// assumptionChecker makes no call that writes.
type assumptionChecker struct {
	*Client
	oauth           *OAuth
	token, username string
}

// checkedAssumptions and uncheckedAssumptions together list each constant whose comment starts
// with "Unverified:".
var checkedAssumptions = []struct {
	constant string
	check    func(assumptionChecker, context.Context) error
}{
	{"refusedGrantCode", assumptionChecker.checkRefusedGrant},
	{"paidAvailability", assumptionChecker.checkPaidFilter},
	{"hookSizeParameter", assumptionChecker.checkHookFilter},
	{"yardageRangeFormat", assumptionChecker.checkYardageFilter},
	{"yarnCompanyParameter", assumptionChecker.checkCompanyFilter},
	{"yarnPermalinkPathFormat", assumptionChecker.checkYarnPermalink},
	{"shortLinkMethod", assumptionChecker.checkShortLink},
	{"defaultDownloadHosts", assumptionChecker.checkFreeDownload},
	{"forumSetsPath", assumptionChecker.checkForumSets},
	{"topicsPerPage", assumptionChecker.checkTopicPageSize},
	{"postsPathFormat", assumptionChecker.checkReadMarker},
	{"memberListPageSize", assumptionChecker.checkQueuePageSize},
	{"bookmarksPathFormat", assumptionChecker.checkProjectFavoriteOwner},
	{"bundlePathFormat", assumptionChecker.checkBundleItems},
}

var uncheckedAssumptions = []struct{ constant, reason string }{
	{"ClearedProjectValue", "needs a write: clear a project's dates, pattern and notes in the app"},
	{"MaxProjectNotesLength", "needs a write: save project notes of that length in the app"},
	{"firstQueueInsertPosition", "needs a write: move a queue entry to the top in the app"},
	{"replyPathFormat", "needs a write: post a long reply, and a reply to a locked topic"},
	{"defaultRetryAfter", "needs enough calls to exceed Ravelry's rate limit"},
	{"defaultTokenLifetime", "needs a token response without expires_in, and a wait for its expiry"},
}

// CheckAssumptions returns one Finding per unverified assumption, using the account of token.
func (o *OAuth) CheckAssumptions(ctx context.Context, token string) ([]Finding, error) {
	user, err := o.client.GetCurrentUser(ctx, token)
	if err != nil {
		return nil, err
	}
	checker := assumptionChecker{Client: o.client, oauth: o, token: token, username: string(user.Username)}
	var findings []Finding
	for _, assumption := range checkedAssumptions {
		findings = append(findings, newFinding(assumption.constant, assumption.check(checker, ctx)))
	}
	for _, assumption := range uncheckedAssumptions {
		findings = append(findings, Finding{Constant: assumption.constant, Outcome: OutcomeNotChecked, Detail: assumption.reason})
	}
	return findings, nil
}

func newFinding(constant string, err error) Finding {
	if err == nil {
		return Finding{Constant: constant, Outcome: OutcomeConfirmed}
	}
	if _, hasNoData := errors.AsType[noDataError](err); hasNoData {
		return Finding{Constant: constant, Outcome: OutcomeNoData, Detail: err.Error()}
	}
	return Finding{Constant: constant, Outcome: OutcomeFailed, Detail: err.Error()}
}
