package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
)

const (
	addressLocalKey = "realtime.address"
	// socketBufferBytes fits most frames. Each socket holds one read and one write buffer.
	socketBufferBytes = 1024
)

// Identifier tells the hub who is behind a socket.
type Identifier struct {
	// GetClientAddress returns the IP address that the per-address limit counts.
	GetClientAddress func(*fiber.Ctx) string
	// AuthenticateUser resolves an access token. An error of kind apperror.Unauthenticated refuses
	// the connect packet with its code; any other closes the socket, so that the client retries.
	AuthenticateUser func(ctx context.Context, accessToken string) (uuid.UUID, error)
	// DeriveDeviceKey maps device credentials to a key of EmitToDevices. Wrong credentials derive
	// a key that nothing is sent to, so a socket may connect before its device is registered.
	DeriveDeviceKey func(deviceID uuid.UUID, secret string) string
}

// NewHandler returns the handler of GET /socket.io/.
func (h *Hub) NewHandler(identifier Identifier) fiber.Handler {
	upgrade := websocket.New(func(connection *websocket.Conn) {
		if err := h.serveSocket(connection, identifier); err != nil {
			h.logger.Debug("socket closed", "error", err)
		}
	}, websocket.Config{ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes})

	return func(c *fiber.Ctx) error {
		if !websocket.IsWebSocketUpgrade(c) || c.Query("EIO") != "4" || c.Query("transport") != "websocket" {
			return fiber.ErrBadRequest
		}
		c.Locals(addressLocalKey, identifier.GetClientAddress(c))
		return upgrade(c)
	}
}

func (h *Hub) serveSocket(connection *websocket.Conn, identifier Identifier) error {
	ctx, drop := context.WithCancel(h.lifetime)
	defer drop()

	address, _ := connection.Locals(addressLocalKey).(string)
	registered, err := h.registry.addClient(address, drop)
	if err != nil {
		closeFrame := websocket.FormatCloseMessage(websocket.CloseTryAgainLater, err.Error())
		return errors.Join(err, connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(writeTimeout)))
	}
	defer h.registry.removeClient(registered)

	current := session{hub: h, identifier: identifier, connection: connection, client: registered}
	return current.run(ctx)
}
