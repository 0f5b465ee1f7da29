// Package jobs runs background work on asynq. The work itself is recorded in PostgreSQL, and a
// task only tells a worker to look for it, so a lost task delays work and never loses it.
package jobs

import (
	"context"
	"sync"
	"sync/atomic"
	"time"
)

const defaultTimeout = time.Minute

// Job is work that runs at start-up, after each Interval and whenever its Trigger fires.
type Job struct {
	Name     string
	Interval time.Duration
	// Timeout bounds one run. It defaults to one minute.
	Timeout time.Duration
	// Trigger is optional.
	Trigger Trigger
	// Run does whatever is due. Runs never overlap within an instance, but they do across
	// instances, so Run must claim its rows in PostgreSQL. After an error, the next run retries.
	Run func(context.Context) error
}

// Trigger requests a run ahead of the interval.
type Trigger chan struct{}

// NewTrigger returns a trigger for one job.
func NewTrigger() Trigger {
	return make(Trigger, 1)
}

// Fire never blocks. Call it after the transaction that recorded the work has committed.
func (t Trigger) Fire() {
	select {
	case t <- struct{}{}:
	default:
	}
}

// serialJob admits one active run and one waiting run. Further requests are dropped, because the
// waiting run will find their work.
type serialJob struct {
	Job
	mutex         sync.Mutex
	hasWaitingRun atomic.Bool
}

func (j *serialJob) runUnlessWaiting(ctx context.Context) error {
	if !j.hasWaitingRun.CompareAndSwap(false, true) {
		return nil
	}
	return j.run(ctx)
}

func (j *serialJob) run(ctx context.Context) error {
	j.mutex.Lock()
	defer j.mutex.Unlock()
	j.hasWaitingRun.Store(false)

	ctx, cancel := context.WithTimeout(ctx, j.Timeout)
	defer cancel()
	return j.Run(ctx)
}
