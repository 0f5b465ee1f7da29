package news

import (
	"regexp"
	"strings"
	"unicode"
)

const maxTeaserLength = 160

var bulletMarker = regexp.MustCompile(`(?m)^[ \t]*[-*•][ \t]+`)

// BuildTeaser returns the start of body on one line. It cuts after a whole word, unless that would
// drop more than half of the teaser.
func BuildTeaser(body string) string {
	text := collapseWhitespace(bulletMarker.ReplaceAllString(takeWords(body, maxTeaserLength), "• "))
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

// takeWords returns a start of text that ends after a word and has more than minLength characters
// besides whitespace, or all of text.
func takeWords(text string, minLength int) string {
	length := 0
	for index, character := range text {
		if !unicode.IsSpace(character) {
			length++
		} else if length > minLength {
			return text[:index]
		}
	}
	return text
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
