package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/news"
)

func (h *Handlers) CreateNews(ctx context.Context, request api.CreateNewsRequestObject) (api.CreateNewsResponseObject, error) {
	item, err := h.News.Create(ctx, getIdempotencyKey(ctx), toNewsInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateNews201JSONResponse(h.toNewsItem(item)), nil
}

func (h *Handlers) UpdateNews(ctx context.Context, request api.UpdateNewsRequestObject) (api.UpdateNewsResponseObject, error) {
	body := request.Body
	item, err := h.News.Update(ctx, getIdempotencyKey(ctx), request.ID, body.Version, toNewsInput(api.NewsInput{
		Title:       body.Title,
		Body:        body.Body,
		Status:      body.Status,
		PublishAt:   body.PublishAt,
		Images:      body.Images,
		Attachments: body.Attachments,
		VillageIds:  body.VillageIds,
		Pinned:      body.Pinned,
		PinnedUntil: body.PinnedUntil,
		UrgentUntil: body.UrgentUntil,
		SendPush:    body.SendPush,
	}))
	if err != nil {
		return nil, err
	}
	return api.UpdateNews200JSONResponse(h.toNewsItem(item)), nil
}

func (h *Handlers) DeleteNews(ctx context.Context, request api.DeleteNewsRequestObject) (api.DeleteNewsResponseObject, error) {
	if err := h.News.Delete(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteNews204Response{}, nil
}

func (h *Handlers) ListManagedNews(ctx context.Context, request api.ListManagedNewsRequestObject) (api.ListManagedNewsResponseObject, error) {
	status := news.Status(request.Params.Status)
	loadPage := func(ctx context.Context) (api.NewsPage, error) {
		page, err := h.News.ListByStatus(ctx, status, request.Params.Cursor)
		return h.toNewsPage(page), err
	}
	// The files of unpublished items have signed URLs, which would expire in the cache.
	if status != news.StatusPublished {
		page, err := loadPage(ctx)
		return api.ListManagedNews200JSONResponse(page), err
	}
	return h.getCachedNews(ctx, func(ctx context.Context) (any, error) { return loadPage(ctx) })
}

func (h *Handlers) GetManagedNews(ctx context.Context, request api.GetManagedNewsRequestObject) (api.GetManagedNewsResponseObject, error) {
	item, err := h.News.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetManagedNews200JSONResponse(h.toNewsItem(item)), nil
}

func (h *Handlers) GetNewsDelivery(ctx context.Context, request api.GetNewsDeliveryRequestObject) (api.GetNewsDeliveryResponseObject, error) {
	if _, err := h.News.Get(ctx, request.ID); err != nil {
		return nil, err
	}
	delivery, err := h.PushSender.GetNewsDelivery(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetNewsDelivery200JSONResponse{DeviceCount: delivery.DeviceCount, DeliveredCount: delivery.DeliveredCount}, nil
}

func (h *Handlers) GetPushAudience(ctx context.Context, request api.GetPushAudienceRequestObject) (api.GetPushAudienceResponseObject, error) {
	deviceCount, err := h.PushSender.CountNewsAudience(ctx, valueOrZero(request.Params.VillageIds))
	if err != nil {
		return nil, err
	}
	return api.GetPushAudience200JSONResponse{DeviceCount: deviceCount}, nil
}

func toNewsInput(body api.NewsInput) news.Input {
	return news.Input{
		Title:     body.Title,
		Body:      body.Body,
		Status:    news.Status(body.Status),
		PublishAt: body.PublishAt,
		Images: mapSlice(valueOrZero(body.Images), func(image api.NewsImageInput) news.FileInput {
			return news.FileInput{MediaID: image.ID, Label: image.Description}
		}),
		Attachments: mapSlice(valueOrZero(body.Attachments), func(attachment api.AttachmentInput) news.FileInput {
			return news.FileInput{MediaID: attachment.ID, Label: attachment.Name}
		}),
		VillageIDs:  valueOrZero(body.VillageIds),
		Pinned:      valueOrZero(body.Pinned),
		PinnedUntil: body.PinnedUntil,
		UrgentUntil: body.UrgentUntil,
		SendPush:    valueOrZero(body.SendPush),
	}
}
