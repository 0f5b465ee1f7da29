package testutil

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// LockTable holds every request or job at its next access to table, until the returned transaction
// ends. It waits for the transactions that have already accessed table.
func (s *Server) LockTable(table string) *gorm.DB {
	s.t.Helper()
	tx := s.DB.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	require.NoError(s.t, tx.Exec("LOCK TABLE "+table).Error)
	return tx
}

// CountBlockedQueries returns how many of the server's queries wait for a lock.
func (s *Server) CountBlockedQueries() int {
	s.t.Helper()
	return s.CountRows("(SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock') AS blocked")
}

// WaitForBlockedQueries returns once at least expectedCount queries wait for a lock.
func (s *Server) WaitForBlockedQueries(expectedCount int) {
	s.t.Helper()
	WaitUntil(s.t, func() bool { return s.CountBlockedQueries() >= expectedCount })
}

// SendInBackground runs send concurrently, for a request that a lock will hold.
func SendInBackground(send func() *Response) <-chan *Response {
	responses := make(chan *Response, 1)
	go func() {
		defer close(responses)
		responses <- send()
	}()
	return responses
}
