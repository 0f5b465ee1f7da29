package app

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/realtime"
)

func (a *App) wireRealtime() {
	h := a.Handlers
	h.Hub = realtime.NewHub(a.redis, realtime.NewSettings(h.Config.RedisNamespace+":realtime"), h.Logger)
	h.PersonalData.Deleters = append(h.PersonalData.Deleters, socketDeleter{hub: h.Hub})
	a.workers = append(a.workers, func(ctx context.Context) error {
		h.Hub.Run(ctx)
		return nil
	})
}

// socketDeleter ends the sockets of a deleted account.
type socketDeleter struct {
	hub *realtime.Hub
}

func (d socketDeleter) DeleteUserData(_ *gorm.DB, userID uuid.UUID) (afterCommit func(), err error) {
	return func() { d.hub.DisconnectUser(userID) }, nil
}
