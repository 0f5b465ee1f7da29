package i18n

import (
	"io/fs"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

func listMessageIDs(t *testing.T, language string) []string {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+language+".yaml")
	require.NoError(t, err)
	var ids []string
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]any
		require.NoError(t, yaml.Unmarshal(content, &messages))
		ids = slices.AppendSeq(ids, maps.Keys(messages))
	}
	slices.Sort(ids)
	return ids
}

func TestMessages_ExistInBothLanguages(t *testing.T) {
	require.Equal(t, listMessageIDs(t, "en"), listMessageIDs(t, "de"))
}

func TestMessages_AreDefinedOnce(t *testing.T) {
	ids := listMessageIDs(t, "en")

	require.Equal(t, slices.Compact(slices.Clone(ids)), ids)
}

func TestLocalizer_MatchesAcceptLanguage(t *testing.T) {
	catalog, err := NewCatalog("de")
	require.NoError(t, err)

	for preference, expected := range map[string]string{
		"":                      "de",
		"ja":                    "de",
		"en-GB":                 "en",
		"ja, en;q=0.8":          "en",
		strings.Repeat(";", 50): "de",
	} {
		require.Equal(t, expected, catalog.Localizer(preference).Language, preference)
	}
}
