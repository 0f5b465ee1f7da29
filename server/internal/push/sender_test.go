package push_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/api"
	"belfry/server/internal/push"
	"belfry/server/internal/realtime/realtimetest"
	"belfry/server/internal/testutil"
)

func readNotification(socket *realtimetest.Socket) api.Notification {
	return realtimetest.ReadPayload[api.Notification](socket, "notification:new")
}

// storeNewsPush commits a push and does not emit it, like a server that is killed in between.
func (f fixture) storeNewsPush(news push.NewsPush) {
	f.t.Helper()
	require.NoError(f.t, f.DB.Transaction(func(tx *gorm.DB) error { return f.App.Handlers.PushSender.SendNews(tx, news) }))
}

func TestEmit_ReachesADeviceOnAnotherInstanceWithTheListedNotification(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	socket := f.connectDevice(f.StartInstance(), device)
	testutil.WaitForSubscribers(t, f.Config.RedisNamespace+":realtime", 2)

	f.publishNews("Market")

	require.Contains(t, device.listNotifications(), readNotification(socket))
}

func TestEmit_UsesEachDevicesLanguage(t *testing.T) {
	f := newFixture(t)
	english := f.connectDevice(f.Server, f.registerDevice(f.editor, withLanguage(api.LanguageEn)))
	german := f.connectDevice(f.Server, f.registerDevice(f.editor, withLanguage(api.LanguageDe)))

	f.resident.CreatePost(api.PostCategoryIdea, "Bench")

	require.Equal(t, "New report no. 1", readNotification(english).Title)
	require.Equal(t, "Neue Meldung Nr. 1", readNotification(german).Title)
}

func TestEmit_SkipsASocketWithTheWrongSecret(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	stranger := realtimetest.SubscribeToBoard(t, f.URL, realtimetest.Auth{DeviceID: device.id.String(), DeviceSecret: "a-wrong-secret"})
	owner := f.connectDevice(f.Server, device)
	f.publishNews("Market")
	readNotification(owner)

	f.resident.CreatePost(api.PostCategoryJobs, "Marker")

	require.Equal(t, "post:new", stranger.ReadEvent().Name)
}

func TestRunDue_EmitsAStoredNotificationOnceAcrossInstances(t *testing.T) {
	f := newFixture(t)
	other := f.StartInstance()
	testutil.WaitForSubscribers(t, f.Config.RedisNamespace+":realtime", 2)
	socket := f.connectDevice(f.Server, f.registerDevice(f.Anonymous()))
	f.storeNewsPush(push.NewsPush{NewsID: uuid.New(), Title: "Market"})

	other.RunJobs()
	f.RunJobs()

	require.Equal(t, "Market", readNotification(socket).Title)
	f.publishNews("Marker")
	require.Equal(t, "Marker", readNotification(socket).Title)
}

func TestSendNews_ARepeatStoresNoSecondNotification(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	news := push.NewsPush{NewsID: uuid.New(), Title: "Market"}

	f.storeNewsPush(news)
	f.storeNewsPush(news)

	require.Equal(t, []string{"Market"}, device.listTitles())
}

func TestSendNews_ARolledBackCauseLeavesNoNotification(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	tx := f.DB.Begin()
	require.NoError(t, f.App.Handlers.PushSender.SendNews(tx, push.NewsPush{NewsID: uuid.New(), Title: "Market"}))

	require.NoError(t, tx.Rollback().Error)

	require.Empty(t, device.listTitles())
}

func TestNotifications_SurviveARestartAndAFlushedRedis(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(f.Anonymous())
	f.storeNewsPush(push.NewsPush{NewsID: uuid.New(), Title: "Market"})

	f.Stop()
	f.FlushRedis()
	device.anonymous = device.anonymous.WithServer(f.StartInstance())

	require.Equal(t, []string{"Market"}, device.listTitles())
}
