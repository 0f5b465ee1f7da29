// Package realtimetest is a Socket.IO client for tests.
package realtimetest

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

const readTimeout = 20 * time.Second

// Auth is the auth object of the connect packet.
type Auth struct {
	Token        string `json:"token,omitempty"`
	DeviceID     string `json:"deviceId,omitempty"`
	DeviceSecret string `json:"deviceSecret,omitempty"`
}

// Event is a received event.
type Event struct {
	Name    string
	Payload json.RawMessage
}

// Socket is one connection. It is closed when its test ends.
type Socket struct {
	t          testing.TB
	connection *websocket.Conn
}

// Dial opens a WebSocket to the server at baseURL, and neither reads nor sends a frame.
func Dial(t testing.TB, baseURL string) *Socket {
	t.Helper()
	url := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{t: t, connection: connection}
}

// Connect returns a socket whose connect packet the server has accepted.
func Connect(t testing.TB, baseURL string, auth Auth) *Socket {
	t.Helper()
	socket := Dial(t, baseURL)
	require.Regexp(t, `^40\{"sid":".+"\}$`, socket.SendConnect(auth))
	return socket
}

// SubscribeToBoard returns a connected socket that receives the board's events.
func SubscribeToBoard(t testing.TB, baseURL string, auth Auth) *Socket {
	t.Helper()
	socket := Connect(t, baseURL, auth)
	socket.Emit("board:subscribe")
	return socket
}

// SendConnect reads the open packet, sends the connect packet and returns the answer.
func (s *Socket) SendConnect(auth Auth) string {
	s.t.Helper()
	require.Regexp(s.t, `^0\{"sid":`, s.ReadFrame())
	encodedAuth, err := json.Marshal(auth)
	require.NoError(s.t, err)
	s.WriteFrame("40" + string(encodedAuth))
	return s.ReadFrame()
}

// Emit sends an event and waits for its acknowledgement.
func (s *Socket) Emit(name string) {
	s.t.Helper()
	s.WriteFrame(`421["` + name + `"]`)
	require.Equal(s.t, "431[]", s.ReadFrame())
}

// WriteFrame sends a text frame.
func (s *Socket) WriteFrame(frame string) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// ReadFrame waits for the next frame.
func (s *Socket) ReadFrame() string {
	s.t.Helper()
	frame, err := s.read()
	require.NoError(s.t, err)
	return frame
}

// ReadEvent waits for the next frame, which must be an event.
func (s *Socket) ReadEvent() Event {
	s.t.Helper()
	frame := s.ReadFrame()
	body, isEvent := strings.CutPrefix(frame, "42")
	require.True(s.t, isEvent, "frame %q is not an event", frame)
	var event Event
	require.NoError(s.t, json.Unmarshal([]byte(body), &[]any{&event.Name, &event.Payload}))
	return event
}

// ReadPayload waits for the next event, which must have the given name, and decodes its payload.
func ReadPayload[Payload any](socket *Socket, name string) Payload {
	socket.t.Helper()
	event := socket.ReadEvent()
	require.Equal(socket.t, name, event.Name, "payload: %s", event.Payload)
	var payload Payload
	require.NoError(socket.t, json.Unmarshal(event.Payload, &payload))
	return payload
}

// RequireClosed waits until the server closes the socket without another frame. It returns the
// WebSocket close code.
func (s *Socket) RequireClosed() int {
	s.t.Helper()
	frame, err := s.read()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "frame: %q", frame)
	return closeError.Code
}

func (s *Socket) read() (string, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(readTimeout)); err != nil {
		return "", err
	}
	_, frame, err := s.connection.ReadMessage()
	return string(frame), err
}
