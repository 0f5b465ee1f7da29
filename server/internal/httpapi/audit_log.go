package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/audit"
)

func (h *Handlers) ListAuditLog(ctx context.Context, request api.ListAuditLogRequestObject) (api.ListAuditLogResponseObject, error) {
	page, err := h.AuditLog.List(ctx, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	localizer := h.getLocalizer(ctx)
	items := mapSlice(page.Items, func(entry audit.LoggedEntry) api.AuditEntry {
		if entry.IsErased {
			entry.Subject = localizer.Translate("account.deleted", nil)
		}
		return api.AuditEntry{
			ID:        entry.PublicID,
			Action:    api.AuditAction(entry.Action),
			ActorName: entry.ActorName,
			Subject:   entry.Subject,
			Detail:    nilIfZero(entry.Detail),
			At:        entry.CreatedAt,
		}
	})
	return api.ListAuditLog200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}
