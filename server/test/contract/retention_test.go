package contract_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/testserver"
)

// publicTable is the only table without data about a member.
const publicTable = "catalog_cache"

func listTables(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	rows, _ := server.Pool.Query(t.Context(),
		`SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'schema_migrations'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	require.NotEmpty(t, tables)
	return tables
}

// countMemberRows fails for a table without a user_id column, which no erasure could select from.
func countMemberRows(t *testing.T, server *testserver.Server) int {
	t.Helper()
	var rowCount int
	for _, table := range listTables(t, server) {
		if table != publicTable {
			rowCount += server.CountRows(t, table+" WHERE user_id IS NOT NULL")
		}
	}
	return rowCount
}

// listRedisKeys omits asynq's keys, which hold the job queue.
func listRedisKeys(t *testing.T, server *testserver.Server) []string {
	t.Helper()
	allKeys, err := server.Redis.Keys(t.Context(), "*"+server.Redis.Key("*")).Result()
	require.NoError(t, err)
	var keys []string
	for _, key := range allKeys {
		if !strings.HasPrefix(key, "asynq:") {
			keys = append(keys, key)
		}
	}
	require.NotEmpty(t, keys)
	return keys
}

func TestEveryTableHasAnExpiryJob(t *testing.T) {
	server := startServer(t)

	for _, table := range listTables(t, server) {
		assert.NoError(t, server.App.Jobs().RunScheduledJob(t.Context(), "expire:"+table), table)
	}
}

func TestEveryRedisKeyExpires(t *testing.T) {
	const noExpiry = -1
	server := startServer(t)

	runEveryOperationExceptErasure(t, server)

	for _, key := range listRedisKeys(t, server) {
		assert.NotEqualValues(t, noExpiry, server.Redis.TTL(t.Context(), key).Val(), key)
	}
}

func TestErasureLeavesNoRowFileOrCacheEntryOfAnyOperation(t *testing.T) {
	server := startServer(t)
	runEveryOperationExceptErasure(t, server)
	require.NotZero(t, countMemberRows(t, server))
	require.NotZero(t, server.CountMediaFiles(t))

	for _, username := range []string{defaultOwner, "hoarder"} {
		client := server.SignIn(t, username)
		require.Equal(t, http.StatusNoContent, client.Delete(t, "/account/data").Status)

		for _, key := range listRedisKeys(t, server) {
			// Rate limit counters stay, or an erasure would reset the limits.
			if !strings.HasPrefix(key, "rate:") {
				assert.NotContains(t, key+":", fmt.Sprintf(":%d:", client.Session.UserID))
			}
		}
	}
	assert.Zero(t, countMemberRows(t, server))
	assert.Zero(t, server.CountMediaFiles(t))
}
