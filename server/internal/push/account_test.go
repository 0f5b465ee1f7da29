package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/push"
	"belfry/server/internal/testutil"
)

func TestDetaching_DropsTheUsersNotificationsAndKeepsNews(t *testing.T) {
	t.Parallel()
	detachments := map[string]func(fixture, device) *testutil.Response{
		"sign-out": func(f fixture, d device) *testutil.Response {
			return f.resident.Post("/auth/sign-out", api.SignOutRequest{DeviceID: &d.id})
		},
		"account deletion":             func(f fixture, _ device) *testutil.Response { return f.resident.Delete("/me") },
		"registration without a token": func(f fixture, d device) *testutil.Response { return d.register(f.Anonymous()) },
		"registration by another user": func(f fixture, d device) *testutil.Response {
			return d.register(f.SignIn(account.RoleResident))
		},
	}
	for name, detach := range detachments {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			device := f.registerDevice(f.resident)
			f.publishNews("Market")
			report := f.startResidentsReport()
			f.editor.SetReportStatus(report, api.ReportStatusInProgress, "Ordered.").RequireStatus(http.StatusOK)

			detach(f, device).RequireStatus(http.StatusNoContent)
			f.editor.SetReportStatus(report, api.ReportStatusDone, "").RequireStatus(http.StatusOK)

			require.Equal(t, []string{"Market"}, device.listTitles())
		})
	}
}

func TestSignOut_DoesNotDetachAnotherUsersDevice(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)

	f.SignIn(account.RoleResident).Post("/auth/sign-out", api.SignOutRequest{DeviceID: &device.id}).RequireStatus(http.StatusNoContent)
	f.startResidentsReport()

	require.Len(t, device.listNotifications(), 1)
}

func TestExportAccount_ListsOwnDevicesWithoutTheirSecretHash(t *testing.T) {
	f := newFixture(t)
	device, otherDevice := f.registerDevice(f.resident), f.registerDevice(f.editor)

	actual := string(f.resident.Get("/me/export").RequireStatus(http.StatusOK).Body)

	require.Contains(t, actual, device.id.String())
	require.NotContains(t, actual, otherDevice.id.String())
	require.NotContains(t, actual, push.HashSecret(device.id, deviceSecret))
}
