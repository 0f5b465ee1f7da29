package openinghours

import (
	"slices"
	"strings"
	"time"
)

var weekdayNames = [daysPerWeek][]string{
	time.Sunday:    {"su", "sun", "sunday", "so", "sonntag"},
	time.Monday:    {"mo", "mon", "monday", "montag"},
	time.Tuesday:   {"tu", "tue", "tuesday", "di", "dienstag"},
	time.Wednesday: {"we", "wed", "wednesday", "mi", "mittwoch"},
	time.Thursday:  {"th", "thu", "thur", "thursday", "do", "donnerstag"},
	time.Friday:    {"fr", "fri", "friday", "freitag"},
	time.Saturday:  {"sa", "sat", "saturday", "samstag", "sonnabend"},
}

// readWeekdays consumes a list such as "Mo-Mi, Fr". It returns nil when no valid list follows.
func (stream *tokenStream) readWeekdays() []time.Weekday {
	var weekdays []time.Weekday
	for {
		group := stream.readWeekdayGroup()
		if group == nil {
			return weekdays
		}
		weekdays = append(weekdays, group...)
		stream.acceptToken(tokenList)
	}
}

func (stream *tokenStream) readWeekdayGroup() []time.Weekday {
	switch {
	case stream.acceptToken("daily", "täglich", "taeglich", "tgl"):
		return listWeekdays(time.Sunday, time.Saturday)
	case stream.acceptToken("weekdays", "wochentags"):
		return listWeekdays(time.Monday, time.Friday)
	case stream.acceptToken("weekend", "weekends", "wochenende"):
		return listWeekdays(time.Saturday, time.Sunday)
	}
	first, found := findWeekday(stream.peekToken(0))
	if !found {
		return nil
	}
	if last, found := findWeekday(stream.peekToken(2)); found && stream.peekToken(1) == tokenRange {
		stream.skipTokens(3)
		return listWeekdays(first, last)
	}
	stream.skipTokens(1)
	return []time.Weekday{first}
}

// findWeekday also accepts the plural or adverb: "Mondays", "montags".
func findWeekday(token string) (time.Weekday, bool) {
	for weekday, names := range weekdayNames {
		if slices.Contains(names, strings.TrimSuffix(token, "s")) {
			return time.Weekday(weekday), true
		}
	}
	return 0, false
}

func listWeekdays(first, last time.Weekday) []time.Weekday {
	weekdays := []time.Weekday{first}
	for weekday := first; weekday != last; {
		weekday = (weekday + 1) % daysPerWeek
		weekdays = append(weekdays, weekday)
	}
	return weekdays
}
