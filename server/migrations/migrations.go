// Package migrations embeds the SQL migrations that the server applies at startup.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
