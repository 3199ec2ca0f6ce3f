package testserver

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"woolwren/server/internal/postgres"
	"woolwren/server/internal/redisstore"
)

// ensureTestDatabase creates the role's test database on the server of DATABASE_URL and returns its
// URL. The database that DATABASE_URL names stays untouched.
var ensureTestDatabase = sync.OnceValues(func() (url.URL, error) {
	ctx := context.Background()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432?sslmode=disable"))
	if err != nil {
		return url.URL{}, err
	}
	databaseURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return url.URL{}, err
	}
	defer connection.Close(ctx)
	name := "woolwren_test_" + connection.Config().User
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(pgErr.Code == pgerrcode.DuplicateDatabase || pgErr.Code == pgerrcode.UniqueViolation) {
		err = nil
	}
	databaseURL.Path = "/" + name
	return *databaseURL, err
})

// createSchema returns a URL and a pool whose search path is a new schema.
func createSchema(t testing.TB, name string) (string, *pgxpool.Pool) {
	t.Helper()
	databaseURL, err := ensureTestDatabase()
	require.NoError(t, err, "cannot create the test database through DATABASE_URL")
	query := databaseURL.Query()
	query.Set("search_path", name)
	query.Set("pool_max_conns", "4")
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()

	pool, err := postgres.Connect(t.Context(), databaseURL.String(), waitTimeout)
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), "CREATE SCHEMA "+name)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer pool.Close()
		_, err := pool.Exec(context.Background(), "DROP SCHEMA "+name+" CASCADE")
		assert.NoError(t, err)
	})
	return databaseURL.String(), pool
}

func createNamespace(t testing.TB, redisURL, name string) *redisstore.Client {
	t.Helper()
	client, err := redisstore.Connect(t.Context(), redisURL, name, waitTimeout)
	require.NoError(t, err, "cannot connect to REDIS_URL")
	t.Cleanup(func() {
		defer client.Close()
		ctx := context.Background()
		deleteKeys(ctx, t, client, name)
		assert.NoError(t, client.SRem(ctx, "asynq:queues", client.Key("jobs")).Err())
	})
	return client
}

// FlushRedis deletes every Redis key of this server, its queued jobs included.
func (s *Server) FlushRedis(t testing.TB) {
	t.Helper()
	deleteKeys(t.Context(), t, s.Redis, s.Environment["REDIS_NAMESPACE"])
}

func deleteKeys(ctx context.Context, t testing.TB, client *redisstore.Client, namespace string) {
	t.Helper()
	// asynq and the rate limiter put their own prefix before the namespace.
	keys, err := client.Keys(ctx, "*"+namespace+":*").Result()
	if assert.NoError(t, err) && len(keys) > 0 {
		assert.NoError(t, client.Del(ctx, keys...).Err())
	}
}
