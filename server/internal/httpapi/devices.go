package httpapi

import (
	"cmp"
	"context"
	"time"

	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
	"belfry/server/internal/push"
	"belfry/server/internal/ratelimit"
)

// deviceRegistrationLimit is per IP address, and leaves room for a village that shares one.
var deviceRegistrationLimit = ratelimit.Limit{Name: "device_registration", Count: 10_000, Period: 6 * time.Hour}

func (h *Handlers) PutDevice(ctx context.Context, request api.PutDeviceRequestObject) (api.PutDeviceResponseObject, error) {
	if err := h.Limiter.Check(ctx, deviceRegistrationLimit, getClientIP(ctx)); err != nil {
		return nil, err
	}
	body := request.Body
	if _, isKnown := h.Municipality.FindVillage(valueOrZero(body.VillageID)); body.VillageID != nil && !isKnown {
		return nil, apperror.InvalidField("villageId", "unknown_village", nil)
	}
	registration := push.Registration{
		PushToken: body.PushToken,
		Platform:  string(body.Platform),
		Topics:    mapSlice(body.Topics, func(topic api.PushTopic) string { return string(topic) }),
		VillageID: body.VillageID,
		Language:  cmp.Or(string(valueOrZero(body.Language)), h.getLocalizer(ctx).Language),
	}
	if user := findUser(ctx); user != nil {
		registration.UserID = &user.ID
	}
	credentials := push.Credentials{DeviceID: request.ID, Secret: request.Params.DeviceSecret}
	if err := h.Push.RegisterDevice(ctx, credentials, registration); err != nil {
		return nil, err
	}
	return api.PutDevice204Response{}, nil
}

func (h *Handlers) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Push.ListNotifications(ctx, push.Credentials{DeviceID: request.ID, Secret: request.Params.DeviceSecret})
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{Items: mapSlice(notifications, toNotification)}, nil
}

func (h *Handlers) AcknowledgeNotification(ctx context.Context, request api.AcknowledgeNotificationRequestObject) (api.AcknowledgeNotificationResponseObject, error) {
	credentials := push.Credentials{DeviceID: request.ID, Secret: request.Params.DeviceSecret}
	if err := h.Push.AcknowledgeNotification(ctx, credentials, request.NotificationID); err != nil {
		return nil, err
	}
	return api.AcknowledgeNotification204Response{}, nil
}

func toNotification(notification push.Notification) api.Notification {
	return api.Notification{
		ID:        notification.ID,
		Kind:      api.NotificationKind(notification.Kind),
		Title:     notification.Title,
		Body:      notification.Body,
		NewsID:    notification.NewsID,
		PostID:    notification.PostID,
		CreatedAt: notification.CreatedAt,
	}
}
