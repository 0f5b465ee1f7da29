package news

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBuildTeaser(t *testing.T) {
	cases := map[string]struct{ body, expected string }{
		"joins paragraphs":       {"One.\n\nTwo.", "One. Two."},
		"separates list items":   {"Bring:\n- cups\n- plates", "Bring: • cups • plates"},
		"cuts after a word":      {strings.Repeat("abcdefgh, ", 20), strings.Repeat("abcdefgh, ", 14) + "abcdefgh…"},
		"cuts inside a long run": {strings.Repeat("ä", 200), strings.Repeat("ä", 159) + "…"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, BuildTeaser(testCase.body))
		})
	}
}
