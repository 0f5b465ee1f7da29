package publicpage

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func renderText(t *testing.T, text string) string {
	t.Helper()
	var html strings.Builder
	require.NoError(t, notFoundTemplate.ExecuteTemplate(&html, "text", text))
	return strings.NewReplacer(`<div class="text">`, "", "\n</div>", "", "\n  ", "", ` rel="nofollow"`, "").Replace(html.String())
}

func TestText_RendersPlainText(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"paragraphs":         {"One\n\nTwo", "<p>One</p><p>Two</p>"},
		"line break":         {"One\nTwo", "<p>One<br>Two</p>"},
		"bullets after text": {"Bring:\n- Cups\n- Plates", "<p>Bring:</p><ul><li>Cups</li><li>Plates</li></ul>"},
		"author's numbers":   {"3. March", `<ol><li value="3">March</li></ol>`},
		"markup":             {"<script>alert(1)</script>", "<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>"},
		"script address":     {"javascript:alert(1)", "<p>javascript:alert(1)</p>"},
		"web address":        {"See https://example.org/a.", `<p>See <a href="https://example.org/a">https://example.org/a</a>.</p>`},
		"bare web address":   {"www.example.org", `<p><a href="https://www.example.org">www.example.org</a></p>`},
		"e-mail address":     {"Ask hall@example.org.", `<p>Ask <a href="mailto:hall@example.org">hall@example.org</a>.</p>`},
		"phone number":       {"Call 0555 0142.", `<p>Call <a href="tel:05550142">0555 0142</a>.</p>`},
		"date and time":      {"On 01.02.2027 at 08:00", "<p>On 01.02.2027 at 08:00</p>"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, renderText(t, testCase.text))
		})
	}
}
