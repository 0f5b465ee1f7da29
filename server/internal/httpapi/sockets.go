package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"belfry/server/internal/push"
	"belfry/server/internal/realtime"
)

func (h *Handlers) newSocketHandler() fiber.Handler {
	return h.Hub.NewHandler(realtime.Identifier{
		GetClientAddress: func(c *fiber.Ctx) string { return getClientIP(c.UserContext()) },
		AuthenticateUser: func(ctx context.Context, accessToken string) (uuid.UUID, error) {
			identity, err := h.Sessions.Authenticate(ctx, accessToken)
			return identity.User.ID, err
		},
		DeriveDeviceKey: push.HashSecret,
	})
}

// EmitNotification implements push.Emitter.
func (h *Handlers) EmitNotification(notification push.Notification, secretHashes []string) {
	h.Hub.EmitToDevices("notification:new", toNotification(notification), secretHashes)
}
