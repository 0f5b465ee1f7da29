package testutil

import (
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
)

var getContractRouter = sync.OnceValues(func() (routers.Router, error) { return gorillamux.NewRouter(api.GetContract()) })

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "status %d: %s", response.Status, response.Body)
	return decodeBody[T](response)
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with that status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	actual := decodeBody[api.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, actual.Code, "body: %s", r.Body)
	require.NotEqual(r.t, "error."+expectedCode, actual.Message, "the code has no message")
	return actual
}

// RequireFieldError fails the test unless the response is a 422 about field, and returns the
// field's message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	actual := decodeBody[api.Error](r.RequireStatus(http.StatusUnprocessableEntity))
	require.NotNil(r.t, actual.Fields, "body: %s", r.Body)
	require.Contains(r.t, *actual.Fields, field)
	require.NotRegexp(r.t, `^field\.`, (*actual.Fields)[field], "the code has no message")
	return (*actual.Fields)[field]
}

func decodeBody[T any](response *Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "body: %s", response.Body)
	return value
}

// validateResponse passes a response to a route outside the contract, and a compressed one, which
// a test receives only if it sets Accept-Encoding itself.
func validateResponse(request *http.Request, response *Response) error {
	router, err := getContractRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if errors.Is(err, routers.ErrPathNotFound) || errors.Is(err, routers.ErrMethodNotAllowed) ||
		response.Header.Get("Content-Encoding") != "" {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
