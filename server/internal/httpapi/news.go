package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/media"
	"belfry/server/internal/news"
	"belfry/server/internal/paging"
)

func (h *Handlers) ListNews(ctx context.Context, request api.ListNewsRequestObject) (api.ListNewsResponseObject, error) {
	return h.getCachedNews(ctx, func(ctx context.Context) (any, error) {
		filter := news.Filter{
			Search:    valueOrZero(request.Params.Q),
			VillageID: valueOrZero(request.Params.VillageID),
			IDs:       valueOrZero(request.Params.Ids),
		}
		page, err := h.News.List(ctx, filter, request.Params.Cursor)
		return h.toNewsPage(page), err
	})
}

func (h *Handlers) GetNews(ctx context.Context, request api.GetNewsRequestObject) (api.GetNewsResponseObject, error) {
	return h.getCachedNews(ctx, func(ctx context.Context) (any, error) {
		item, err := h.News.GetPublished(ctx, request.ID)
		return h.toNewsItem(item), err
	})
}

func (h *Handlers) GetNewsManifest(ctx context.Context, request api.GetNewsManifestRequestObject) (api.GetNewsManifestResponseObject, error) {
	return h.getCachedNews(ctx, func(ctx context.Context) (any, error) {
		entries, err := h.News.GetManifest(ctx, valueOrZero(request.Params.Ids))
		items := mapSlice(entries, func(entry news.ManifestEntry) api.NewsVersion { return api.NewsVersion(entry) })
		return api.NewsManifest{Items: items}, err
	})
}

func (h *Handlers) toNewsPage(page paging.Page[news.Item]) api.NewsPage {
	return api.NewsPage{Items: mapSlice(page.Items, h.toNewsItem), NextCursor: page.NextCursor}
}

func (h *Handlers) toNewsItem(item news.Item) api.NewsItem {
	images := mapSlice(item.GetFiles(media.TypeImage), h.toNewsImage)
	return api.NewsItem{
		ID:        item.ID,
		Version:   item.Version,
		Title:     item.Title,
		Teaser:    news.BuildTeaser(item.Body),
		Body:      item.Body,
		Images:    images,
		ImageUrls: mapSlice(images, func(image api.NewsImage) string { return image.URL }),
		Attachments: mapSlice(item.GetFiles(media.TypeDocument), func(file news.File) api.Attachment {
			return h.toAttachment(file.Media, file.Label)
		}),
		VillageIds:       item.VillageIDs,
		Pinned:           item.IsPinned(h.Now()),
		PinnedUntil:      item.PinnedUntil,
		UrgentUntil:      item.UrgentUntil,
		Status:           api.NewsStatus(item.Status),
		PublishAt:        item.PublishAt,
		FirstPublishedAt: item.FirstPublishedAt,
		SendPush:         item.SendPush,
		PushSent:         item.PushSent,
		AuthorID:         item.AuthorID,
		UpdatedAt:        item.UpdatedAt,
	}
}

func (h *Handlers) toNewsImage(file news.File) api.NewsImage {
	urls := h.Media.BuildURLs(file.Media)
	return api.NewsImage{
		ID:             file.MediaID,
		URL:            urls.Full,
		ThumbURL:       urls.Thumb,
		SquareThumbURL: urls.SquareThumb,
		Width:          file.Media.Width,
		Height:         file.Media.Height,
		Description:    file.Label,
	}
}
