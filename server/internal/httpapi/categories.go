package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/directory"
	"belfry/server/internal/i18n"
)

func (h *Handlers) ListCategories(ctx context.Context, _ api.ListCategoriesRequestObject) (api.ListCategoriesResponseObject, error) {
	list, err := h.buildCategoryList(ctx)
	return api.ListCategories200JSONResponse(list), err
}

func (h *Handlers) CreateCategory(ctx context.Context, request api.CreateCategoryRequestObject) (api.CreateCategoryResponseObject, error) {
	category, err := h.Directory.CreateCategory(ctx, getIdempotencyKey(ctx), fromAPICategory(request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateCategory201JSONResponse(toAPICategory(category, h.getLocalizer(ctx))), nil
}

func (h *Handlers) UpdateCategory(ctx context.Context, request api.UpdateCategoryRequestObject) (api.UpdateCategoryResponseObject, error) {
	category, err := h.Directory.UpdateCategory(ctx, request.ID, fromAPICategory(request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateCategory200JSONResponse(toAPICategory(category, h.getLocalizer(ctx))), nil
}

func (h *Handlers) DeleteCategory(ctx context.Context, request api.DeleteCategoryRequestObject) (api.DeleteCategoryResponseObject, error) {
	return api.DeleteCategory204Response{}, h.Directory.DeleteCategory(ctx, getUser(ctx).ID, request.ID, request.Params.MoveTo)
}

func (h *Handlers) SetCategoryOrder(ctx context.Context, request api.SetCategoryOrderRequestObject) (api.SetCategoryOrderResponseObject, error) {
	if err := h.Directory.SetCategoryOrder(ctx, request.Body.CategoryIds); err != nil {
		return nil, err
	}
	list, err := h.buildCategoryList(ctx)
	return api.SetCategoryOrder200JSONResponse(list), err
}

func (h *Handlers) buildCategoryList(ctx context.Context) (api.CategoryList, error) {
	categories, err := h.Directory.ListCategories(ctx)
	localizer := h.getLocalizer(ctx)
	items := mapSlice(categories, func(category directory.Category) api.Category { return toAPICategory(category, localizer) })
	return api.CategoryList{Items: items}, err
}

func fromAPICategory(input *api.CategoryInput) directory.CategoryInput {
	return directory.CategoryInput{Title: input.Title, Icon: string(input.Icon), Color: string(valueOrZero(input.Color))}
}

func toAPICategory(category directory.Category, localizer i18n.Localizer) api.Category {
	return api.Category{
		ID:    category.ID,
		Key:   category.Key,
		Title: category.GetTitle(localizer),
		Icon:  api.CategoryIcon(category.Icon),
		Color: api.CategoryColor(category.Color),
		Order: category.Position,
	}
}
