package httpapi

import (
	"context"
	"time"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/ratelimit"
)

// These limits are per IP address, and leave room for a village that shares one.
var (
	codeRequestLimit  = ratelimit.Limit{Name: "code_request", Count: 300, Period: time.Hour}
	verificationLimit = ratelimit.Limit{Name: "code_verification", Count: 1000, Period: time.Hour}
)

func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := h.Limiter.Check(ctx, codeRequestLimit, getClientIP(ctx)); err != nil {
		return nil, err
	}
	if err := h.SignIn.RequestCode(ctx, request.Body.Email, h.getLocalizer(ctx).Language); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

func (h *Handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	if err := h.Limiter.Check(ctx, verificationLimit, getClientIP(ctx)); err != nil {
		return nil, err
	}
	grant, err := h.SignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(toSession(grant)), nil
}

func (h *Handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	grant, err := h.Sessions.Refresh(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(toSession(grant)), nil
}

func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	// Detaching comes first, because a retry is no longer authenticated once the session is revoked.
	if deviceID := valueOrZero(request.Body).DeviceID; deviceID != nil {
		if err := h.Push.DetachDevice(ctx, *deviceID, getUser(ctx).ID); err != nil {
			return nil, err
		}
	}
	if err := h.Sessions.Revoke(ctx, getRequestState(ctx).identity.SessionID); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

func toSession(grant account.Grant) api.Session {
	return api.Session{AccessToken: grant.AccessToken, RefreshToken: grant.RefreshToken, User: toUser(grant.User)}
}
