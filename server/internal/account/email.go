package account

import (
	"strings"
	"sync"

	"github.com/go-playground/validator/v10"
)

var getValidator = sync.OnceValue(func() *validator.Validate { return validator.New() })

// normalizeEmail returns the form in which an address is stored and compared. Quoted local parts
// are refused, because they give one mailbox many spellings.
func normalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	if getValidator().Var(normalized, `email,excludes="`) != nil || strings.HasSuffix(normalized, ".") {
		return "", errInvalidEmail
	}
	return normalized, nil
}
