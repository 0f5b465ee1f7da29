// Package api holds the types and handler interfaces generated from openapi.yaml, and the parsed
// contract for validation.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"fmt"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"belfry/server"
)

// The range of years that a date may have. Beyond it, a change of time zone can yield a year that
// JSON cannot encode.
const (
	minYear = 1900
	maxYear = 2999
)

var loadContract = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid",
		openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	openapi3.DefineStringFormatValidator("date", newTimeValidator(time.DateOnly))
	openapi3.DefineStringFormatValidator("date-time", newTimeValidator(time.RFC3339))

	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return contract
})

// GetContract returns the parsed contract, which callers must not modify.
func GetContract() *openapi3.T {
	return loadContract()
}

// GetSchema returns the component schema of that name, which must exist.
func GetSchema(name string) *openapi3.Schema {
	return GetContract().Components.Schemas[name].Value
}

// GetMediaLimits returns the upload limits that the contract states.
func GetMediaLimits() MediaLimits {
	properties := GetSchema("MediaLimits").Properties
	getMaximum := func(name string) int { return int(*properties[name].Value.Max) }
	return MediaLimits{
		AttachmentBytes: getMaximum("attachmentBytes"),
		ImageBytes:      getMaximum("imageBytes"),
		ImageEdgePixels: getMaximum("imageEdgePixels"),
		ImportBytes:     getMaximum("importBytes"),
		VideoBytes:      getMaximum("videoBytes"),
		VideoSeconds:    getMaximum("videoSeconds"),
	}
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			return err
		}
		if parsed.Year() < minYear || parsed.Year() > maxYear {
			return fmt.Errorf("year %d is outside %d..%d", parsed.Year(), minYear, maxYear)
		}
		return nil
	})
}
