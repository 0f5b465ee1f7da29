package httpapi_test

import (
	"github.com/google/uuid"

	"belfry/server/internal/media/mediatest"
)

// callerKind is a column of the permission table, in ascending order of rights.
type callerKind int

const (
	anonymousCaller callerKind = iota
	blockedCaller
	residentCaller
	editorCaller
	maintainerCaller
)

// Who may call an operation, as the lowest kind of caller that may.
const (
	anyone      = anonymousCaller
	signedIn    = blockedCaller
	notBlocked  = residentCaller
	editors     = editorCaller
	maintainers = maintainerCaller
)

type operationRow struct {
	permitted callerKind
	// buildRequest returns a request that succeeds for a permitted caller. It sets the optional
	// fields too, because the malformed requests are derived from it.
	buildRequest func(*fixture) request
}

func buildFixedPath(path string) func(*fixture) request {
	return func(*fixture) request { return request{path: path} }
}

// operationTable restates the permissions independently of openapi.yaml, so that a mistake there
// fails a test.
var operationTable = map[string]operationRow{
	"getHealth":       {anyone, buildFixedPath("/health")},
	"headHealth":      {anyone, buildFixedPath("/health")},
	"getMunicipality": {anyone, buildFixedPath("/municipality")},

	"requestCode": {anyone, func(f *fixture) request {
		return request{path: "/auth/request-code", body: object{"email": f.caller.User.Email}}
	}},
	"verifyCode": {anyone, func(f *fixture) request {
		return request{path: "/auth/verify", body: f.buildCodeVerification()}
	}},
	"refreshSession": {anyone, func(f *fixture) request {
		return request{path: "/auth/refresh", body: f.buildRefreshRequest()}
	}},
	"signOut": {signedIn, func(*fixture) request {
		return request{path: "/auth/sign-out", body: object{"deviceId": uuid.New()}}
	}},
	"getMe": {signedIn, buildFixedPath("/me")},
	"updateMe": {signedIn, func(f *fixture) request {
		// A blocked user may not choose another name.
		return request{path: "/me", body: object{"displayName": *f.caller.User.DisplayName, "acceptsRules": true, "receivesDigest": false}}
	}},
	"deleteMe": {signedIn, buildFixedPath("/me")},
	"exportMe": {signedIn, buildFixedPath("/me/export")},

	"uploadMedia": {notBlocked, func(f *fixture) request {
		return request{path: "/media", file: mediatest.JPEG(f.t, 60, 40)}
	}},
	"uploadAttachment": {editors, func(*fixture) request {
		return request{path: "/attachments", file: []byte(mediatest.PDF)}
	}},

	"listNews":        {anyone, buildFixedPath("/news")},
	"getNewsManifest": {anyone, buildFixedPath("/news/manifest")},
	"getNews": {anyone, func(f *fixture) request {
		return request{path: "/news/" + f.createNewsID()}
	}},
	"createNews": {editors, func(f *fixture) request {
		return request{path: "/news", body: f.buildNewsInput()}
	}},
	"updateNews": {editors, func(f *fixture) request {
		return request{path: "/news/" + f.createNewsID(), body: f.buildNewsUpdate()}
	}},
	"deleteNews": {editors, func(f *fixture) request {
		return request{path: "/news/" + f.createNewsID()}
	}},
	"listManagedNews": {editors, buildFixedPath("/manage/news?status=published")},
	"getManagedNews": {editors, func(f *fixture) request {
		return request{path: "/manage/news/" + f.createNewsID()}
	}},
	"getNewsDelivery": {editors, func(f *fixture) request {
		return request{path: "/manage/news/" + f.createNewsID() + "/delivery"}
	}},
	"getPushAudience": {editors, buildFixedPath("/manage/push-audience")},

	"listPosts": {anyone, buildFixedPath("/posts")},
	"getPost": {anyone, func(f *fixture) request {
		return request{path: f.createReportPath()}
	}},
	"getBoardActivity": {anyone, buildFixedPath("/board/activity")},
	"listOpenReports":  {anyone, buildFixedPath("/reports/open")},
	"listMyPosts":      {signedIn, buildFixedPath("/me/posts")},
	"createPost": {notBlocked, func(f *fixture) request {
		return request{path: "/posts", body: f.buildPostInput()}
	}},
	"updatePost": {notBlocked, func(f *fixture) request {
		return request{path: f.createOwnPostPath(), body: object{"text": "Who has a saw?"}}
	}},
	"deletePost": {signedIn, func(f *fixture) request {
		return request{path: f.createOwnPostPath()}
	}},
	"addHeart": {signedIn, func(f *fixture) request {
		return request{path: f.createReportPath() + "/heart"}
	}},
	"removeHeart": {signedIn, func(f *fixture) request {
		return request{path: f.createReportPath() + "/heart"}
	}},
	"flagPost": {notBlocked, func(f *fixture) request {
		return request{path: f.createReportPath() + "/flags", body: object{"reason": "other", "note": "Off topic"}}
	}},
	"listMutedUsers": {signedIn, buildFixedPath("/me/muted-users")},
	"muteUser": {signedIn, func(f *fixture) request {
		return request{path: "/me/muted-users/" + f.createAuthorID()}
	}},
	"unmuteUser": {signedIn, func(f *fixture) request {
		return request{path: "/me/muted-users/" + f.createAuthorID()}
	}},
	"setReportStatus": {editors, func(f *fixture) request {
		return request{path: f.createReportPath() + "/status", body: object{"status": "in_progress", "officialReply": "On it."}}
	}},
	"setPostVisibility": {editors, func(f *fixture) request {
		return request{path: f.createReportPath() + "/visibility", body: object{"visibility": "hidden", "reason": "Spam"}}
	}},
	"listManagedReports": {editors, buildFixedPath("/manage/reports?status=received")},
	"exportReports":      {editors, buildFixedPath("/manage/reports/export")},
	"listFlaggedPosts":   {editors, buildFixedPath("/manage/flagged-posts")},

	"putDevice": {anyone, func(*fixture) request {
		return request{path: "/devices/" + uuid.NewString(), body: buildDeviceInput()}
	}},
	"listNotifications": {anyone, func(f *fixture) request {
		return request{path: f.createDevicePath() + "/notifications"}
	}},
	"acknowledgeNotification": {anyone, func(f *fixture) request {
		return request{path: f.createDevicePath() + "/notifications/" + uuid.NewString()}
	}},

	"listCategories": {anyone, buildFixedPath("/categories")},
	"createCategory": {maintainers, func(*fixture) request {
		return request{path: "/categories", body: buildCategoryInput()}
	}},
	"updateCategory": {maintainers, func(f *fixture) request {
		return request{path: "/categories/" + f.createCategoryID(), body: buildCategoryInput()}
	}},
	"deleteCategory": {maintainers, func(f *fixture) request {
		return request{path: "/categories/" + f.createCategoryID()}
	}},
	"setCategoryOrder": {maintainers, func(f *fixture) request {
		return request{path: "/manage/category-order", body: f.buildCategoryOrder()}
	}},
	"listEntries": {anyone, buildFixedPath("/directory")},
	"getEntry": {anyone, func(f *fixture) request {
		return request{path: f.createEntryPath()}
	}},
	"createEntry": {maintainers, func(f *fixture) request {
		return request{path: "/directory", body: f.buildEntryInput()}
	}},
	"updateEntry": {maintainers, func(f *fixture) request {
		return request{path: f.createEntryPath(), body: f.buildEntryInput()}
	}},
	"deleteEntry": {maintainers, func(f *fixture) request {
		return request{path: f.createEntryPath()}
	}},
	"previewDirectoryImport": {maintainers, func(f *fixture) request {
		return f.buildDirectoryImport("/manage/imports/directory/preview")
	}},
	"applyDirectoryImport": {maintainers, func(f *fixture) request {
		return f.buildDirectoryImport("/manage/imports/directory/apply")
	}},

	"listWasteCollections": {anyone, buildFixedPath("/waste-collections")},
	"createWasteCollection": {maintainers, func(f *fixture) request {
		return request{path: "/manage/waste-collections", body: f.buildWasteInput()}
	}},
	"updateWasteCollection": {maintainers, func(f *fixture) request {
		return request{path: f.createWastePath(), body: f.buildWasteInput()}
	}},
	"deleteWasteCollection": {maintainers, func(f *fixture) request {
		return request{path: f.createWastePath()}
	}},
	"previewWasteImport": {maintainers, func(*fixture) request {
		return buildWasteImport("/manage/imports/waste/preview")
	}},
	"applyWasteImport": {maintainers, func(*fixture) request {
		return buildWasteImport("/manage/imports/waste/apply")
	}},

	"getManageSummary": {editors, buildFixedPath("/manage/summary")},
	"listUsers":        {editors, buildFixedPath("/manage/users")},
	"blockUser": {editors, func(f *fixture) request {
		return request{path: "/manage/users/" + f.createUserID() + "/block", body: object{"reason": "Spam"}}
	}},
	"unblockUser": {editors, func(f *fixture) request {
		return request{path: "/manage/users/" + f.createUserID() + "/block"}
	}},
	"setUserRole": {maintainers, func(f *fixture) request {
		return request{path: "/manage/users/" + f.createUserID() + "/role", body: object{"role": "editor"}}
	}},
	"listAuditLog": {editors, buildFixedPath("/manage/log")},
}
