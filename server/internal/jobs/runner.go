package jobs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const taskCheckInterval = 100 * time.Millisecond

// Runner schedules and executes the registered jobs.
type Runner struct {
	client   *asynq.Client
	redisURL string
	queue    string
	logger   *slog.Logger
	jobs     []*serialJob
}

// NewRunner returns a runner that enqueues through client. Its worker opens its own connection to
// redisURL, because it needs the retry backoff that client lacks.
func NewRunner(client *redis.Client, redisURL, queue string, logger *slog.Logger) *Runner {
	return &Runner{client: asynq.NewClientFromRedisClient(client), redisURL: redisURL, queue: queue, logger: logger}
}

// Register adds a job. It must be called before Run.
func (r *Runner) Register(job Job) {
	job.Timeout = cmp.Or(job.Timeout, defaultTimeout)
	r.jobs = append(r.jobs, &serialJob{Job: job})
}

// Run works until ctx is cancelled, which also cancels the active runs.
func (r *Runner) Run(ctx context.Context) error {
	connection, err := asynq.ParseRedisURI(r.redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	worker := asynq.NewServer(connection, asynq.Config{
		// Each job occupies at most two workers, so a slow job cannot starve another.
		Concurrency:       2*len(r.jobs) + 1,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	mux := asynq.NewServeMux()
	for _, job := range r.jobs {
		mux.HandleFunc(job.Name, func(context.Context, *asynq.Task) error {
			r.executeJob(ctx, job)
			return nil
		})
	}
	if err := worker.Start(mux); err != nil {
		return fmt.Errorf("start job worker: %w", err)
	}
	defer worker.Shutdown()

	var schedulers sync.WaitGroup
	for _, job := range r.jobs {
		schedulers.Go(func() { r.scheduleJob(ctx, job) })
	}
	schedulers.Wait()
	return nil
}

// RunAll runs every job once, in the order of registration, and waits for the results.
func (r *Runner) RunAll(ctx context.Context) error {
	var failures []error
	for _, job := range r.jobs {
		if err := job.run(ctx); err != nil {
			failures = append(failures, fmt.Errorf("%s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// scheduleJob enqueues job whenever it is due. While Redis is unavailable it runs the job itself,
// so that sign-in codes and scheduled news still go out.
func (r *Runner) scheduleJob(ctx context.Context, job *serialJob) {
	ticker := time.NewTicker(job.Interval)
	defer ticker.Stop()
	task := asynq.NewTask(job.Name, nil, asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(2*job.Timeout))
	for ctx.Err() == nil {
		if _, err := r.client.EnqueueContext(ctx, task); err != nil {
			r.executeJob(ctx, job)
		}
		select {
		case <-ticker.C:
		case <-job.Trigger:
		case <-ctx.Done():
		}
	}
}

func (r *Runner) executeJob(ctx context.Context, job *serialJob) {
	defer func() {
		if value := recover(); value != nil {
			r.logger.Error("job panicked", "job", job.Name, "panic", value, "stack", string(debug.Stack()))
		}
	}()
	if err := job.runUnlessWaiting(ctx); err != nil && ctx.Err() == nil {
		r.logger.Error("job failed", "job", job.Name, "error", err)
	}
}
