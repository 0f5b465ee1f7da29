package database

import (
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
)

const redisTimeout = 500 * time.Millisecond

// OpenRedis returns a client that fails quickly instead of retrying, because every caller has a
// way to continue without Redis. It connects lazily.
func OpenRedis(url string) (*redis.Client, error) {
	options, err := redis.ParseURL(url)
	if err != nil {
		// err can quote the whole URL, with its password.
		return nil, errors.New("REDIS_URL must have the form redis[s]://[user:password@]host[:port][/database]")
	}
	options.ContextTimeoutEnabled = true
	options.MaxRetries = -1
	options.DialerRetries = 1
	options.DialTimeout = redisTimeout
	options.ReadTimeout = redisTimeout
	options.WriteTimeout = redisTimeout
	return redis.NewClient(options), nil
}
