package push_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
)

func TestDevice_ItsIDAloneGrantsNoAccess(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	f.publishNews("Market")
	notificationPath := device.path + "/notifications/" + device.listNotifications()[0].ID.String()
	stranger := f.resident.WithHeader("Device-Secret", "a-secret-of-another-device")

	stranger.Put(device.path, buildDeviceInput(withTopics())).RequireError(http.StatusForbidden, "wrong_device_secret")
	stranger.Get(device.path+"/notifications").RequireError(http.StatusForbidden, "wrong_device_secret")
	stranger.Delete(notificationPath).RequireError(http.StatusForbidden, "wrong_device_secret")

	require.Equal(t, []string{"Market"}, device.listTitles())
}

func TestRegisterDevice_StoresOnlyAHashOfTheSecret(t *testing.T) {
	f := newFixture(t)
	f.registerDevice(f.Anonymous())

	var row string
	require.NoError(t, f.DB.Raw("SELECT devices::text FROM devices").Scan(&row).Error)

	require.NotContains(t, row, deviceSecret)
}

func TestRegisterDevice_RefusesAnUnknownVillage(t *testing.T) {
	f := newFixture(t)

	f.newDevice().register(f.Anonymous(), withVillage("atlantis")).RequireFieldError("villageId")
}

func TestRegisterDevice_KeepsPendingNotifications(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)
	f.publishNews("Market")
	f.startResidentsReport()

	device.register(f.resident).RequireStatus(http.StatusNoContent)

	require.Len(t, device.listNotifications(), 2)
}

func TestRegisterDevice_TurningATopicOffDropsItsPendingNotifications(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident)
	f.publishNews("Market")
	f.startResidentsReport()

	device.register(f.resident, withTopics(api.PushTopicNews)).RequireStatus(http.StatusNoContent)

	require.Equal(t, []string{"Market"}, device.listTitles())
}

func TestListNotifications_ListsOldestFirstUntilAcknowledged(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	for _, title := range []string{"First", "Second", "Third"} {
		f.publishNews(title)
	}

	device.acknowledgeNotification(device.listNotifications()[1])

	require.Equal(t, []string{"First", "Third"}, device.listTitles())
}

func TestListNotifications_UsesTheDevicesLanguage(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.resident, withLanguage(api.LanguageDe))

	f.startResidentsReport()

	require.Equal(t, []string{"Ihre Meldung Nr. 1 ist in Arbeit"}, device.listTitles())
}

func TestListNotifications_TellsAnUnregisteredDeviceSo(t *testing.T) {
	f := newFixture(t)
	device := f.newDevice()

	device.anonymous.Get(device.path+"/notifications").RequireError(http.StatusNotFound, "unknown_device")
}

func TestAcknowledgeNotification_LeavesItPendingOnOtherDevices(t *testing.T) {
	f := newFixture(t)
	device, otherDevice := f.registerDevice(f.Anonymous()), f.registerDevice(f.Anonymous())
	f.publishNews("Market")

	device.acknowledgeNotification(device.listNotifications()[0])

	require.Equal(t, []string{"Market"}, otherDevice.listTitles())
}

func TestDeleteInactiveDevices_KeepsADeviceThatFetchedWithin180Days(t *testing.T) {
	const day = 24 * time.Hour
	f := newFixture(t)
	active, inactive := f.registerDevice(f.Anonymous()), f.registerDevice(f.Anonymous())
	f.Clock.Advance(2 * day)
	active.listNotifications()
	f.Clock.Advance(179 * day)

	f.RunJobs()

	active.anonymous.Get(active.path + "/notifications").RequireStatus(http.StatusOK)
	inactive.anonymous.Get(inactive.path + "/notifications").RequireStatus(http.StatusNotFound)
}
