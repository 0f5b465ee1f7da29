// Package realtime serves live events over Socket.IO's WebSocket transport and shares them
// between server instances through Redis.
package realtime

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

// Settings holds the hub's limits and timeouts.
type Settings struct {
	// RedisChannel must be equal on all instances of one deployment. Pub/Sub ignores Redis
	// database numbers, so deployments that share a Redis server need different channels.
	RedisChannel         string
	MaxSockets           int
	MaxSocketsPerAddress int
	PingInterval         time.Duration
	// PingTimeout bounds the wait for a pong, and for the connect packet.
	PingTimeout time.Duration
}

// NewSettings returns the production settings. A whole village may share one IP address.
func NewSettings(redisChannel string) Settings {
	return Settings{
		RedisChannel:         redisChannel,
		MaxSockets:           12_000,
		MaxSocketsPerAddress: 6_000,
		PingInterval:         25 * time.Second,
		PingTimeout:          20 * time.Second,
	}
}

// Hub delivers events to the sockets of all instances. Its methods never block, and local
// sockets are served while Redis is down.
type Hub struct {
	settings Settings
	registry *registry
	relay    *relay
	logger   *slog.Logger

	// lifetime is the parent context of every socket.
	lifetime     context.Context
	closeSockets context.CancelFunc
}

// NewHub returns a hub. Call Run to connect it to the other instances.
func NewHub(redisClient *redis.Client, settings Settings, logger *slog.Logger) *Hub {
	lifetime, closeSockets := context.WithCancel(context.Background()) //nolint:gosec // Run calls closeSockets.
	return &Hub{
		settings:     settings,
		registry:     newRegistry(settings.MaxSockets, settings.MaxSocketsPerAddress),
		relay:        newRelay(redisClient, settings.RedisChannel, logger),
		logger:       logger,
		lifetime:     lifetime,
		closeSockets: closeSockets,
	}
}

// Run exchanges events with the other instances until ctx ends. It then closes every socket
// without a disconnect packet, which makes the clients reconnect.
func (h *Hub) Run(ctx context.Context) {
	context.AfterFunc(ctx, h.closeSockets)
	h.relay.run(ctx, h.registry.deliverMessage)
}

// EmitToBoard sends an event to every socket that subscribed to the board, except those of
// excludedUserIDs.
func (h *Hub) EmitToBoard(name string, payload any, excludedUserIDs []uuid.UUID) {
	h.emitEvent(name, payload, message{ToBoard: true, ExcludedUserIDs: newSet(excludedUserIDs)})
}

// EmitToDevices sends an event to the sockets whose device credentials derive one of deviceKeys.
func (h *Hub) EmitToDevices(name string, payload any, deviceKeys []string) {
	h.emitEvent(name, payload, message{DeviceKeys: newSet(deviceKeys)})
}

// DisconnectUser ends the sockets of userID with a disconnect packet, after which a client does
// not reconnect by itself.
func (h *Hub) DisconnectUser(userID uuid.UUID) {
	h.dispatchMessage(message{UserID: userID, Frame: []byte(frameDisconnect)})
}

func (h *Hub) emitEvent(name string, payload any, addressed message) {
	frame, err := encodeEventFrame(name, payload)
	if err != nil {
		h.logger.Error("emit realtime event", "error", err)
		return
	}
	addressed.Frame = frame
	h.dispatchMessage(addressed)
}

func (h *Hub) dispatchMessage(dispatched message) {
	h.registry.deliverMessage(dispatched)
	h.relay.enqueueMessage(dispatched)
}
