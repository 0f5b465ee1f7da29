package account

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
)

// tokenKind is the audience claim, which keeps one kind of token from serving as the other.
type tokenKind string

const (
	accessTokenKind  tokenKind = "access"
	refreshTokenKind tokenKind = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	// Generation counts the rotations of the session's refresh token.
	Generation int `json:"gen"`
}

type tokenSigner struct {
	secret []byte
	now    clock.Clock
}

func (s tokenSigner) sign(kind tokenKind, session session, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			Subject:   session.UserID.String(),
			Audience:  jwt.ClaimStrings{string(kind)},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		SessionID:  session.ID,
		Generation: session.Generation,
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", kind, err)
	}
	return token, nil
}

// verify checks the signature, kind and expiry of token.
func (s tokenSigner) verify(kind tokenKind, token string) (tokenClaims, error) {
	return s.parse(token, jwt.WithAudience(string(kind)), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now))
}

func (s tokenSigner) parse(token string, options ...jwt.ParserOption) (tokenClaims, error) {
	var claims tokenClaims
	options = append(options, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }, options...)
	if err != nil {
		return tokenClaims{}, apperror.ErrUnauthenticated.WithCause(err)
	}
	return claims, nil
}
