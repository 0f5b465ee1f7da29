package directory_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"belfry/server/internal/api"
	"belfry/server/internal/testutil"
)

var schools = api.CategoryInput{Title: "Schools", Icon: api.CategoryIconSchoolOutline}

func listCategoryIDs(client *testutil.Client) []uuid.UUID {
	var ids []uuid.UUID
	for _, category := range testutil.Decode[api.CategoryList](client.Get("/categories")).Items {
		ids = append(ids, category.ID)
	}
	return ids
}

func getCategoryPath(client *testutil.Client, key string) string {
	return "/categories/" + client.GetCategory(key).ID.String()
}

func TestListCategories_StartsWithTheBuiltInCategories(t *testing.T) {
	t.Parallel()
	expected := []string{
		"Offices", "Contacts", "Online services", "Events", "Village voucher", "Gastronomy", "Shopping", "Health",
		"Services & crafts", "Waste disposal", "Leisure & sport", "Mobility", "Tourism", "Volunteering",
	}

	var actual []string
	for _, category := range testutil.Decode[api.CategoryList](testutil.NewServer(t).Anonymous().Get("/categories")).Items {
		actual = append(actual, category.Title)
	}

	assert.Equal(t, expected, actual)
}

func TestUpdateCategory_StaysTranslatedWhileTheTitleIsUnchanged(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Put(getCategoryPath(maintainer, "shopping"), api.CategoryInput{Title: "Shopping", Icon: api.CategoryIconPaw}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Einkaufen", maintainer.WithHeader("Accept-Language", "de").GetCategory("shopping").Title)
}

func TestUpdateCategory_UsesANewTitleInEveryLanguage(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Put(getCategoryPath(maintainer, "shopping"), schools).RequireStatus(http.StatusOK)

	assert.Equal(t, "Schools", maintainer.WithHeader("Accept-Language", "de").GetCategory("shopping").Title)
}

func TestCreateCategory_AppendsOnceWhenRetried(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := listCategoryIDs(maintainer)
	retrying := maintainer.WithHeader("Idempotency-Key", "first")

	retrying.Post("/categories", schools)
	created := testutil.Decode[api.Category](retrying.Post("/categories", schools))

	assert.Equal(t, append(expected, created.ID), listCategoryIDs(maintainer))
}

func TestCreateCategory_RefusesABlankTitle(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Post("/categories", api.CategoryInput{Title: " ", Icon: api.CategoryIconPaw}).RequireFieldError("title")
}

func TestSetCategoryOrder_ReordersTheList(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	expected := listCategoryIDs(maintainer)
	slices.Reverse(expected)

	maintainer.Put("/manage/category-order", api.CategoryOrder{CategoryIds: expected}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, listCategoryIDs(maintainer))
}

func TestSetCategoryOrder_RequiresEveryCategory(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	ids := listCategoryIDs(maintainer)
	ids[0] = ids[1]

	maintainer.Put("/manage/category-order", api.CategoryOrder{CategoryIds: ids}).RequireError(http.StatusConflict, "category_order_outdated")
}

func TestDeleteCategory_AsksWhereItsEntriesGo(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry()

	maintainer.Delete(getCategoryPath(maintainer, "shopping")).RequireError(http.StatusUnprocessableEntity, "category_not_empty")
}

func TestDeleteCategory_MovesItsEntries(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry()
	expected := maintainer.GetCategory("gastronomy").ID

	maintainer.Delete(getCategoryPath(maintainer, "shopping") + "?moveTo=" + expected.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, maintainer.ListEntries("")[0].CategoryID)
}

func TestDeleteCategory_RefusesAnUnknownTarget(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)
	maintainer.CreateEntry()

	maintainer.Delete(getCategoryPath(maintainer, "shopping") + "?moveTo=" + uuid.NewString()).RequireFieldError("moveTo")
}

func TestDeleteCategory_IsLogged(t *testing.T) {
	t.Parallel()
	_, maintainer := testutil.NewServerWithMaintainer(t)

	maintainer.Delete(getCategoryPath(maintainer, "tourism")).RequireStatus(http.StatusNoContent)

	actual := maintainer.GetLatestAuditEntry()
	assert.Equal(t, api.AuditActionCategoryDeleted, actual.Action)
	assert.Equal(t, "Tourism", actual.Subject)
}
