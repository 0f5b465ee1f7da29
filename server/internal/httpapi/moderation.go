package httpapi

import (
	"context"
	"time"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
	"belfry/server/internal/ratelimit"
)

// flagLimit is per user.
var flagLimit = ratelimit.Limit{Name: "flag", Count: 30, Period: time.Hour}

func (h *Handlers) FlagPost(ctx context.Context, request api.FlagPostRequestObject) (api.FlagPostResponseObject, error) {
	user := getUser(ctx)
	if err := h.Limiter.Check(ctx, flagLimit, user.ID.String()); err != nil {
		return nil, err
	}
	if err := h.Board.FlagPost(ctx, user, request.ID, string(request.Body.Reason), valueOrZero(request.Body.Note)); err != nil {
		return nil, err
	}
	return api.FlagPost204Response{}, nil
}

func (h *Handlers) SetPostVisibility(ctx context.Context, request api.SetPostVisibilityRequestObject) (api.SetPostVisibilityResponseObject, error) {
	post, err := h.Board.SetVisibility(ctx, getUser(ctx), request.ID, board.Visibility(request.Body.Visibility), valueOrZero(request.Body.Reason))
	if err != nil {
		return nil, err
	}
	return api.SetPostVisibility200JSONResponse(h.toPost(post)), nil
}

func (h *Handlers) ListFlaggedPosts(ctx context.Context, request api.ListFlaggedPostsRequestObject) (api.ListFlaggedPostsResponseObject, error) {
	listQueue := h.Board.ListPendingPosts
	if valueOrZero(request.Params.Queue) == api.ListFlaggedPostsParamsQueueHidden {
		listQueue = h.Board.ListHiddenPosts
	}
	page, err := listQueue(ctx, getUser(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	items := mapSlice(page.Items, func(flagged board.FlaggedPost) api.FlaggedPost {
		return api.FlaggedPost{Post: h.toPost(flagged.Post), Flags: mapSlice(flagged.Flags, toFlag)}
	})
	return api.ListFlaggedPosts200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

func toFlag(flag board.Flag) api.Flag {
	return api.Flag{Reason: api.FlagReason(flag.Reason), Note: flag.Note, CreatedAt: flag.CreatedAt}
}
