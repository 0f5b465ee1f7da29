package realtime_test

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/realtime/realtimetest"
)

func TestConnect_RefusesAnExpiredTokenWithItsCode(t *testing.T) {
	socket := realtimetest.Dial(t, startIsolatedInstance(t, newSettings()).URL)

	actual := socket.SendConnect(realtimetest.Auth{Token: expiredToken})

	require.Equal(t, `44{"message":"unauthorized","data":{"code":"token_expired"}}`, actual)
}

// A refusal would stop the client from reconnecting.
func TestConnect_ClosesWithoutRefusalWhenTheTokenCannotBeChecked(t *testing.T) {
	socket := realtimetest.Dial(t, startIsolatedInstance(t, newSettings()).URL)
	socket.ReadFrame()

	socket.WriteFrame(`40{"token":"` + unverifiableToken + `"}`)

	socket.RequireClosed()
}

func TestSession_ClosesOnAnEventBeforeConnect(t *testing.T) {
	socket := realtimetest.Dial(t, startIsolatedInstance(t, newSettings()).URL)
	socket.ReadFrame()

	socket.WriteFrame(`42["board:subscribe"]`)

	socket.RequireClosed()
}

func TestSession_ClosesWhenNoConnectPacketArrives(t *testing.T) {
	settings := newSettings()
	settings.PingTimeout = time.Millisecond
	socket := realtimetest.Dial(t, startIsolatedInstance(t, settings).URL)
	socket.ReadFrame()

	socket.RequireClosed()
}

func TestSession_ClosesOnAnOversizedFrame(t *testing.T) {
	socket := realtimetest.Connect(t, startIsolatedInstance(t, newSettings()).URL, anonymous)

	socket.WriteFrame(`42["` + strings.Repeat("x", 4096) + `"]`)

	require.Equal(t, websocket.CloseMessageTooBig, socket.RequireClosed())
}

func TestHeartbeat_PingsAgainAfterAPong(t *testing.T) {
	settings := newSettings()
	settings.PingInterval = time.Millisecond
	socket := realtimetest.Connect(t, startIsolatedInstance(t, settings).URL, anonymous)
	require.Equal(t, "2", socket.ReadFrame())

	socket.WriteFrame("3")

	require.Equal(t, "2", socket.ReadFrame())
}

func TestHeartbeat_ClosesWithoutAPong(t *testing.T) {
	settings := newSettings()
	settings.PingInterval = time.Millisecond
	settings.PingTimeout = 2 * time.Second
	socket := realtimetest.Connect(t, startIsolatedInstance(t, settings).URL, anonymous)
	require.Equal(t, "2", socket.ReadFrame())

	socket.RequireClosed()
}
