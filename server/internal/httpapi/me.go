package httpapi

import (
	"context"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
)

func (h *Handlers) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	return api.GetMe200JSONResponse(toUser(getUser(ctx))), nil
}

func (h *Handlers) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	user, err := h.Users.UpdateProfile(ctx, getUser(ctx).ID, account.ProfileUpdate{
		DisplayName:    request.Body.DisplayName,
		AcceptsRules:   request.Body.AcceptsRules,
		ReceivesDigest: request.Body.ReceivesDigest,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateMe200JSONResponse(toUser(user)), nil
}

func (h *Handlers) ExportMe(ctx context.Context, _ api.ExportMeRequestObject) (api.ExportMeResponseObject, error) {
	sections, err := h.PersonalData.Export(ctx, getUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.ExportMe200JSONResponse(sections), nil
}

func (h *Handlers) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	if err := h.PersonalData.Delete(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteMe204Response{}, nil
}

func toUser(user account.User) api.User {
	return api.User{
		ID:             user.ID,
		Email:          user.Email,
		DisplayName:    user.DisplayName,
		Role:           api.Role(user.Role),
		AcceptsRules:   user.AcceptsRules,
		ReceivesDigest: user.ReceivesDigest,
		Blocked:        user.Blocked,
		BlockReason:    user.BlockReason,
		CreatedAt:      user.CreatedAt,
	}
}
