package news_test

import (
	"errors"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"belfry/server/internal/api"
	"belfry/server/internal/news"
	"belfry/server/internal/push"
	"belfry/server/internal/testutil"
)

var (
	withPush   = fields{"sendPush": true}
	errCrashed = errors.New("process killed")
)

type device struct {
	client *testutil.Client
	path   string
}

// registerDevice subscribes a device to news. An empty villageID means that none is chosen.
func (f fixture) registerDevice(villageID string) device {
	f.t.Helper()
	id := uuid.NewString()
	registered := device{client: f.reader.WithHeader("Device-Secret", strings.Repeat(id, 2)), path: "/devices/" + id}
	input := fields{"pushToken": id, "platform": "android", "topics": []string{"news"}}
	if villageID != "" {
		input["villageId"] = villageID
	}
	registered.client.Put(registered.path, input).RequireStatus(http.StatusNoContent)
	return registered
}

func (d device) fetchNotifications() []api.Notification {
	return testutil.Decode[api.ListNotifications200JSONResponse](d.client.Get(d.path + "/notifications")).Items
}

// receive fetches and acknowledges the pending notifications, and returns their number.
func (d device) receive() int {
	notifications := d.fetchNotifications()
	for _, notification := range notifications {
		d.client.Delete(d.path + "/notifications/" + notification.ID.String()).RequireStatus(http.StatusNoContent)
	}
	return len(notifications)
}

// crashingSender stores the push and then ends the transaction, as the death of the process does.
type crashingSender struct{ *push.Sender }

func (s crashingSender) SendNews(tx *gorm.DB, message push.NewsPush) error {
	return errors.Join(s.Sender.SendNews(tx, message), errCrashed)
}

func TestPush_OpensTheItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")

	item := f.createItem(withPush)

	actual := phone.fetchNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, &item.ID, actual[0].NewsID)
	assert.Equal(t, item.Title, actual[0].Title)
	assert.True(t, item.PushSent)
}

func TestPush_CarriesACorrectionToADeviceThatHasNotFetchedIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")
	item := f.createItem(fields{"sendPush": true, "title": "Fine for Jonas B.", "body": "Jonas B. has been fined."})

	f.updateItem(item, fields{"title": "Fine issued", "body": "A resident has been fined."})

	actual := phone.fetchNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, []string{"Fine issued", "A resident has been fined."}, []string{actual[0].Title, actual[0].Body})
}

func TestPush_GoesToTheItemsVillagesAndToDevicesWithoutOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	inMillfield, inAshgrove, anywhere := f.registerDevice("millfield"), f.registerDevice("ashgrove"), f.registerDevice("")

	f.createItem(fields{"sendPush": true, "villageIds": []string{"millfield"}})

	assert.Equal(t, []int{1, 0, 1}, []int{inMillfield.receive(), inAshgrove.receive(), anywhere.receive()})
}

func TestPush_OfAnAlertGoesToEveryVillage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	inAshgrove := f.registerDevice("ashgrove")

	f.createItem(fields{"sendPush": true, "villageIds": []string{"millfield"}, "urgentUntil": f.getTimeAfter(time.Hour)})

	assert.Equal(t, 1, inAshgrove.receive())
}

func TestPush_IsNotSent(t *testing.T) {
	t.Parallel()
	scenarios := map[string]func(f fixture){
		"unless asked for": func(f fixture) { f.createItem(nil) },
		"for a draft": func(f fixture) {
			f.createItem(fields{"sendPush": true, "status": "draft", "publishAt": f.getTimeAfter(time.Hour)})
		},
		"when asked for afterwards": func(f fixture) { f.updateItem(f.createItem(nil), withPush) },
		"on a second publication":   func(f fixture) { f.updateItem(f.updateItem(f.createItem(nil), fields{"status": "draft"}), withPush) },
		"for a cancelled schedule":  func(f fixture) { f.updateItem(f.scheduleItem(withPush), fields{"sendPush": true, "status": "draft"}) },
		"for a deleted schedule":    func(f fixture) { f.editor.Delete(getPath(f.scheduleItem(withPush))) },
		"if deleted before a fetch": func(f fixture) { f.editor.Delete(getPath(f.createItem(withPush))) },
		"while unpublished":         func(f fixture) { f.updateItem(f.createItem(withPush), fields{"status": "draft"}) },
	}
	for name, runScenario := range scenarios {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			phone := f.registerDevice("")

			runScenario(f)
			f.Clock.Advance(time.Hour)
			f.RunJobs()

			assert.Empty(t, phone.fetchNotifications())
		})
	}
}

func TestPush_IsNotRepeated(t *testing.T) {
	t.Parallel()
	scenarios := map[string]func(f fixture, item api.NewsItem){
		"by an edit": func(f fixture, item api.NewsItem) { f.updateItem(item, withPush) },
		"by publishing again": func(f fixture, item api.NewsItem) {
			f.updateItem(f.updateItem(item, fields{"status": "draft"}), withPush)
		},
		"by a repeated job run": func(f fixture, _ api.NewsItem) { f.RunJobs() },
		"by a flushed Redis":    func(f fixture, _ api.NewsItem) { f.FlushRedis() },
		"by scheduling again": func(f fixture, item api.NewsItem) {
			f.updateItem(item, fields{"sendPush": true, "status": "scheduled", "publishAt": f.getTimeAfter(time.Hour)})
		},
	}
	for name, runScenario := range scenarios {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			phone := f.registerDevice("")
			item := f.createItem(withPush)
			require.Equal(t, 1, phone.receive())

			runScenario(f, item)
			f.Clock.Advance(time.Hour)
			f.RunJobs()

			assert.Empty(t, phone.fetchNotifications())
		})
	}
}

func TestPush_IsSentOnceForARetriedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")
	f.editor = f.editor.WithHeader("Idempotency-Key", "draft-1")

	first, retry := f.createItem(withPush), f.createItem(withPush)

	assert.Equal(t, first.ID, retry.ID)
	assert.Equal(t, 1, phone.receive())
}

func TestPush_IsNotLostByUnpublishingAndPublishingAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")

	f.updateItem(f.updateItem(f.createItem(withPush), fields{"status": "draft"}), nil)

	assert.Equal(t, 1, phone.receive())
}

func TestPush_IsNotLostByAFlushedRedis(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")
	item := f.scheduleItem(withPush)

	f.FlushRedis()
	f.Clock.Advance(time.Hour)
	f.waitUntilPublished(item)

	assert.Equal(t, 1, phone.receive())
}

func TestPush_IsNotLostWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testutil.WithoutRedis(t))
	phone := f.registerDevice("")
	item := f.scheduleItem(withPush)

	f.Clock.Advance(time.Hour)
	f.waitUntilPublished(item)

	assert.Equal(t, 1, phone.receive())
}

func TestPush_IsSentOnceByTwoInstances(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")
	const itemCount = 10
	f.createMany("Item ", itemCount, fields{"sendPush": true, "status": "scheduled", "publishAt": f.getTimeAfter(time.Hour)})
	second := f.StartInstance()

	f.Clock.Advance(time.Hour)
	var instances sync.WaitGroup
	instances.Go(f.RunJobs)
	instances.Go(second.RunJobs)
	instances.Wait()

	assert.Equal(t, itemCount, phone.receive())
	assert.Equal(t, itemCount, f.CountRows("audit_entries"))
}

func TestPush_IsSentOnceAfterACrashMidSend(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone := f.registerDevice("")
	f.scheduleItem(withPush)
	inOneHour := func() time.Time { return f.getTimeAfter(time.Hour) }
	crashing := news.NewService(f.DB, inOneHour, f.App.Handlers.Municipality, crashingSender{f.App.Handlers.PushSender})
	require.ErrorIs(t, crashing.PublishDue(t.Context()), errCrashed)
	require.Empty(t, phone.fetchNotifications())

	f.Clock.Advance(time.Hour)
	f.RunJobs()

	assert.Equal(t, 1, phone.receive())
}

func TestPushAudience_CountsTheDevicesOfTheVillages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, villageID := range []string{"millfield", "ashgrove", "upper-linden", ""} {
		f.registerDevice(villageID)
	}

	for query, expected := range map[string]int{"": 4, "?villageIds=millfield,ashgrove": 3} {
		actual := testutil.Decode[api.PushAudience](f.editor.Get("/manage/push-audience" + query))
		assert.Equal(t, expected, actual.DeviceCount)
	}
}

func TestDelivery_CountsAcknowledgements(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	phone, _ := f.registerDevice(""), f.registerDevice("")
	item := f.createItem(withPush)

	phone.receive()

	actual := testutil.Decode[api.PushDelivery](f.editor.Get("/manage" + getPath(item) + "/delivery"))
	assert.Equal(t, api.PushDelivery{DeviceCount: 2, DeliveredCount: 1}, actual)
}
