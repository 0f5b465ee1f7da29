package realtime_test

import (
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/realtime/realtimetest"
)

var anonymous = realtimetest.Auth{}

func TestEmitToBoard_ReachesSubscribersWithoutRedis(t *testing.T) {
	hub := startIsolatedInstance(t, newSettings())
	socket := realtimetest.SubscribeToBoard(t, hub.URL, anonymous)

	hub.EmitToBoard("heart:count", map[string]int{"count": 1}, nil)

	require.Equal(t, `42["heart:count",{"count":1}]`, socket.ReadFrame())
}

func TestEmitToBoard_SkipsSocketsThatNeverSubscribed(t *testing.T) {
	hub := startIsolatedInstance(t, newSettings())
	socket := realtimetest.Connect(t, hub.URL, anonymous)

	hub.EmitToBoard("post:new", nil, nil)

	requireNoEvent(t, hub, socket)
}

func TestEmitToBoard_SkipsSocketsThatUnsubscribed(t *testing.T) {
	hub := startIsolatedInstance(t, newSettings())
	socket := realtimetest.SubscribeToBoard(t, hub.URL, anonymous)
	socket.Emit("board:unsubscribe")

	hub.EmitToBoard("post:new", nil, nil)

	requireNoEvent(t, hub, socket)
}

func TestEmitToBoard_SkipsExcludedUsersOnOtherInstances(t *testing.T) {
	first, second := startTwoInstances(t)
	userID := uuid.New()
	socket := realtimetest.SubscribeToBoard(t, second.URL, realtimetest.Auth{Token: userID.String()})

	first.EmitToBoard("post:new", nil, []uuid.UUID{userID})

	requireNoEvent(t, first, socket)
}

func TestEmitToBoard_DeliversOnceOnTheEmittingInstance(t *testing.T) {
	first, second := startTwoInstances(t)
	localSocket := realtimetest.SubscribeToBoard(t, first.URL, anonymous)
	remoteSocket := realtimetest.SubscribeToBoard(t, second.URL, anonymous)

	first.EmitToBoard("post:new", nil, nil)

	require.Equal(t, "post:new", localSocket.ReadEvent().Name)
	require.Equal(t, "post:new", remoteSocket.ReadEvent().Name)
	requireNoEvent(t, second, localSocket)
}

func TestEmitToDevices_ReachesOnlyTheAddressedDevice(t *testing.T) {
	first, second := startTwoInstances(t)
	deviceID := uuid.NewString()
	addressed := realtimetest.Connect(t, second.URL, realtimetest.Auth{DeviceID: deviceID, DeviceSecret: "right"})
	other := realtimetest.Connect(t, second.URL, realtimetest.Auth{DeviceID: deviceID, DeviceSecret: "wrong"})

	first.EmitToDevices("notification:new", nil, []string{"right"})

	require.Equal(t, "notification:new", addressed.ReadEvent().Name)
	requireNoEvent(t, first, other)
}

func TestDisconnectUser_EndsOnlyThatUsersSocketsOnEveryInstance(t *testing.T) {
	first, second := startTwoInstances(t)
	userID := uuid.New()
	userSocket := realtimetest.Connect(t, second.URL, realtimetest.Auth{Token: userID.String()})
	otherSocket := realtimetest.Connect(t, second.URL, anonymous)

	first.DisconnectUser(userID)

	require.Equal(t, "41", userSocket.ReadFrame())
	userSocket.RequireClosed()
	requireNoEvent(t, first, otherSocket)
}

func TestRun_ClosesSocketsWithoutDisconnectPacketOnShutdown(t *testing.T) {
	hub := startIsolatedInstance(t, newSettings())
	socket := realtimetest.Connect(t, hub.URL, anonymous)

	hub.stop()

	socket.RequireClosed()
}

func TestSocketLimit_RefusesWithTryAgainLater(t *testing.T) {
	settings := newSettings()
	settings.MaxSockets = 1
	hub := startIsolatedInstance(t, settings)
	realtimetest.Connect(t, hub.URL, anonymous)

	actual := realtimetest.Dial(t, hub.URL).RequireClosed()

	require.Equal(t, websocket.CloseTryAgainLater, actual)
}

// Fiber reuses the connection objects of closed sockets.
func TestEmitToDevices_NeverReachesTheSuccessorOfAClosedSocket(t *testing.T) {
	hub := startIsolatedInstance(t, newSettings())
	for range 20 {
		closed := realtimetest.Connect(t, hub.URL, realtimetest.Auth{DeviceID: uuid.NewString(), DeviceSecret: "closed"})
		closed.WriteFrame("41")
		closed.RequireClosed()
		successor := realtimetest.Connect(t, hub.URL, anonymous)

		hub.EmitToDevices("notification:new", nil, []string{"closed"})

		requireNoEvent(t, hub, successor)
	}
}
