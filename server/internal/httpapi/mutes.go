package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

func (h *Handlers) ListMutedUsers(ctx context.Context, _ api.ListMutedUsersRequestObject) (api.ListMutedUsersResponseObject, error) {
	mutedUsers, err := h.Board.ListMutedUsers(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListMutedUsers200JSONResponse{Items: mapSlice(mutedUsers, toMutedUser)}, nil
}

func (h *Handlers) MuteUser(ctx context.Context, request api.MuteUserRequestObject) (api.MuteUserResponseObject, error) {
	if err := h.Board.MuteUser(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.MuteUser204Response{}, nil
}

func (h *Handlers) UnmuteUser(ctx context.Context, request api.UnmuteUserRequestObject) (api.UnmuteUserResponseObject, error) {
	if err := h.Board.UnmuteUser(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.UnmuteUser204Response{}, nil
}

func toMutedUser(user board.MutedUser) api.MutedUser {
	return api.MutedUser{ID: user.ID, DisplayName: user.DisplayName}
}
