package publicpage

import (
	"html/template"
	"regexp"
	"strings"
)

type blockKind string

const (
	blockParagraph blockKind = "paragraph"
	blockBullets   blockKind = "bullets"
	blockNumbers   blockKind = "numbers"
)

var (
	bulletMarker = regexp.MustCompile(`^[-*•]\s+`)
	numberMarker = regexp.MustCompile(`^(\d{1,2})\.\s+`)
	// A web address ends before trailing punctuation. A phone number starts with + or 0 and has at
	// least seven digits; it has no dots, so that a date is not taken for one.
	linkPattern = regexp.MustCompile(`(?P<web>(?:https?://|www\.)[^\s<>"]*[^\s<>".,;:!?)])` +
		`|(?P<mail>[\pL\d._+-]+@[\pL\d-]+(?:\.[\pL\d-]+)+)` +
		`|(?P<phone>(?:\+|\b0)(?:(?:[ /-]| / )?\d){6,14}\b)`)
	nonDialCharacters = regexp.MustCompile(`[^+\d]`)
)

// block is a paragraph or a list. Each line of a list is one item.
type block struct {
	Kind  blockKind
	Lines []line
}

type line struct {
	// Number is the author's own number of an item in a numbered list.
	Number string
	Spans  []span
}

// span is a run of text, which is a link if URL is set.
type span struct {
	Text string
	URL  template.URL
}

// parseText splits plain text into blocks. A blank line ends a block, and "- " or "1. " starts a
// list item.
func parseText(text string) []block {
	var blocks []block
	isBlockOpen := false
	for rawLine := range strings.Lines(text) {
		content := strings.TrimSpace(rawLine)
		if content == "" {
			isBlockOpen = false
			continue
		}
		kind, parsed := parseLine(content)
		if !isBlockOpen || blocks[len(blocks)-1].Kind != kind {
			blocks = append(blocks, block{Kind: kind})
			isBlockOpen = true
		}
		current := &blocks[len(blocks)-1]
		current.Lines = append(current.Lines, parsed)
	}
	return blocks
}

func parseLine(content string) (blockKind, line) {
	if marker := bulletMarker.FindString(content); marker != "" {
		return blockBullets, line{Spans: splitLinks(content[len(marker):])}
	}
	if match := numberMarker.FindStringSubmatch(content); match != nil {
		return blockNumbers, line{Number: match[1], Spans: splitLinks(content[len(match[0]):])}
	}
	return blockParagraph, line{Spans: splitLinks(content)}
}

func splitLinks(text string) []span {
	var spans []span
	offset := 0
	for _, match := range linkPattern.FindAllStringSubmatchIndex(text, -1) {
		start, end := match[0], match[1]
		url := template.URL(buildLinkURL(text[start:end], match)) //nolint:gosec // Only http, https, mailto and tel result.
		spans = append(spans, span{Text: text[offset:start]}, span{Text: text[start:end], URL: url})
		offset = end
	}
	return append(spans, span{Text: text[offset:]})
}

func buildLinkURL(text string, match []int) string {
	hasGroup := func(name string) bool { return match[2*linkPattern.SubexpIndex(name)] >= 0 }
	switch {
	case hasGroup("mail"):
		return "mailto:" + text
	case hasGroup("phone"):
		return "tel:" + nonDialCharacters.ReplaceAllString(text, "")
	case strings.HasPrefix(text, "www."):
		return "https://" + text
	default:
		return text
	}
}
