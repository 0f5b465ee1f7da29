package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func startSession(t *testing.T, server *testutil.Server) account.Grant {
	t.Helper()
	grant, err := server.App.Handlers.Sessions.Start(server.DB, server.SignIn(account.RoleResident).User)
	require.NoError(t, err)
	return grant
}

func refresh(server *testutil.Server, refreshToken string) *testutil.Response {
	return server.Anonymous().Post("/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func TestAccessToken_ExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)

	server.Clock.Advance(15 * time.Minute)

	getMe(server, grant.AccessToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessToken_RefusesForgedTokens(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)
	secret := []byte(server.Config.TokenSecret)
	claims := jwt.MapClaims{"sid": grant.SessionID, "aud": "access", "exp": server.Clock.Now().Add(time.Hour).Unix()}
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	getMe(server, signToken(jwt.SigningMethodHS256, claims, secret)).RequireStatus(http.StatusOK)

	for name, token := range map[string]string{
		"another secret": signToken(jwt.SigningMethodHS256, claims, []byte("another secret")),
		"no signature":   signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":      signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sid": grant.SessionID, "aud": "access"}, secret),
		"refresh token":  grant.RefreshToken,
	} {
		require.Equal(t, http.StatusUnauthorized, getMe(server, token).Status, name)
	}
}

func TestRefresh_ReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)
	server.Clock.Advance(179 * 24 * time.Hour)

	session := testutil.Decode[api.Session](refresh(server, grant.RefreshToken))

	getMe(server, session.AccessToken).RequireStatus(http.StatusOK)
}

func TestRefresh_RefusesAccessToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	refresh(server, startSession(t, server).AccessToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_RefusesSessionUnusedFor180Days(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)

	server.Clock.Advance(180 * 24 * time.Hour)

	refresh(server, grant.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_SurvivesLostResponses(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)
	refresh(server, grant.RefreshToken).RequireStatus(http.StatusOK)
	refresh(server, grant.RefreshToken).RequireStatus(http.StatusOK)

	session := testutil.Decode[api.Session](refresh(server, grant.RefreshToken))

	refresh(server, session.RefreshToken).RequireStatus(http.StatusOK)
}

func TestRefresh_RevokesSessionWhenRotatedTokenIsReused(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	first := startSession(t, server)
	second := testutil.Decode[api.Session](refresh(server, first.RefreshToken))
	third := testutil.Decode[api.Session](refresh(server, second.RefreshToken))

	refresh(server, first.RefreshToken).RequireStatus(http.StatusUnauthorized)

	refresh(server, third.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOut_RevokesBothTokens(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	grant := startSession(t, server)

	server.Anonymous().WithHeader("Authorization", "Bearer "+grant.AccessToken).
		Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	getMe(server, grant.AccessToken).RequireStatus(http.StatusUnauthorized)
	refresh(server, grant.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestSignOut_KeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.SignIn(account.RoleResident)
	otherSession := signInByMail(t, server, client.User.Email)

	client.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	getMe(server, otherSession.AccessToken).RequireStatus(http.StatusOK)
}
