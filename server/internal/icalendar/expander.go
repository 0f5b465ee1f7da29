package icalendar

import (
	"slices"
	"time"

	"belfry/server/internal/importfile"
	"belfry/server/internal/localdate"
)

// expander turns events into occurrences and stops as soon as the file exceeds the limit.
type expander struct {
	localTime  time.Time
	startCount int
}

func (e *expander) expandSeries(group *series) ([]Occurrence, error) {
	if group.isCancelled() {
		return nil, nil
	}
	var occurrences []Occurrence
	for _, master := range group.masters {
		if master.isCancelled {
			continue
		}
		starts, err := e.listStarts(master)
		if err != nil {
			return nil, err
		}
		occurrences = append(occurrences, e.excludeDates(master, starts)...)
	}
	return group.applyOverrides(occurrences, e.localTime.Location()), nil
}

func (e *expander) listStarts(master event) ([]time.Time, error) {
	lastYear := max(e.localTime.Year(), master.start.Year()) + 1
	horizon := time.Date(lastYear, time.December, 31, 23, 59, 59, 0, e.localTime.Location())
	starts := append([]time.Time{master.start}, master.additions...)
	for _, rule := range master.rules {
		if e.startCount+len(starts) > importfile.MaxItems {
			break
		}
		expanded, err := expandRule(master, rule, horizon, importfile.MaxItems+1)
		if err != nil {
			return nil, newInvalidEventError(master.summary, "RRULE", err)
		}
		starts = append(starts, slices.DeleteFunc(expanded, master.start.Equal)...)
	}
	e.startCount += len(starts)
	if e.startCount > importfile.MaxItems {
		return nil, ErrTooManyOccurrences
	}
	return starts, nil
}

// excludeDates matches EXDATE by calendar day, because providers often omit its time of day.
func (e *expander) excludeDates(master event, starts []time.Time) []Occurrence {
	zone := e.localTime.Location()
	isExcluded := map[time.Time]bool{}
	for _, exclusion := range master.exclusions {
		isExcluded[localdate.FromTime(exclusion, zone)] = true
	}
	var occurrences []Occurrence
	for _, start := range starts {
		if date := localdate.FromTime(start, zone); !isExcluded[date] {
			occurrences = append(occurrences, Occurrence{Summary: master.summary, Date: date})
		}
	}
	return occurrences
}
