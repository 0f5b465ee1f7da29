package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// ContainsPattern returns a LIKE pattern that matches text literally, anywhere in a value. To
// ignore case and accents, write: normalize_text(column) LIKE normalize_text(?).
func ContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
