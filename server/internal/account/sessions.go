package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime starts again with every refresh.
	sessionLifetime = 180 * 24 * time.Hour
)

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Generation int
	CreatedAt  time.Time
	ExpiresAt  time.Time
}

// Identity is the sender of an authenticated request.
type Identity struct {
	User      User
	SessionID uuid.UUID
}

// Grant is the result of a sign-in or a refresh.
type Grant struct {
	Identity
	AccessToken  string
	RefreshToken string
}

// Sessions issues, verifies and revokes tokens.
type Sessions struct {
	db     *gorm.DB
	now    clock.Clock
	signer tokenSigner
}

// NewSessions returns a service that signs its tokens with secret.
func NewSessions(db *gorm.DB, now clock.Clock, secret string) *Sessions {
	return &Sessions{db: db, now: now, signer: tokenSigner{secret: []byte(secret), now: now}}
}

// Start creates a session for user in tx.
func (s *Sessions) Start(tx *gorm.DB, user User) (Grant, error) {
	created := session{ID: uuid.New(), UserID: user.ID, Generation: 1, ExpiresAt: s.now().Add(sessionLifetime)}
	if err := tx.Create(&created).Error; err != nil {
		return Grant{}, fmt.Errorf("create session: %w", err)
	}
	return s.issueTokens(created, user)
}

// Authenticate resolves an access token. It reads the session and the user on every call, so a
// sign-out, a block or a change of role applies to the next request.
func (s *Sessions) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	claims, err := s.signer.verify(accessTokenKind, accessToken)
	if err != nil {
		return Identity{}, err
	}
	user, err := s.getSessionUser(ctx, claims.SessionID)
	return Identity{User: user, SessionID: claims.SessionID}, err
}

// HasValidSignature reports whether this server issued token, even if it has expired since.
func (s *Sessions) HasValidSignature(token string) bool {
	_, err := s.signer.parse(token, jwt.WithoutClaimsValidation())
	return err == nil
}

// Refresh rotates a refresh token. The previous token stays valid until its successor is used,
// so a lost response signs nobody out. Any older token has been copied, and revokes the session.
func (s *Sessions) Refresh(ctx context.Context, refreshToken string) (Grant, error) {
	claims, err := s.signer.verify(refreshTokenKind, refreshToken)
	if err != nil {
		return Grant{}, err
	}
	var rotated session
	result := s.db.WithContext(ctx).Raw(`
		UPDATE sessions SET generation = @successor, expires_at = @expires_at
		WHERE id = @id AND generation <= @successor
		RETURNING *`,
		map[string]any{"id": claims.SessionID, "successor": claims.Generation + 1, "expires_at": s.now().Add(sessionLifetime)},
	).Scan(&rotated)
	if result.Error != nil {
		return Grant{}, fmt.Errorf("rotate session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Grant{}, errors.Join(apperror.ErrUnauthenticated, s.Revoke(ctx, claims.SessionID))
	}
	user, err := s.getSessionUser(ctx, rotated.ID)
	if err != nil {
		return Grant{}, err
	}
	return s.issueTokens(rotated, user)
}

// Revoke invalidates every token of a session.
func (s *Sessions) Revoke(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	return nil
}

// DeleteExpired removes the sessions that can no longer be refreshed.
func (s *Sessions) DeleteExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Delete(&session{}, "expires_at <= ?", s.now()).Error; err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Sessions) getSessionUser(ctx context.Context, sessionID uuid.UUID) (User, error) {
	var user User
	result := s.db.WithContext(ctx).
		Raw("SELECT users.* FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?", sessionID).
		Find(&user)
	if result.Error != nil {
		return User{}, fmt.Errorf("load user of session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return User{}, apperror.ErrUnauthenticated
	}
	return user, nil
}

func (s *Sessions) issueTokens(session session, user User) (Grant, error) {
	accessToken, err := s.signer.sign(accessTokenKind, session, s.now().Add(accessTokenLifetime))
	if err != nil {
		return Grant{}, err
	}
	refreshToken, err := s.signer.sign(refreshTokenKind, session, session.ExpiresAt)
	if err != nil {
		return Grant{}, err
	}
	return Grant{
		Identity:     Identity{User: user, SessionID: session.ID},
		AccessToken:  accessToken,
		RefreshToken: refreshToken,
	}, nil
}
