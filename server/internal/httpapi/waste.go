package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/waste"
)

func (h *Handlers) ListWasteCollections(ctx context.Context, request api.ListWasteCollectionsRequestObject) (api.ListWasteCollectionsResponseObject, error) {
	collections, err := h.Waste.ListUpcoming(ctx, request.Params.VillageID)
	return api.ListWasteCollections200JSONResponse{Items: mapSlice(collections, toAPIWasteCollection)}, err
}

func (h *Handlers) CreateWasteCollection(ctx context.Context, request api.CreateWasteCollectionRequestObject) (api.CreateWasteCollectionResponseObject, error) {
	collection, err := h.Waste.Create(ctx, getIdempotencyKey(ctx), fromAPIWasteCollection(request.Body))
	return api.CreateWasteCollection201JSONResponse(toAPIWasteCollection(collection)), err
}

func (h *Handlers) UpdateWasteCollection(ctx context.Context, request api.UpdateWasteCollectionRequestObject) (api.UpdateWasteCollectionResponseObject, error) {
	collection, err := h.Waste.Update(ctx, request.ID, fromAPIWasteCollection(request.Body))
	return api.UpdateWasteCollection200JSONResponse(toAPIWasteCollection(collection)), err
}

func (h *Handlers) DeleteWasteCollection(ctx context.Context, request api.DeleteWasteCollectionRequestObject) (api.DeleteWasteCollectionResponseObject, error) {
	return api.DeleteWasteCollection204Response{}, h.Waste.Delete(ctx, request.ID)
}

func fromAPIWasteCollection(input *api.WasteCollectionInput) waste.Key {
	return waste.Key{VillageID: input.VillageID, Date: input.Date.Time, Type: waste.Type(input.Type)}
}

func toAPIWasteCollection(collection waste.Collection) api.WasteCollection {
	return api.WasteCollection{
		ID:        collection.ID,
		VillageID: collection.VillageID,
		Date:      toAPIDate(collection.Date),
		Type:      api.WasteType(collection.Type),
	}
}
