package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/apperror"
)

// maxJSONBytes holds the longest news item even if every character is escaped.
const maxJSONBytes = 256 << 10

// newContentCheck validates the parameters and the JSON body of a request against operation.
func newContentCheck(operation *openapi3.Operation) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if err := checkParameters(c, operation.Parameters); err != nil {
			return err
		}
		if operation.RequestBody != nil {
			if err := checkBody(c, operation.RequestBody.Value); err != nil {
				return err
			}
		}
		return c.Next()
	}
}

// checkParameters also rewrites the query to the validated one, which has the contract's defaults
// and treats an empty value as absent.
func checkParameters(c *fiber.Ctx, parameters openapi3.Parameters) error {
	if len(parameters) == 0 {
		return nil
	}
	query := url.Values{}
	input := &openapi3filter.RequestValidationInput{
		Request:     &http.Request{Header: http.Header{}, URL: &url.URL{}},
		PathParams:  map[string]string{},
		QueryParams: query,
		Options:     &openapi3filter.Options{SkipSettingDefaults: true},
	}
	for _, reference := range parameters {
		parameter := reference.Value
		value := getParameterValue(c, parameter)
		if value == "" && !parameter.Required {
			continue
		}
		if value == "" {
			return apperror.InvalidField(parameter.Name, "required", nil)
		}
		if !isStorableText(value) {
			return apperror.InvalidField(parameter.Name, "invalid_characters", nil)
		}
		switch parameter.In {
		case openapi3.ParameterInPath:
			input.PathParams[parameter.Name] = value
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, value)
		case openapi3.ParameterInHeader:
			input.Request.Header.Set(parameter.Name, value)
		}
		if err := openapi3filter.ValidateParameter(c.UserContext(), input, parameter); err != nil {
			return describeParameterError(parameter.Name, err)
		}
	}
	c.Request().URI().SetQueryString(query.Encode())
	return nil
}

func getParameterValue(c *fiber.Ctx, parameter *openapi3.Parameter) string {
	switch parameter.In {
	case openapi3.ParameterInPath:
		return c.Params(parameter.Name)
	case openapi3.ParameterInHeader:
		return c.Get(parameter.Name)
	default:
		return c.Query(parameter.Name, formatDefault(parameter.Schema.Value))
	}
}

func formatDefault(schema *openapi3.Schema) string {
	if schema.Default == nil {
		return ""
	}
	return fmt.Sprint(schema.Default)
}

func checkBody(c *fiber.Ctx, body *openapi3.RequestBody) error {
	// Fiber would inflate a compressed body without any limit.
	if len(c.Request().Header.ContentEncoding()) > 0 {
		return apperror.ErrValidation
	}
	mediaType := body.Content[fiber.MIMEApplicationJSON]
	if mediaType == nil {
		return nil
	}
	content, err := readBody(c)
	if err != nil {
		return err
	}
	if len(content) == 0 && !body.Required {
		content = []byte("{}")
	} else if !c.Is("json") {
		return apperror.ErrValidation
	}
	validated, err := validateJSON(content, mediaType.Schema.Value)
	if err != nil {
		return err
	}
	c.Request().Header.SetContentType(fiber.MIMEApplicationJSON)
	c.Request().SetBodyRaw(validated)
	return nil
}

// readBody enforces the size limit, which Fiber's BodyLimit does not do for streamed bodies.
func readBody(c *fiber.Ctx) ([]byte, error) {
	// Closing a connection that has unread data resets it, and the client may then miss the 413.
	// A body that is only somewhat too large is therefore read to its end.
	body, fits := openBody(c, 2*maxJSONBytes)
	if !fits {
		return nil, apperror.ErrTooLarge
	}
	content, err := io.ReadAll(body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || len(content) > maxJSONBytes {
		return nil, apperror.ErrTooLarge
	}
	if err != nil {
		return nil, apperror.ErrValidation.WithCause(err)
	}
	return content, nil
}

// openBody returns the request's stream, which fails with an http.MaxBytesError after maxBytes.
// fits is false if the declared length already exceeds maxBytes.
func openBody(c *fiber.Ctx, maxBytes int) (body io.Reader, fits bool) {
	if c.Request().Header.ContentLength() > maxBytes {
		return nil, false
	}
	stream := c.Context().RequestBodyStream()
	if stream == nil {
		return http.NoBody, true
	}
	return http.MaxBytesReader(nil, io.NopCloser(stream), int64(maxBytes)), true
}
