// Package migrations embeds the numbered SQL files that define the schema.
package migrations

import "embed"

// Files holds the goose migrations. They have no Down section: a rollback restores a backup.
//
//go:embed *.sql
var Files embed.FS
