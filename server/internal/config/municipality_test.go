package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/config"
	"belfry/server/internal/testutil"
)

func TestParseMunicipality_NamesInvalidValue(t *testing.T) {
	for name, testCase := range map[string]struct{ original, replacement, expected string }{
		"unknown key":       {"timeZone:", "timezone:", "field timezone not found"},
		"unknown time zone": {"Europe/Berlin", "Europe/Ammerbrook", "TimeZone"},
		"unknown language":  {"language: en", "language: fr", "Language"},
		"duplicate village": {"id: millfield", "id: ashgrove", "Villages"},
		"space in id":       {"id: upper-linden", "id: upper linden", "Villages[3].ID"},
		"latitude":          {"lat: 49.62", "lat: 99", "Lat"},
		"missing text":      {"imprint: { en:", "imprint: { de:", "legalPages.imprint.en is missing"},
	} {
		t.Run(name, func(t *testing.T) {
			content := strings.Replace(string(testutil.MunicipalityYAML), testCase.original, testCase.replacement, 1)

			_, err := config.ParseMunicipality([]byte(content))

			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
