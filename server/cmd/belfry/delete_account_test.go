package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func runDeleteAccount(t *testing.T, server *testutil.Server, email string) error {
	t.Helper()
	settings := server.Config
	return runCommand(t.Context(), []string{"delete-account", email}, map[string]string{
		"DATABASE_URL":      settings.Database.URL,
		"REDIS_URL":         settings.RedisURL,
		"PUBLIC_URL":        settings.PublicURL,
		"TOKEN_SECRET":      settings.TokenSecret,
		"SMTP_URL":          settings.SMTPURL,
		"MAIL_FROM":         settings.MailFrom,
		"MEDIA_DIRECTORY":   settings.MediaDirectory,
		"MUNICIPALITY_FILE": settings.MunicipalityFile,
	})
}

func TestDeleteAccount_RemovesTheAccountWithItsPosts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	resident := server.SignIn(account.RoleResident)
	post := resident.CreatePost(api.PostCategoryHelp, "Ladder")

	require.NoError(t, runDeleteAccount(t, server, strings.ToUpper(resident.User.Email)))

	resident.Get("/me").RequireStatus(http.StatusUnauthorized)
	server.Anonymous().Get(testutil.BuildPostPath(post)).RequireStatus(http.StatusNotFound)
}

func TestDeleteAccount_NamesAnUnknownAddress(t *testing.T) {
	t.Parallel()

	err := runDeleteAccount(t, testutil.NewServer(t), "nobody@example.org")

	require.ErrorContains(t, err, "nobody@example.org: record not found")
}
