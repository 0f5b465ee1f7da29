package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v2"
	"gorm.io/gorm"

	"belfry/server/internal/api"
	"belfry/server/internal/apperror"
	"belfry/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:        fiber.StatusInternalServerError,
	apperror.Unauthenticated: fiber.StatusUnauthorized,
	apperror.Forbidden:       fiber.StatusForbidden,
	apperror.NotFound:        fiber.StatusNotFound,
	apperror.Conflict:        fiber.StatusConflict,
	apperror.TooLarge:        fiber.StatusRequestEntityTooLarge,
	apperror.Invalid:         fiber.StatusUnprocessableEntity,
	apperror.RateLimited:     fiber.StatusTooManyRequests,
	apperror.Unavailable:     fiber.StatusServiceUnavailable,
}

// writeError answers with the contract's Error. The text of err never reaches the client.
func (h *Handlers) writeError(c *fiber.Ctx, err error) error {
	clientError := classifyError(err)
	localizer := h.Catalog.Localizer(c.Get(fiber.HeaderAcceptLanguage))
	body := api.Error{
		Code:    string(clientError.Code),
		Message: localizer.Translate("error."+string(clientError.Code), clientError.Arguments),
	}
	if len(clientError.Fields) > 0 {
		fields := make(map[string]string, len(clientError.Fields))
		for name, field := range clientError.Fields {
			fields[name] = localizer.Translate("field."+string(field.Code), field.Arguments)
		}
		body.Fields = &fields
	}
	if clientError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(clientError.RetryAfter.Seconds()))))
	}
	if clientError.Kind == apperror.Unauthenticated {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(statusByKind[clientError.Kind]).JSON(body)
}

func classifyError(err error) *apperror.Error {
	if clientError, ok := errors.AsType[*apperror.Error](err); ok {
		return clientError
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return classifyFiberError(fiberError)
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.ErrTooLarge
	}
	switch {
	// A foreign key that no service expects to fail has lost its row to a concurrent deletion.
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return apperror.ErrNotFound
	case errors.Is(err, context.DeadlineExceeded), database.IsUnavailable(err):
		return apperror.ErrUnavailable
	default:
		return apperror.ErrInternal
	}
}

// classifyFiberError covers the router, the HTTP parser and the generated parameter binding.
func classifyFiberError(err *fiber.Error) *apperror.Error {
	switch {
	case err.Code == fiber.StatusNotFound, err.Code == fiber.StatusMethodNotAllowed:
		return apperror.ErrNotFound
	case err.Code == fiber.StatusRequestEntityTooLarge, err.Code == fiber.StatusRequestHeaderFieldsTooLarge:
		return apperror.ErrTooLarge
	case err.Code == fiber.StatusRequestTimeout, err.Code == fiber.StatusBadGateway:
		return apperror.ErrUnavailable
	case err.Code < fiber.StatusInternalServerError:
		return apperror.ErrValidation
	default:
		return apperror.ErrInternal
	}
}
