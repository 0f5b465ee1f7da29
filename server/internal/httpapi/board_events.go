package httpapi

import (
	"github.com/google/uuid"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

// BoardEvents implements board.EventPublisher with the payloads of the contract.
type BoardEvents struct {
	Handlers *Handlers
}

// PublishPostCreated emits post:new.
func (e BoardEvents) PublishPostCreated(post board.Post, mutingUserIDs []uuid.UUID) {
	e.Handlers.Hub.EmitToBoard("post:new", e.Handlers.toPost(post), mutingUserIDs)
}

// PublishPostUpdated emits post:update.
func (e BoardEvents) PublishPostUpdated(post board.Post, mutingUserIDs []uuid.UUID) {
	e.Handlers.Hub.EmitToBoard("post:update", e.Handlers.toPost(post), mutingUserIDs)
}

// PublishReportStatus emits report:status.
func (e BoardEvents) PublishReportStatus(report board.Post, mutingUserIDs []uuid.UUID) {
	e.Handlers.Hub.EmitToBoard("report:status", api.ReportStatusEvent{PostID: report.ID, Report: toReport(report)}, mutingUserIDs)
}

// PublishPostDeleted emits post:delete.
func (e BoardEvents) PublishPostDeleted(postID uuid.UUID) {
	e.Handlers.Hub.EmitToBoard("post:delete", api.PostDeletedEvent{PostID: postID}, nil)
}

// PublishHeartCount emits heart:count.
func (e BoardEvents) PublishHeartCount(postID uuid.UUID, count int) {
	e.Handlers.Hub.EmitToBoard("heart:count", api.HeartCountEvent{PostID: postID, Count: count}, nil)
}
