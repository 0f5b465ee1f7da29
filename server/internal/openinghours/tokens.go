package openinghours

import (
	"regexp"
	"slices"
	"strings"
)

const (
	tokenRange  = "-"
	tokenList   = ","
	tokenClosed = "closed"
	tokenAllDay = "allday"
)

var (
	tokenPattern  = regexp.MustCompile(`\d+(?:[:.]\d+)?|\pL+|\S`)
	allDayPattern = regexp.MustCompile(`open 24 hours|24 hours|24 stunden|rund um die uhr`)
	phrases       = strings.NewReplacer("24/7", "daily allday", "every day", "daily", "a.m.", "am", "p.m.", "pm")

	// An empty replacement drops a token that carries no meaning.
	synonyms = map[string]string{
		"–": tokenRange, "—": tokenRange, "−": tokenRange, "bis": tokenRange, "to": tokenRange,
		";": tokenList, "/": tokenList, "&": tokenList, "+": tokenList, "|": tokenList,
		"and": tokenList, "und": tokenList, "u": tokenList, "sowie": tokenList,
		"geschlossen": tokenClosed, "ruhetag": tokenClosed, "off": tokenClosed,
		"uhr": "", "h": "", "von": "", "from": "", "geöffnet": "", "open": "", ":": "", ".": "",
	}
)

type tokenStream struct {
	tokens []string
}

func newTokenStream(text string) *tokenStream {
	text = phrases.Replace(strings.Join(strings.Fields(strings.ToLower(text)), " "))
	text = allDayPattern.ReplaceAllString(text, tokenAllDay)
	stream := &tokenStream{}
	for _, token := range tokenPattern.FindAllString(text, -1) {
		if synonym, found := synonyms[token]; found {
			token = synonym
		}
		if token != "" {
			stream.tokens = append(stream.tokens, token)
		}
	}
	return stream
}

// peekToken returns the token at offset, or "" past the end.
func (stream *tokenStream) peekToken(offset int) string {
	if offset >= len(stream.tokens) {
		return ""
	}
	return stream.tokens[offset]
}

func (stream *tokenStream) skipTokens(count int) {
	stream.tokens = stream.tokens[count:]
}

// acceptToken consumes the next token if it is one of candidates.
func (stream *tokenStream) acceptToken(candidates ...string) bool {
	if !slices.Contains(candidates, stream.peekToken(0)) {
		return false
	}
	stream.skipTokens(1)
	return true
}
