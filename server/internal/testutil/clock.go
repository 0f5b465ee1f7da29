package testutil

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Clock stands still until a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a clock at Wednesday, 10 March 2027, 12:00 in the test municipality.
func NewClock() *Clock {
	return &Clock{now: time.Date(2027, time.March, 10, 11, 0, 0, 0, time.UTC)}
}

// Now is a clock.Clock.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = instant.UTC().Truncate(time.Microsecond)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// WaitUntil polls condition on the calling goroutine, and fails the test if it never holds.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	deadline := time.Now().Add(waitTimeout)
	for !condition() {
		require.True(t, (<-ticker.C).Before(deadline), "condition not met within %s", waitTimeout)
	}
}
