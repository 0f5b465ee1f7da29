package media

import "belfry/server/internal/api"

const (
	megabyte      = 1 << 20
	megapixel     = 1_000_000
	maxPixelCount = 60 * megapixel
)

// limits come from the contract, where the app reads them too.
var limits = api.GetMediaLimits()
