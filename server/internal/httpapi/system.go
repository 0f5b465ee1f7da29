package httpapi

import (
	"context"

	"belfry/server/internal/api"
	"belfry/server/internal/config"
)

func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *Handlers) HeadHealth(context.Context, api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

func (h *Handlers) GetMunicipality(ctx context.Context, _ api.GetMunicipalityRequestObject) (api.GetMunicipalityResponseObject, error) {
	municipality, localizer := h.Municipality, h.getLocalizer(ctx)
	return api.GetMunicipality200JSONResponse{
		Name:      municipality.Name,
		Language:  api.Language(municipality.Language),
		TimeZone:  municipality.TimeZone,
		Centre:    api.Location(municipality.Centre),
		PublicURL: h.Config.PublicURL,
		Villages: mapSlice(municipality.Villages, func(village config.Village) api.Village {
			return api.Village(village)
		}),
		Contact: api.Contact{
			Name:    municipality.Contact.Name,
			Address: municipality.Contact.Address,
			Phone:   municipality.Contact.Phone,
			Email:   municipality.Contact.Email,
			Website: nilIfZero(municipality.Contact.Website),
		},
		LegalPages: mapSlice(config.LegalPageIDs, func(id string) api.LegalPage {
			body, _ := municipality.FindLegalText(id, localizer.Language)
			return api.LegalPage{ID: api.LegalPageID(id), Title: localizer.Translate("legal."+id, nil), Body: body}
		}),
	}, nil
}
