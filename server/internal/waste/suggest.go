package waste

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

type typePattern struct {
	wasteType Type
	pattern   *regexp.Regexp
}

var (
	umlauts = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")

	// Providers append the address to a summary, and "Gartenstraße" names no waste.
	streetPattern = regexp.MustCompile(`[a-z]*(?:strasse|str\.|weg|gasse|allee|platz)\b|[a-z]+ (?:street|road|lane)\b`)
	// A summary such as "Keine Biotonne" announces that nothing is collected.
	cancellationPattern = regexp.MustCompile(`\b(?:keine?|entfaellt|faellt aus|no (?:[a-z]+ ){0,2}collections?|cancell?ed)\b`)
	partSeparator       = regexp.MustCompile(`[/+,;&]| und | and `)

	namePatterns = []typePattern{
		{Residual, regexp.MustCompile(`\brest(?:m|ab|ton|\b)|haus(?:mue?ll|abf)|kehricht|residual|general waste|household waste|refuse|rubbish|garbage|trash|landfill|non-recyclable`)},
		{Organic, regexp.MustCompile(`\bbio|kompost|organic|food|compost`)},
		{Paper, regexp.MustCompile(`papier|pappe|karton|\bppk\b|paper|cardboard`)},
		{Packaging, regexp.MustCompile(`\bgelb(?:e[rn]? ?(?:s[ae]+ck|ton)|\b)|wertstoff(?:ton|s[ae]+ck|e\b)|verpackung|leichtstoff|\blvp\b|plasti[ck]|kunststoff|packaging|recycling|\brecyclables`)},
		{Glass, regexp.MustCompile(`glass?\b|glas(?:ton|samm|abf|cont)`)},
		{Garden, regexp.MustCompile(`grue?n(?:abf|schnitt|gut)|gartenabf|(?:strauch|baum|hecken|ast)schnitt|\blaub(?:\b|s[ae]|ton|abf)|haecksel|garden|green waste|yard waste`)},
		{Bulky, regexp.MustCompile(`sperr(?:mue?ll|gut|abf)|bulky`)},
		{Hazardous, regexp.MustCompile(`schadstoff|(?:sonder|problem|gift)(?:mue?ll|abf|stoff)|(?:umwelt|gift)mobil|hazardous`)},
		{ChristmasTree, regexp.MustCompile(`(?:weihnachts|christ|tannen)bae?um|(?:christmas|xmas) tree`)},
		{Other, regexp.MustCompile(`altreifen|elektro|schrott|altmetall|altkleider|altholz|textil|windel|scrap|electrical|e-waste|tyres`)},
	}

	// Colours differ by region, so they count only where a part of the summary names no waste.
	colorPatterns = []typePattern{
		{Residual, regexp.MustCompile(`(?:graue|schwarze) tonne|(?:black|gr[ae]y) bin`)},
		{Organic, regexp.MustCompile(`braune tonne|brown bin`)},
		{Paper, regexp.MustCompile(`blaue tonne|blue bin`)},
		{Packaging, regexp.MustCompile(`yellow (?:bin|bag|sack)`)},
	}
)

// SuggestTypes returns the waste types that an English or German event summary names. It returns
// none for a holiday or any other text that it does not recognize.
func SuggestTypes(summary string) []Type {
	text := umlauts.Replace(norm.NFC.String(strings.ToLower(summary)))
	text = streetPattern.ReplaceAllString(text, "")
	isNamed := map[Type]bool{}
	for _, part := range partSeparator.Split(text, -1) {
		if !cancellationPattern.MatchString(part) && !markMatches(isNamed, namePatterns, part) {
			markMatches(isNamed, colorPatterns, part)
		}
	}
	types := []Type{}
	for _, candidate := range namePatterns {
		if isNamed[candidate.wasteType] {
			types = append(types, candidate.wasteType)
		}
	}
	return types
}

func markMatches(isNamed map[Type]bool, patterns []typePattern, text string) (hasMatch bool) {
	for _, candidate := range patterns {
		if candidate.pattern.MatchString(text) {
			isNamed[candidate.wasteType], hasMatch = true, true
		}
	}
	return hasMatch
}
