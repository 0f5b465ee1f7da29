package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/apperror"
	"belfry/server/internal/realtime"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

const (
	expiredToken      = "expired"
	unverifiableToken = "unverifiable"
)

// instance is a hub behind a listener. Its access tokens are user ids.
type instance struct {
	*realtime.Hub
	URL  string
	stop context.CancelFunc
}

func newSettings() realtime.Settings {
	return realtime.NewSettings("test:" + uuid.NewString())
}

func startInstance(t *testing.T, redisClient *redis.Client, settings realtime.Settings) instance {
	t.Helper()
	hub := realtime.NewHub(redisClient, settings, slog.New(slog.DiscardHandler))
	app := fiber.New(fiber.Config{DisableStartupMessage: true})
	app.Get("/socket.io", hub.NewHandler(realtime.Identifier{
		GetClientAddress: (*fiber.Ctx).IP,
		AuthenticateUser: authenticateUser,
		DeriveDeviceKey:  func(_ uuid.UUID, secret string) string { return secret },
	}))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	ctx, stop := context.WithCancel(t.Context())
	go hub.Run(ctx)
	go func() { _ = app.Listener(listener) }()
	return instance{Hub: hub, URL: "http://" + listener.Addr().String(), stop: stop}
}

// startIsolatedInstance has no Redis, so each test that uses it also shows local delivery.
func startIsolatedInstance(t *testing.T, settings realtime.Settings) instance {
	t.Helper()
	unreachableRedis := redis.NewClient(&redis.Options{
		Dialer: func(context.Context, string, string) (net.Conn, error) { return nil, errors.New("connection refused") },
	})
	t.Cleanup(func() { _ = unreachableRedis.Close() })
	return startInstance(t, unreachableRedis, settings)
}

func startTwoInstances(t *testing.T) (first, second instance) {
	t.Helper()
	redisClient, settings := testutil.OpenRedis(t), newSettings()
	first, second = startInstance(t, redisClient, settings), startInstance(t, redisClient, settings)
	testutil.WaitForSubscribers(t, settings.RedisChannel, 2)
	return first, second
}

func authenticateUser(_ context.Context, accessToken string) (uuid.UUID, error) {
	if accessToken == expiredToken {
		return uuid.Nil, apperror.New(apperror.Unauthenticated, "token_expired")
	}
	return uuid.Parse(accessToken)
}

// requireNoEvent relies on the order of frames: a marker that arrives first proves that nothing
// was queued before it.
func requireNoEvent(t *testing.T, hub instance, socket *realtimetest.Socket) {
	t.Helper()
	socket.Emit("board:subscribe")
	hub.EmitToBoard("marker", nil, nil)
	require.Equal(t, "marker", socket.ReadEvent().Name)
}
