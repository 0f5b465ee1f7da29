package board

import "strings"

const excerptLength = 120

// GetExcerpt returns the start of text on one line, for notifications, logs and link previews.
func GetExcerpt(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= excerptLength {
		return string(characters)
	}
	return strings.TrimSpace(string(characters[:excerptLength-1])) + "…"
}

// trimToNil returns nil for text that is blank.
func trimToNil(text string) *string {
	if trimmed := strings.TrimSpace(text); trimmed != "" {
		return &trimmed
	}
	return nil
}
