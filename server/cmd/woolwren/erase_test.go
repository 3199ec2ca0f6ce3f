package main

import (
	"log/slog"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/app"
	"woolwren/server/internal/testserver"
)

func runWithArguments(t *testing.T, server *testserver.Server, arguments []string) error {
	t.Helper()
	config, err := app.LoadConfig(server.Environment)
	require.NoError(t, err)
	return runCommand(t.Context(), config, slog.New(slog.DiscardHandler), arguments)
}

func TestEraseMemberDeletesOnlyThatMembersData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	wren, newbie := server.SignIn(t, "wren"), server.SignIn(t, "newbie")
	wren.StartConsent(t, "/auth/library/start")
	newbie.StartConsent(t, "/auth/library/start")
	arguments := []string{"erase-member", strconv.FormatInt(wren.Session.UserID, 10)}

	require.NoError(t, runWithArguments(t, server, arguments))

	var actual []int64
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT array_agg(user_id) FROM consent_attempts").Scan(&actual))
	assert.Equal(t, []int64{newbie.Session.UserID}, actual)
}

func TestInvalidArgumentsAreRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, testCase := range []struct {
		arguments []string
		expected  string
	}{
		{[]string{"erase"}, "usage:"},
		{[]string{"erase-member"}, "usage:"},
		{[]string{"erase-member", "1", "2"}, "usage:"},
		{[]string{"erase-member", "wren"}, "positive integer"},
		{[]string{"erase-member", "0"}, "positive integer"},
	} {
		assert.ErrorContains(t, runWithArguments(t, server, testCase.arguments), testCase.expected, testCase.arguments)
	}
}
