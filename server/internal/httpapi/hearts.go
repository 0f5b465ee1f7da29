package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

func (h *Handlers) AddHeart(ctx context.Context, request api.AddHeartRequestObject) (api.AddHeartResponseObject, error) {
	post, err := h.Board.AddHeart(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.AddHeart200JSONResponse(toHeartState(post)), nil
}

func (h *Handlers) RemoveHeart(ctx context.Context, request api.RemoveHeartRequestObject) (api.RemoveHeartResponseObject, error) {
	post, err := h.Board.RemoveHeart(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RemoveHeart200JSONResponse(toHeartState(post)), nil
}

func toHeartState(post board.Post) api.HeartState {
	return api.HeartState{PostID: post.ID, Hearted: post.Hearted, HeartCount: post.HeartCount}
}
