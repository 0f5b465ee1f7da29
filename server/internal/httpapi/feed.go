package httpapi

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/board"
)

// ListPosts shares one cached page between all readers, and adds a signed-in reader's hearts to a
// copy. Only a reader who has muted one of its authors needs a page of their own.
func (h *Handlers) ListPosts(ctx context.Context, request api.ListPostsRequestObject) (api.ListPostsResponseObject, error) {
	publicResponse, err := getCachedResponse(ctx, h.FeedCache, h.Board, func(ctx context.Context) (any, error) {
		return h.loadFeedPage(ctx, nil, request.Params)
	})
	viewer := findUser(ctx)
	if err != nil || viewer == nil {
		return publicResponse, err
	}

	page := publicResponse.Value.(api.PostPage)
	state, err := h.Board.GetViewerState(ctx, *viewer, mapSlice(page.Items, func(post api.Post) uuid.UUID { return post.ID }))
	if err != nil {
		return nil, err
	}
	if state.MutesAnAuthor {
		page, err = h.loadFeedPage(ctx, viewer, request.Params)
		return api.ListPosts200JSONResponse(page), err
	}
	if len(state.HeartedPostIDs) == 0 {
		return publicResponse, nil
	}
	page.Items = mapSlice(page.Items, func(post api.Post) api.Post {
		post.Hearted = slices.Contains(state.HeartedPostIDs, post.ID)
		return post
	})
	return api.ListPosts200JSONResponse(page), nil
}

func (h *Handlers) loadFeedPage(ctx context.Context, viewer *account.User, params api.ListPostsParams) (api.PostPage, error) {
	page, err := h.Board.ListPosts(ctx, viewer, board.Filter{
		Category: board.Category(valueOrZero(params.Category)),
		Status:   board.Status(valueOrZero(params.Status)),
		Order:    board.Order(valueOrZero(params.Order)),
		Search:   valueOrZero(params.Q),
	}, params.Cursor)
	return h.toPostPage(page), err
}
