package realtime

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/google/uuid"

	"belfry/server/internal/apperror"
)

const (
	eventSubscribeBoard   = "board:subscribe"
	eventUnsubscribeBoard = "board:unsubscribe"

	writeTimeout          = 10 * time.Second
	authenticationTimeout = 10 * time.Second
)

var (
	errDisconnected    = errors.New("disconnected")
	errResponseTimeout = errors.New("no connect packet or pong within the ping timeout")
)

// session is the protocol state of one socket. Only the goroutine in run writes to the connection.
type session struct {
	hub        *Hub
	identifier Identifier
	connection *websocket.Conn
	client     *client

	isConnected bool
	// responseTimer runs while the client owes a connect packet or a pong.
	responseTimer *time.Timer
	// pingTimer runs while the client owes nothing.
	pingTimer *time.Timer
}

// run serves the socket and returns why it ended.
func (s *session) run(ctx context.Context) error {
	settings := s.hub.settings
	frames, stopReader := s.startReader()
	defer stopReader()
	s.responseTimer = time.NewTimer(settings.PingTimeout)
	s.pingTimer = time.NewTimer(settings.PingInterval)
	s.pingTimer.Stop()

	err := s.writeFrame(encodeOpenFrame(uuid.NewString(), settings.PingInterval, settings.PingTimeout))
	for err == nil {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-s.responseTimer.C:
			return errResponseTimeout
		case <-s.pingTimer.C:
			err = s.sendPing()
		case frame := <-s.client.outbox:
			err = s.forwardFrame(frame)
		case frame, isOpen := <-frames:
			if !isOpen {
				return errDisconnected
			}
			err = s.handleFrame(ctx, frame)
		}
	}
	return err
}

// startReader reads frames until the connection fails. The returned function waits for the reader,
// which must not outlive the handler: Fiber hands the connection to the next client.
func (s *session) startReader() (<-chan []byte, func()) {
	frames := make(chan []byte)
	s.connection.SetReadLimit(maxFrameBytes)
	go func() {
		defer close(frames)
		for {
			_, frame, err := s.connection.ReadMessage()
			if err != nil {
				return
			}
			frames <- frame
		}
	}()
	return frames, func() {
		// Close has no effect on a hijacked connection; an expired deadline ends the read.
		_ = s.connection.NetConn().SetReadDeadline(time.Now())
		for range frames {
			// Draining unblocks the reader.
		}
	}
}

func (s *session) handleFrame(ctx context.Context, frame []byte) error {
	received, err := parsePacket(frame)
	if err != nil {
		return err
	}
	switch {
	case received.packetType == packetDisconnect:
		return errDisconnected
	case received.packetType == packetConnect && !s.isConnected:
		return s.handleConnect(ctx, received.credentials)
	case received.packetType == packetEvent && s.isConnected:
		return s.handleEvent(received)
	case received.packetType == packetPong && s.isConnected:
		s.schedulePing()
		return nil
	default:
		return fmt.Errorf("unexpected packet type %d with isConnected=%t", received.packetType, s.isConnected)
	}
}

func (s *session) handleConnect(ctx context.Context, presented credentials) error {
	userID, err := s.authenticateUser(ctx, presented.Token)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Kind == apperror.Unauthenticated {
		return errors.Join(err, s.writeFrame(encodeConnectErrorFrame(string(refusal.Code))))
	}
	if err != nil {
		return err
	}
	var deviceKey string
	if deviceID, err := uuid.Parse(presented.DeviceID); err == nil {
		deviceKey = s.identifier.DeriveDeviceKey(deviceID, presented.DeviceSecret)
	}
	s.hub.registry.setIdentity(s.client, userID, deviceKey)
	s.isConnected = true
	s.schedulePing()
	return s.writeFrame(encodeConnectFrame(uuid.NewString()))
}

// authenticateUser returns uuid.Nil for a reader without a token.
func (s *session) authenticateUser(ctx context.Context, accessToken string) (uuid.UUID, error) {
	if accessToken == "" {
		return uuid.Nil, nil
	}
	ctx, cancel := context.WithTimeout(ctx, authenticationTimeout)
	defer cancel()
	return s.identifier.AuthenticateUser(ctx, accessToken)
}

// handleEvent ignores unknown events, which a newer app may send.
func (s *session) handleEvent(event packet) error {
	if event.eventName == eventSubscribeBoard || event.eventName == eventUnsubscribeBoard {
		s.hub.registry.setBoardSubscription(s.client, event.eventName == eventSubscribeBoard)
	}
	if event.ackID == "" {
		return nil
	}
	return s.writeFrame(encodeAckFrame(event.ackID))
}

func (s *session) schedulePing() {
	s.responseTimer.Stop()
	s.pingTimer.Reset(s.hub.settings.PingInterval)
}

func (s *session) sendPing() error {
	s.responseTimer.Reset(s.hub.settings.PingTimeout)
	return s.writeFrame([]byte(framePing))
}

func (s *session) forwardFrame(frame []byte) error {
	if err := s.writeFrame(frame); err != nil {
		return err
	}
	if string(frame) == frameDisconnect {
		return errDisconnected
	}
	return nil
}

func (s *session) writeFrame(frame []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, frame)
}
