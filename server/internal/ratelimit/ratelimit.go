// Package ratelimit counts requests in Redis, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"belfry/server/internal/apperror"
)

// Limit allows a burst of Count requests, and Count further ones in each Period.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter enforces limits.
type Limiter struct {
	limiter   *redis_rate.Limiter
	namespace string
	factor    int
	logger    *slog.Logger
}

// New returns a limiter that multiplies the Count of every limit by factor.
func New(client *redis.Client, namespace string, factor int, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), namespace: namespace, factor: factor, logger: logger}
}

// Check counts one request of subject, such as a user id or an IP address, and returns
// apperror.ErrRateLimited if it exceeds limit. While Redis is unavailable it allows the request.
func (l *Limiter) Check(ctx context.Context, limit Limit, subject string) error {
	key := fmt.Sprintf("%s:%s:%x", l.namespace, limit.Name, sha256.Sum256([]byte(subject)))
	count := limit.Count * l.factor
	result, err := l.limiter.Allow(ctx, key, redis_rate.Limit{Rate: count, Burst: count, Period: limit.Period})
	if err != nil {
		l.logger.WarnContext(ctx, "rate limit not enforced", "limit", limit.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperror.ErrRateLimited.WithRetryAfter(result.RetryAfter)
	}
	return nil
}
