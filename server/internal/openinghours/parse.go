package openinghours

import (
	"cmp"
	"slices"
	"time"
)

type week [daysPerWeek][]interval

// Parse reads text such as "Mo-Fr 8-12, 14-18; Sa 9-13" into slots ordered by weekday and time.
// It reports false unless every word is understood and the text has exactly one meaning.
func Parse(text string) ([]Slot, bool) {
	stream := newTokenStream(text)
	var schedule week
	for stream.peekToken(0) != "" {
		if !schedule.readRule(stream) {
			return nil, false
		}
		stream.acceptToken(tokenList)
	}
	return schedule.toSlots()
}

// readRule consumes weekdays with their hours. Hours add to earlier rules; "closed" replaces them.
func (schedule *week) readRule(stream *tokenStream) bool {
	weekdays := stream.readWeekdays()
	if weekdays == nil {
		return false
	}
	if stream.acceptToken(tokenClosed) {
		for _, weekday := range weekdays {
			schedule[weekday] = nil
		}
		return true
	}
	intervals, isValid := stream.readIntervals()
	for _, weekday := range weekdays {
		schedule[weekday] = append(schedule[weekday], intervals...)
	}
	return isValid
}

// toSlots reports false for an empty week and for hours that contradict each other.
func (schedule *week) toSlots() ([]Slot, bool) {
	var slots []Slot
	for weekday, intervals := range schedule {
		slices.SortFunc(intervals, func(left, right interval) int { return cmp.Compare(left.start, right.start) })
		for index, period := range intervals {
			if index > 0 && period.start < intervals[index-1].end {
				return nil, false
			}
			slots = append(slots, period.toSlot(time.Weekday(weekday)))
		}
	}
	return slots, len(slots) > 0
}
