package ravelry_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/ravelry"
)

func init() { recordingChecks["comments_list"] = checkCommentedProject }

// checkCommentedProject reads a project row, of which the only recording is inside a comment.
func checkCommentedProject(t *testing.T, r recording) {
	comments := decodeRecordedKey[[]struct{ Commentable ravelry.Project }](t, r, "comments")
	require.NotEmpty(t, comments)

	actual := comments[0].Commentable

	assert.NotZero(t, actual.ID)
	assert.NotZero(t, actual.StatusID)
	assert.NotZero(t, actual.CreatedAt)
	assert.Equal(t, actual.UserID, actual.User.ID)
}
