package httpapi

import (
	"context"
	"time"

	"belfry/server/internal/api"
	"belfry/server/internal/board"
	"belfry/server/internal/ratelimit"
)

// These limits are per user.
var (
	postLimit     = ratelimit.Limit{Name: "post", Count: 60, Period: time.Hour}
	postEditLimit = ratelimit.Limit{Name: "post_edit", Count: 120, Period: time.Hour}
)

func (h *Handlers) ListMyPosts(ctx context.Context, request api.ListMyPostsRequestObject) (api.ListMyPostsResponseObject, error) {
	page, totalCount, err := h.Board.ListOwnPosts(ctx, getUser(ctx), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListMyPosts200JSONResponse{Items: mapSlice(page.Items, h.toPost), NextCursor: page.NextCursor, TotalCount: totalCount}, nil
}

func (h *Handlers) GetBoardActivity(ctx context.Context, _ api.GetBoardActivityRequestObject) (api.GetBoardActivityResponseObject, error) {
	activity, err := h.Board.ListActivity(ctx)
	if err != nil {
		return nil, err
	}
	items := mapSlice(activity, func(entry board.CategoryActivity) api.CategoryActivity {
		return api.CategoryActivity{Category: api.PostCategory(entry.Category), LatestPostAt: entry.LatestPostAt}
	})
	return api.GetBoardActivity200JSONResponse{Items: items}, nil
}

func (h *Handlers) GetPost(ctx context.Context, request api.GetPostRequestObject) (api.GetPostResponseObject, error) {
	post, err := h.Board.GetPost(ctx, findUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPost200JSONResponse(h.toPost(post)), nil
}

func (h *Handlers) CreatePost(ctx context.Context, request api.CreatePostRequestObject) (api.CreatePostResponseObject, error) {
	author := getUser(ctx)
	if err := h.Limiter.Check(ctx, postLimit, author.ID.String()); err != nil {
		return nil, err
	}
	draft := board.Draft{Category: board.Category(request.Body.Category), Text: request.Body.Text, MediaID: request.Body.MediaID}
	if location := request.Body.Location; location != nil {
		draft.Location = &board.Location{Latitude: location.Lat, Longitude: location.Lng}
	}
	post, err := h.Board.CreatePost(ctx, author, draft, getIdempotencyKey(ctx))
	if err != nil {
		return nil, err
	}
	return api.CreatePost201JSONResponse(h.toPost(post)), nil
}

func (h *Handlers) UpdatePost(ctx context.Context, request api.UpdatePostRequestObject) (api.UpdatePostResponseObject, error) {
	author := getUser(ctx)
	if err := h.Limiter.Check(ctx, postEditLimit, author.ID.String()); err != nil {
		return nil, err
	}
	post, err := h.Board.EditPost(ctx, author, request.ID, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.UpdatePost200JSONResponse(h.toPost(post)), nil
}

func (h *Handlers) DeletePost(ctx context.Context, request api.DeletePostRequestObject) (api.DeletePostResponseObject, error) {
	if err := h.Board.DeletePost(ctx, getUser(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePost204Response{}, nil
}
