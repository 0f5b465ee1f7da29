package httpapi

import (
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v2"

	"belfry/server/internal/account"
	"belfry/server/internal/apperror"
)

// accessRule is what an operation's security, x-role and x-denies-blocked demand.
type accessRule struct {
	acceptsToken    bool
	allowsAnonymous bool
	role            account.Role
	deniesBlocked   bool
}

func parseAccessRule(operation *openapi3.Operation) accessRule {
	rule := accessRule{
		acceptsToken:    operation.Security != nil,
		allowsAnonymous: true,
		role:            account.RoleResident,
		deniesBlocked:   operation.Extensions["x-denies-blocked"] == true,
	}
	if rule.acceptsToken {
		rule.allowsAnonymous = slices.ContainsFunc(*operation.Security,
			func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 })
	}
	if role, ok := operation.Extensions["x-role"].(string); ok {
		rule.role = account.Role(role)
	}
	return rule
}

// newAccessCheck authenticates and authorizes a request. An invalid token is refused even where a
// token is optional, so that the app refreshes it instead of receiving the anonymous view.
func (h *Handlers) newAccessCheck(operation *openapi3.Operation) fiber.Handler {
	rule := parseAccessRule(operation)
	return func(c *fiber.Ctx) error {
		state := getRequestState(c.UserContext())
		state.operationID = operation.OperationID
		if !rule.acceptsToken || (rule.allowsAnonymous && c.Get(fiber.HeaderAuthorization) == "") {
			return c.Next()
		}
		identity, err := h.Sessions.Authenticate(c.UserContext(), getBearerToken(c))
		if err != nil {
			return err
		}
		if !identity.User.Role.Includes(rule.role) {
			return apperror.ErrForbidden
		}
		if rule.deniesBlocked && identity.User.Blocked {
			return account.ErrBlocked
		}
		state.identity = &identity
		return c.Next()
	}
}

// getBearerToken returns the access token of the request, or "" if it has none.
func getBearerToken(c *fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
