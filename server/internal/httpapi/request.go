package httpapi

import (
	"context"
	"log/slog"
	"net/netip"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"belfry/server/internal/account"
	"belfry/server/internal/i18n"
	"belfry/server/internal/idempotency"
)

const (
	// handlerTimeout is shorter than the app's 15 s, so that the app receives the error.
	handlerTimeout = 12 * time.Second
	// ipv6NetworkBits is the prefix length that a provider assigns to one connection.
	ipv6NetworkBits = 64
)

// requestState travels in the context of a handler, and is valid until the handler returns.
type requestState struct {
	fiber       *fiber.Ctx
	operationID string
	// identity is nil for an anonymous request.
	identity *account.Identity
}

type requestStateKey struct{}

// trackRequest gives the request an id, a context with a timeout, and a log line.
func (h *Handlers) trackRequest(c *fiber.Ctx) error {
	start := time.Now()
	c.Set(fiber.HeaderXRequestID, uuid.NewString())
	// Fiber never cancels a context when the client disconnects.
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	c.SetUserContext(context.WithValue(ctx, requestStateKey{}, &requestState{fiber: c}))

	failure := c.Next()
	if failure != nil {
		if err := h.writeError(c, failure); err != nil {
			return err
		}
	}
	h.logRequest(c, time.Since(start), failure)
	return nil
}

// logRequest names the route instead of the URL, whose query may hold an e-mail address.
func (h *Handlers) logRequest(c *fiber.Ctx, duration time.Duration, failure error) {
	status := c.Response().StatusCode()
	level := slog.LevelInfo
	switch {
	case status >= fiber.StatusInternalServerError:
		level = slog.LevelError
	case status < fiber.StatusBadRequest && fiber.IsMethodSafe(c.Method()):
		level = slog.LevelDebug
	}
	if !h.Logger.Enabled(c.UserContext(), level) {
		return
	}
	attributes := []any{
		"id", c.GetRespHeader(fiber.HeaderXRequestID),
		"method", c.Method(),
		"route", c.Route().Path,
		"status", status,
		"duration_ms", duration.Milliseconds(),
	}
	if level == slog.LevelError {
		attributes = append(attributes, "error", failure)
	} else if failure != nil {
		attributes = append(attributes, "code", classifyError(failure).Code)
	}
	h.Logger.Log(c.UserContext(), level, "request", attributes...)
}

func (h *Handlers) logPanic(c *fiber.Ctx, value any) {
	h.Logger.Error("handler panicked",
		"id", c.GetRespHeader(fiber.HeaderXRequestID), "panic", value, "stack", string(debug.Stack()))
}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getUser returns the signed-in user of an operation that requires a token.
func getUser(ctx context.Context) account.User {
	return getRequestState(ctx).identity.User
}

// findUser returns the signed-in user of an operation whose token is optional, or nil.
func findUser(ctx context.Context) *account.User {
	if identity := getRequestState(ctx).identity; identity != nil {
		return &identity.User
	}
	return nil
}

// getIdempotencyKey returns the key of a signed-in user's create call.
func getIdempotencyKey(ctx context.Context) idempotency.Key {
	state := getRequestState(ctx)
	return idempotency.Key{
		UserID:    state.identity.User.ID,
		Operation: state.operationID,
		Value:     state.fiber.Get("Idempotency-Key"),
	}
}

// getLocalizer returns the localizer for the request's Accept-Language.
func (h *Handlers) getLocalizer(ctx context.Context) i18n.Localizer {
	return h.Catalog.Localizer(getRequestState(ctx).fiber.Get(fiber.HeaderAcceptLanguage))
}

// getClientIP returns the client's IPv4 address or IPv6 network, as a subject for rate limits.
// Only the last X-Forwarded-For entry counts, and only from a trusted proxy: the client itself
// supplies the others.
func getClientIP(ctx context.Context) string {
	c := getRequestState(ctx).fiber
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	if headers := c.Request().Header.PeekAll(fiber.HeaderXForwardedFor); len(headers) > 0 && c.IsProxyTrusted() {
		entries := strings.Split(string(headers[len(headers)-1]), ",")
		if forwarded, err := netip.ParseAddr(strings.TrimSpace(entries[len(entries)-1])); err == nil {
			address = forwarded
		}
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
}
