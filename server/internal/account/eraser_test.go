package account_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"

	"woolwren/server/internal/account"
)

func TestEraseContinuesAfterAFailureAndReportsIt(t *testing.T) {
	expectedErr := errors.New("injected failure")
	var erasedUserID int64
	var eraser account.Eraser
	eraser.Register(func(context.Context, int64) error { return expectedErr })
	eraser.Register(func(_ context.Context, userID int64) error {
		erasedUserID = userID
		return nil
	})

	actual := eraser.Erase(t.Context(), 7)

	assert.ErrorIs(t, actual, expectedErr)
	assert.EqualValues(t, 7, erasedUserID)
}
