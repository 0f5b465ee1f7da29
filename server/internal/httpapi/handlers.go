// Package httpapi serves the contract in openapi.yaml, and mounts the routes outside it.
package httpapi

import (
	"log/slog"

	"belfry/server/internal/account"
	"belfry/server/internal/audit"
	"belfry/server/internal/board"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/directory"
	"belfry/server/internal/directoryimport"
	"belfry/server/internal/i18n"
	"belfry/server/internal/media"
	"belfry/server/internal/news"
	"belfry/server/internal/push"
	"belfry/server/internal/ratelimit"
	"belfry/server/internal/realtime"
	"belfry/server/internal/responsecache"
	"belfry/server/internal/waste"
)

// Handlers implements api.StrictServerInterface, with a file for each resource. A method runs only
// after the request has passed the contract's checks of token, role and content. It returns an
// apperror.Error to refuse the request.
type Handlers struct {
	Config       config.Config
	Municipality *config.Municipality
	Catalog      *i18n.Catalog
	Limiter      *ratelimit.Limiter
	Logger       *slog.Logger
	Now          clock.Clock

	Sessions     *account.Sessions
	SignIn       *account.SignIn
	Users        *account.Users
	PersonalData *account.PersonalData
	AuditLog     *audit.Log

	Hub        *realtime.Hub
	Push       *push.Service
	PushSender *push.Sender

	Media     *media.Service
	News      *news.Service
	NewsCache *responsecache.Cache
	Board     *board.Service
	FeedCache *responsecache.Cache

	Directory       *directory.Service
	DirectoryCache  *responsecache.Cache
	DirectoryImport *directoryimport.Service
	Waste           *waste.Service
}
