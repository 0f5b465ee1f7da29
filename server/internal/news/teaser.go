package news

import (
	"regexp"
	"strings"
)

const maxTeaserLength = 160

var bulletMarker = regexp.MustCompile(`(?m)^[ \t]*[-*•][ \t]+`)

// BuildTeaser returns the start of body on one line. It cuts after a whole word, unless that would
// drop more than half of the teaser.
func BuildTeaser(body string) string {
	text := collapseWhitespace(bulletMarker.ReplaceAllString(body, "• "))
	characters := []rune(text)
	if len(characters) <= maxTeaserLength {
		return text
	}
	start := string(characters[:maxTeaserLength-1])
	if index := strings.LastIndex(start, " "); index > len(start)/2 {
		start = strings.TrimRight(start[:index], " .,;:•")
	}
	return start + "…"
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
