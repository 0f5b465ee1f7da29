package push_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

const deviceSecret = "a-secret-of-the-test-device"

var allTopics = []api.PushTopic{api.PushTopicNews, api.PushTopicWaste, api.PushTopicReplies}

// fixture is a server with a resident and an editor.
type fixture struct {
	*testutil.Server
	t        *testing.T
	resident *testutil.Client
	editor   *testutil.Client
}

// device is one installation of the app.
type device struct {
	id        uuid.UUID
	path      string
	anonymous *testutil.Client
}

type deviceOption func(*api.DeviceInput)

// newFixture also marks the test as parallel.
func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	server := testutil.NewServer(t)
	return fixture{Server: server, t: t, resident: server.SignIn(account.RoleResident), editor: server.SignIn(account.RoleEditor)}
}

func withTopics(topics ...api.PushTopic) deviceOption {
	return func(input *api.DeviceInput) { input.Topics = append([]api.PushTopic{}, topics...) }
}

func withVillage(villageID string) deviceOption {
	return func(input *api.DeviceInput) { input.VillageID = &villageID }
}

func withLanguage(language api.Language) deviceOption {
	return func(input *api.DeviceInput) { input.Language = &language }
}

func (f fixture) newDevice() device {
	id := uuid.New()
	return device{id: id, path: "/devices/" + id.String(), anonymous: f.Anonymous().WithHeader("Device-Secret", deviceSecret)}
}

// registerDevice turns every topic on, unless an option says otherwise.
func (f fixture) registerDevice(user *testutil.Client, options ...deviceOption) device {
	f.t.Helper()
	registered := f.newDevice()
	registered.register(user, options...).RequireStatus(http.StatusNoContent)
	return registered
}

func (f fixture) connectDevice(server *testutil.Server, connected device) *realtimetest.Socket {
	f.t.Helper()
	return realtimetest.Connect(f.t, server.URL, realtimetest.Auth{DeviceID: connected.id.String(), DeviceSecret: deviceSecret})
}

// publishNews publishes an item with a push.
func (f fixture) publishNews(title string, options ...func(*api.NewsInput)) api.NewsItem {
	f.t.Helper()
	input := api.NewsInput{Title: title, Body: "Details follow.", Status: api.NewsStatusPublished, SendPush: new(true)}
	for _, option := range options {
		option(&input)
	}
	return testutil.Decode[api.NewsItem](f.editor.Post("/news", input))
}

// startResidentsReport causes one notification to the resident.
func (f fixture) startResidentsReport() api.Post {
	f.t.Helper()
	report := f.resident.CreatePost(api.PostCategoryDefect, "Pothole")
	f.editor.SetReportStatus(report, api.ReportStatusInProgress, "").RequireStatus(http.StatusOK)
	return report
}

func buildDeviceInput(options ...deviceOption) api.DeviceInput {
	input := api.DeviceInput{PushToken: "token", Platform: api.DeviceInputPlatformAndroid, Topics: allTopics}
	for _, option := range options {
		option(&input)
	}
	return input
}

func (d device) register(user *testutil.Client, options ...deviceOption) *testutil.Response {
	return user.WithHeader("Device-Secret", deviceSecret).Put(d.path, buildDeviceInput(options...))
}

func (d device) listNotifications() []api.Notification {
	return testutil.Decode[api.NotificationList](d.anonymous.Get(d.path + "/notifications")).Items
}

func (d device) listTitles() []string {
	titles := []string{}
	for _, notification := range d.listNotifications() {
		titles = append(titles, notification.Title)
	}
	return titles
}

func (d device) acknowledgeNotification(notification api.Notification) {
	d.anonymous.Delete(d.path + "/notifications/" + notification.ID.String()).RequireStatus(http.StatusNoContent)
}
