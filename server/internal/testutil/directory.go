package testutil

import (
	"slices"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
)

// GetCategory returns the directory category with key, which must exist.
func (c *Client) GetCategory(key string) api.Category {
	c.server.t.Helper()
	categories := Decode[api.CategoryList](c.Get("/categories")).Items
	index := slices.IndexFunc(categories, func(category api.Category) bool { return category.Key == key })
	require.GreaterOrEqual(c.server.t, index, 0, "no category has the key %q", key)
	return categories[index]
}

// BuildEntry returns the input for "Bakery Sun" in Shopping. Each option may change it.
func (c *Client) BuildEntry(options ...func(*api.DirectoryEntryInput)) api.DirectoryEntryInput {
	c.server.t.Helper()
	input := api.DirectoryEntryInput{CategoryID: c.GetCategory("shopping").ID, Name: "Bakery Sun"}
	for _, option := range options {
		option(&input)
	}
	return input
}

// CreateEntry creates the entry that BuildEntry returns.
func (c *Client) CreateEntry(options ...func(*api.DirectoryEntryInput)) api.DirectoryEntry {
	c.server.t.Helper()
	return Decode[api.DirectoryEntry](c.Post("/directory", c.BuildEntry(options...)))
}

// ListEntries returns the directory entries. query is empty or starts with "?".
func (c *Client) ListEntries(query string) []api.DirectoryEntry {
	c.server.t.Helper()
	return Decode[api.DirectoryEntryList](c.Get("/directory" + query)).Items
}

// GetLatestAuditEntry returns the newest entry of the audit log, which must not be empty.
func (c *Client) GetLatestAuditEntry() api.AuditEntry {
	c.server.t.Helper()
	entries := Decode[api.AuditEntryPage](c.Get("/manage/log")).Items
	require.NotEmpty(c.server.t, entries)
	return entries[0]
}
