package testutil

import (
	"crypto/rand"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
)

// Anonymous returns a client without a token.
func (s *Server) Anonymous() *Client {
	return &Client{server: s, header: http.Header{}}
}

// SignIn returns the client of a new user with role, who has a display name and has accepted the
// rules. Each option may change the user before it is stored.
func (s *Server) SignIn(role account.Role, options ...func(*account.User)) *Client {
	s.t.Helper()
	suffix := strings.ToLower(rand.Text()[:8])
	user := account.User{
		ID:             uuid.New(),
		Email:          suffix + "@example.org",
		DisplayName:    new("User " + suffix),
		Role:           role,
		AcceptsRules:   true,
		ReceivesDigest: true,
	}
	for _, option := range options {
		option(&user)
	}
	require.NoError(s.t, s.DB.Create(&user).Error)
	grant, err := s.App.Handlers.Sessions.Start(s.DB, user)
	require.NoError(s.t, err)

	client := s.Anonymous()
	client.User = user
	client.session = &clientSession{grant: grant, issuedAt: s.Clock.Now()}
	return client
}

// NewServerWithMaintainer is NewServer with the client of a signed-in maintainer.
func NewServerWithMaintainer(t *testing.T) (*Server, *Client) {
	t.Helper()
	server := NewServer(t)
	return server, server.SignIn(account.RoleMaintainer)
}

// Blocked is an option of SignIn.
func Blocked(user *account.User) {
	user.Blocked, user.BlockReason = true, new("Repeated spam")
}

// Named returns an option of SignIn that sets the display name.
func Named(displayName string) func(*account.User) {
	return func(user *account.User) { user.DisplayName = &displayName }
}

type clientSession struct {
	mutex    sync.Mutex
	grant    account.Grant
	issuedAt time.Time
}

// GetAccessToken returns the client's token, refreshed if the clock has moved. Once the session has
// ended, it returns the last token, which the server refuses.
func (c *Client) GetAccessToken() string {
	session := c.session
	session.mutex.Lock()
	defer session.mutex.Unlock()
	if now := c.server.Clock.Now(); !now.Equal(session.issuedAt) {
		if grant, err := c.server.App.Handlers.Sessions.Refresh(c.server.t.Context(), session.grant.RefreshToken); err == nil {
			session.grant, session.issuedAt = grant, now
		}
	}
	return session.grant.AccessToken
}
