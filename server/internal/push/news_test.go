package push_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

func withMillfieldAudience(input *api.NewsInput) {
	input.VillageIds = &api.VillageIds{"millfield"}
}

func (f fixture) getDelivery(item api.NewsItem) api.PushDelivery {
	f.t.Helper()
	return testutil.Decode[api.PushDelivery](f.editor.Get("/manage/news/" + item.ID.String() + "/delivery"))
}

func TestSendNews_SkipsADeviceInTheItemsVillageWithTheTopicOff(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous(), withVillage("millfield"), withTopics(api.PushTopicWaste))

	f.publishNews("Market", withMillfieldAudience)

	require.Empty(t, device.listTitles())
}

func TestSendNews_DoesNotEvaluateTheTitleAsATemplate(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())

	f.publishNews(`Fish & "chips" {{.Teaser}}`)

	require.Equal(t, []string{`Fish & "chips" {{.Teaser}}`}, device.listTitles())
}

func TestGetNewsDelivery_CountsEachAcknowledgingDeviceOnce(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	f.registerDevice(f.Anonymous())
	item := f.publishNews("Market")
	notification := device.listNotifications()[0]

	device.acknowledgeNotification(notification)
	device.acknowledgeNotification(notification)

	require.Equal(t, api.PushDelivery{DeviceCount: 2, DeliveredCount: 1}, f.getDelivery(item))
}

func TestGetNewsDelivery_DoesNotCountADroppedPushAsDelivered(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	item := f.publishNews("Market")

	device.register(f.Anonymous(), withTopics()).RequireStatus(http.StatusNoContent)

	require.Equal(t, api.PushDelivery{DeviceCount: 1}, f.getDelivery(item))
}
