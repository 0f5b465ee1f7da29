package openinghours

import (
	"regexp"
	"strconv"
	"strings"
)

const (
	noon = 12 * minutesPerHour
	// An opening time such as "2" or "3:30" more probably means the afternoon than the night.
	earliestUnambiguousOpening = 5 * minutesPerHour
)

var timePattern = regexp.MustCompile(`^([01]?\d|2[0-4])(?:[:.]([0-5]\d))?$`)

type timeOfDay struct {
	minutes     int
	hasMeridiem bool
	// isAmbiguous is set when the spelling fits both the 12-hour and the 24-hour clock.
	isAmbiguous bool
}

// readIntervals consumes a list such as "8-12, 14-18" and reports whether it is valid.
func (stream *tokenStream) readIntervals() ([]interval, bool) {
	if stream.acceptToken(tokenAllDay) {
		return []interval{{start: 0, end: minutesPerDay}}, true
	}
	var intervals []interval
	for timePattern.MatchString(stream.peekToken(0)) {
		next, isValid := stream.readInterval()
		if !isValid || len(intervals) > 0 && next.start < intervals[len(intervals)-1].end {
			return nil, false
		}
		intervals = append(intervals, next)
		stream.acceptToken(tokenList)
	}
	return intervals, len(intervals) > 0
}

func (stream *tokenStream) readInterval() (interval, bool) {
	opening, isValid := stream.readTime()
	if !isValid || opening.minutes == minutesPerDay || !stream.acceptToken(tokenRange) {
		return interval{}, false
	}
	closing, isValid := stream.readTime()
	if !isValid || isAmbiguousInterval(opening, closing) {
		return interval{}, false
	}
	if closing.minutes <= opening.minutes {
		closing.minutes += minutesPerDay
	}
	return interval{start: opening.minutes, end: closing.minutes}, true
}

// isAmbiguousInterval recognizes "9-5", "2-6" and "6-9 pm", which the two clocks read differently.
func isAmbiguousInterval(opening, closing timeOfDay) bool {
	if opening.isAmbiguous && (closing.hasMeridiem || closing.isAmbiguous && opening.minutes < earliestUnambiguousOpening) {
		return true
	}
	if closing.isAmbiguous && opening.hasMeridiem {
		return true
	}
	return closing.isAmbiguous && closing.minutes <= opening.minutes && opening.minutes < noon+minutesPerHour
}

func (stream *tokenStream) readTime() (timeOfDay, bool) {
	match := timePattern.FindStringSubmatch(stream.peekToken(0))
	if match == nil {
		return timeOfDay{}, false
	}
	stream.skipTokens(1)
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi("0" + match[2])
	minutes := hour*minutesPerHour + minute
	fitsTwelveHourClock := hour >= 1 && hour <= 12
	switch {
	case stream.acceptToken("am"):
		return timeOfDay{minutes: minutes % noon, hasMeridiem: true}, fitsTwelveHourClock
	case stream.acceptToken("pm"):
		return timeOfDay{minutes: minutes%noon + noon, hasMeridiem: true}, fitsTwelveHourClock
	}
	isAmbiguous := fitsTwelveHourClock && !strings.HasPrefix(match[1], "0")
	return timeOfDay{minutes: minutes, isAmbiguous: isAmbiguous}, minutes <= minutesPerDay
}
