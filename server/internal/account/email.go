package account

import (
	"context"
	"fmt"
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

// GetByEmail returns the account of an address that an operator has typed.
func (u *Users) GetByEmail(ctx context.Context, email string) (User, error) {
	normalized, err := normalizeEmail(email)
	if err != nil {
		return User{}, fmt.Errorf("%q is not a valid e-mail address", email)
	}
	var user User
	if err := u.db.WithContext(ctx).Take(&user, "email = ?", normalized).Error; err != nil {
		return User{}, fmt.Errorf("find the account of %s: %w", normalized, err)
	}
	return user, nil
}
