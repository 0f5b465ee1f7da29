package httpapi

import (
	"context"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
)

func (h *Handlers) ListUsers(ctx context.Context, request api.ListUsersRequestObject) (api.ListUsersResponseObject, error) {
	filter := valueOrZero(request.Params.Filter)
	page, err := h.Users.List(ctx, account.UserQuery{
		Search:      valueOrZero(request.Params.Q),
		OnlyStaff:   filter == api.ListUsersParamsFilterStaff,
		OnlyBlocked: filter == api.ListUsersParamsFilterBlocked,
		Cursor:      request.Params.Cursor,
	})
	if err != nil {
		return nil, err
	}
	return api.ListUsers200JSONResponse{Items: mapSlice(page.Items, toUser), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) BlockUser(ctx context.Context, request api.BlockUserRequestObject) (api.BlockUserResponseObject, error) {
	user, err := h.Users.Block(ctx, getUser(ctx).ID, request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.BlockUser200JSONResponse(toUser(user)), nil
}

func (h *Handlers) UnblockUser(ctx context.Context, request api.UnblockUserRequestObject) (api.UnblockUserResponseObject, error) {
	user, err := h.Users.Unblock(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UnblockUser200JSONResponse(toUser(user)), nil
}

func (h *Handlers) SetUserRole(ctx context.Context, request api.SetUserRoleRequestObject) (api.SetUserRoleResponseObject, error) {
	user, err := h.Users.SetRole(ctx, getUser(ctx).ID, request.ID, account.Role(request.Body.Role))
	if err != nil {
		return nil, err
	}
	return api.SetUserRole200JSONResponse(toUser(user)), nil
}
