package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueCapacity  = 1024
	relayPublishTimeout = 2 * time.Second
)

// envelope names the instance that published a message, which has delivered it locally already.
type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Message    message   `json:"message"`
}

// relay exchanges messages with the other instances over Redis Pub/Sub. Delivery is best effort:
// every event repeats state that a client also gets from its next request.
type relay struct {
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
	queue      chan message
	logger     *slog.Logger
}

func newRelay(redisClient *redis.Client, channel string, logger *slog.Logger) *relay {
	return &relay{
		redis:      redisClient,
		channel:    channel,
		instanceID: uuid.New(),
		queue:      make(chan message, relayQueueCapacity),
		logger:     logger,
	}
}

// enqueueMessage returns at once, so that an unresponsive Redis delays no request.
func (r *relay) enqueueMessage(outgoing message) {
	select {
	case r.queue <- outgoing:
	default:
		r.logger.Warn("realtime relay queue is full; other instances miss an event")
	}
}

// run publishes queued messages and passes received ones to deliver, until ctx ends.
func (r *relay) run(ctx context.Context, deliver func(message)) {
	var group sync.WaitGroup
	group.Go(func() { r.publishQueue(ctx) })
	group.Go(func() { r.receiveMessages(ctx, deliver) })
	group.Wait()
}

func (r *relay) publishQueue(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-r.queue:
			if err := r.publishMessage(ctx, outgoing); err != nil {
				r.logger.WarnContext(ctx, "publish realtime event to Redis", "error", err)
			}
		}
	}
}

func (r *relay) publishMessage(ctx context.Context, outgoing message) error {
	encoded, err := json.Marshal(envelope{InstanceID: r.instanceID, Message: outgoing})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, relayPublishTimeout)
	defer cancel()
	return r.redis.Publish(ctx, r.channel, encoded).Err()
}

// receiveMessages survives a Redis restart, because go-redis resubscribes by itself.
func (r *relay) receiveMessages(ctx context.Context, deliver func(message)) {
	subscription := r.redis.Subscribe(ctx, r.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for received := range subscription.Channel() {
		var incoming envelope
		if err := json.Unmarshal([]byte(received.Payload), &incoming); err != nil {
			r.logger.WarnContext(ctx, "decode realtime event from Redis", "error", err)
			continue
		}
		if incoming.InstanceID != r.instanceID {
			deliver(incoming.Message)
		}
	}
}
