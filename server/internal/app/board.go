package app

import (
	"context"

	"belfry/server/internal/board"
	"belfry/server/internal/httpapi"
	"belfry/server/internal/responsecache"
)

func (a *App) wireBoard() {
	h := a.Handlers
	broadcaster := board.NewBroadcaster(a.DB, httpapi.BoardEvents{Handlers: h}, h.Logger)
	h.Board = board.NewService(a.DB, h.Now, h.PushSender, broadcaster)
	h.FeedCache = responsecache.NewWithValues(h.Now)
	h.Media.OnTranscoded(broadcaster.AnnounceTranscoding)
	h.PersonalData.Exporters = append(h.PersonalData.Exporters, httpapi.BoardExporter{Handlers: h})
	h.PersonalData.Deleters = append(h.PersonalData.Deleters, h.Board)
	a.workers = append(a.workers, func(ctx context.Context) error {
		broadcaster.Run(ctx)
		return nil
	})
}
