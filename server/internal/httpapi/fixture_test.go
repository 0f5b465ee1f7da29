package httpapi_test

import (
	"bytes"
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/api"
	"belfry/server/internal/config"
	"belfry/server/internal/media/mediatest"
	"belfry/server/internal/testutil"
)

const (
	deviceSecret  = "a-secret-of-the-device"
	directoryFile = "Name,Category\nBakery Sun,Shopping\n"
	calendarFile  = "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nBEGIN:VEVENT\r\nUID:1\r\nDTSTART;VALUE=DATE:20270401\r\n" +
		"SUMMARY:Paper\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"
)

type object = map[string]any

// request is a call of one operation.
type request struct {
	// path may have a query.
	path string
	// body is the JSON body, or the options of an upload.
	body any
	// file makes the request an upload.
	file []byte
	// rawBody is sent as it is, in place of body and file.
	rawBody     []byte
	contentType string
}

// contractOperation is an operation of openapi.yaml.
type contractOperation struct {
	*openapi3.Operation
	method string
}

// listOperations returns the operations by operationId.
func listOperations() map[string]contractOperation {
	operations := map[string]contractOperation{}
	for _, pathItem := range api.GetContract().Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[operation.OperationID] = contractOperation{Operation: operation, method: method}
		}
	}
	return operations
}

func (o contractOperation) send(client *testutil.Client, request request) *testutil.Response {
	switch {
	case request.rawBody != nil:
		return client.Send(o.method, request.path, request.contentType, bytes.NewReader(request.rawBody))
	case request.file != nil:
		return client.UploadWithOptions(request.path, "upload", request.file, request.body)
	default:
		return client.SendJSON(o.method, request.path, request.body)
	}
}

// fixture creates what a request refers to. Each method returns a new resource.
type fixture struct {
	t          *testing.T
	server     *testutil.Server
	maintainer *testutil.Client
	// caller owns the resources that only their owner may change.
	caller *testutil.Client
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	server := testutil.NewServer(t, func(settings *config.Config) { settings.RateLimitFactor = 100 })
	return &fixture{t: t, server: server, maintainer: server.SignIn(account.RoleMaintainer)}
}

func (f *fixture) signInCaller(role account.Role) {
	f.caller = f.server.SignIn(role).WithHeader("Device-Secret", deviceSecret)
}

func (f *fixture) createUserID() string {
	return f.server.SignIn(account.RoleResident).User.ID.String()
}

func (f *fixture) createAuthorID() string {
	return f.server.SignIn(account.RoleResident).CreatePost(api.PostCategoryHelp, "Who has a ladder?").AuthorID.String()
}

func (f *fixture) buildCodeVerification() api.CodeVerification {
	email := strings.ToLower(rand.Text()) + "@example.org"
	f.caller.Post("/auth/request-code", api.CodeRequest{Email: email}).RequireStatus(http.StatusNoContent)
	testutil.WaitUntil(f.t, func() bool { return len(f.server.Inbox.GetMessages(email)) > 0 })
	return api.CodeVerification{Email: email, Code: f.server.Inbox.GetMessages(email)[0].Subject[:6]}
}

func (f *fixture) buildRefreshRequest() api.RefreshRequest {
	grant, err := f.server.App.Handlers.Sessions.Start(f.server.DB, f.caller.User)
	require.NoError(f.t, err)
	return api.RefreshRequest{RefreshToken: grant.RefreshToken}
}

func (f *fixture) createNewsID() string {
	input := api.NewsInput{Title: "Road works", Body: "From Monday.", Status: api.NewsStatusPublished}
	return testutil.Decode[api.NewsItem](f.maintainer.Post("/news", input)).ID.String()
}

func (f *fixture) buildNewsInput() object {
	uploader := f.maintainer
	if f.caller.User.IsEditor() {
		uploader = f.caller
	}
	tomorrow := f.server.Clock.Now().Add(24 * time.Hour)
	return object{
		"title": "Road works", "body": "From Monday.", "status": "published", "publishAt": f.server.Clock.Now(),
		"images":      []object{{"id": mediatest.UploadImage(f.t, uploader).ID, "description": "A digger"}},
		"attachments": []object{{"id": mediatest.UploadPDF(uploader).ID, "name": "Plan"}},
		"villageIds":  []string{"millfield"},
		"pinned":      true, "pinnedUntil": tomorrow, "urgentUntil": tomorrow, "sendPush": true,
	}
}

func (f *fixture) buildNewsUpdate() object {
	update := f.buildNewsInput()
	update["version"] = 1
	return update
}

func (f *fixture) buildPostInput() api.PostInput {
	input := f.caller.BuildPostInput(api.PostCategoryDefect, "A pothole")
	input.Location = &api.Location{Lat: 49.62, Lng: 10.42}
	return input
}

func (f *fixture) createOwnPostPath() string {
	return testutil.BuildPostPath(f.caller.CreatePost(api.PostCategoryHelp, "Who has a ladder?"))
}

func (f *fixture) createReportPath() string {
	return testutil.BuildPostPath(f.maintainer.CreatePost(api.PostCategoryDefect, "A pothole"))
}

func buildDeviceInput() object {
	return object{"pushToken": rand.Text(), "platform": "ios", "topics": []string{"news"}, "villageId": "millfield", "language": "de"}
}

func (f *fixture) createDevicePath() string {
	path := "/devices/" + uuid.NewString()
	f.caller.Put(path, buildDeviceInput()).RequireStatus(http.StatusNoContent)
	return path
}

func buildCategoryInput() object {
	return object{"title": rand.Text(), "icon": "paw", "color": "teal"}
}

func (f *fixture) createCategoryID() string {
	return testutil.Decode[api.Category](f.maintainer.Post("/categories", buildCategoryInput())).ID.String()
}

func (f *fixture) buildCategoryOrder() api.CategoryOrder {
	var order api.CategoryOrder
	for _, category := range testutil.Decode[api.CategoryList](f.caller.Get("/categories")).Items {
		order.CategoryIds = append(order.CategoryIds, category.ID)
	}
	return order
}

func (f *fixture) buildEntryInput() object {
	now := f.server.Clock.Now()
	return object{
		"categoryId": f.caller.GetCategory("events").ID, "name": "Spring fair", "description": "With music.",
		"phone": "+49 9999 1000", "email": "fair@example.org", "website": "https://example.org", "address": "Market Square",
		"location":         api.Location{Lat: 49.62, Lng: 10.42},
		"openingHours":     []object{{"weekday": 1, "open": "08:00", "close": "12:00"}},
		"openingHoursText": "Or by appointment",
		"closedPeriods":    []object{{"from": "2027-08-01", "to": "2027-08-14", "note": "Holidays"}},
		"event":            object{"start": now, "end": now.Add(time.Hour), "allDay": false},
	}
}

func (f *fixture) createEntryPath() string {
	return "/directory/" + f.maintainer.CreateEntry().ID.String()
}

func (f *fixture) buildDirectoryImport(path string) request {
	options := object{"categoryId": f.caller.GetCategory("shopping").ID, "columns": []object{{"index": 0, "field": "name"}}}
	return request{path: path, file: []byte(directoryFile), body: options}
}

// buildWasteInput picks a date that no collection has yet.
func (f *fixture) buildWasteInput() object {
	date := f.server.Clock.Now().AddDate(0, 1, f.server.CountRows("users")+f.server.CountRows("waste_collections"))
	return object{"villageId": "ashgrove", "date": date.Format(time.DateOnly), "type": "glass"}
}

func (f *fixture) createWastePath() string {
	collection := testutil.Decode[api.WasteCollection](f.maintainer.Post("/manage/waste-collections", f.buildWasteInput()))
	return "/manage/waste-collections/" + collection.ID.String()
}

func buildWasteImport(path string) request {
	options := object{"villageIds": []string{"millfield"}, "mappings": []object{{"text": "Paper", "types": []string{"paper"}}}}
	return request{path: path, file: []byte(calendarFile), body: options}
}
