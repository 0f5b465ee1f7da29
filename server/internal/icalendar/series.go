package icalendar

import (
	"maps"
	"slices"
	"time"

	"belfry/server/internal/localdate"
)

// series holds the events that share a UID. It has several masters when a provider gives all of
// its events one UID, or none.
type series struct {
	masters []event
	// overrides maps the original date of an occurrence to the event that replaces it.
	overrides map[time.Time]event
}

// groupSeries keeps only the latest revision, by SEQUENCE, of each master and each override.
func groupSeries(events []event, zone *time.Location) []*series {
	var all []*series
	byUID := map[string]*series{}
	for _, next := range events {
		group, found := byUID[next.uid]
		if !found || next.uid == "" {
			group = &series{overrides: map[time.Time]event{}}
			byUID[next.uid] = group
			all = append(all, group)
		}
		group.addEvent(next, zone)
	}
	return all
}

func (s *series) addEvent(next event, zone *time.Location) {
	switch {
	case !next.recurrenceID.IsZero():
		date := localdate.FromTime(next.recurrenceID, zone)
		if previous, found := s.overrides[date]; !found || next.sequence >= previous.sequence {
			s.overrides[date] = next
		}
	case len(s.masters) == 0 || next.sequence > s.masters[0].sequence:
		s.masters = []event{next}
	case next.sequence == s.masters[0].sequence:
		s.masters = append(s.masters, next)
	}
}

func (s *series) isCancelled() bool {
	return len(s.masters) > 0 && !slices.ContainsFunc(s.masters, func(master event) bool { return !master.isCancelled })
}

// applyOverrides replaces, moves and cancels the masters' occurrences.
func (s *series) applyOverrides(originals []Occurrence, zone *time.Location) []Occurrence {
	var occurrences []Occurrence
	var rangeStarts []time.Time
	for _, date := range slices.SortedFunc(maps.Keys(s.overrides), time.Time.Compare) {
		override := s.overrides[date]
		if !override.isCancelled {
			occurrences = append(occurrences, Occurrence{Summary: override.summary, Date: localdate.FromTime(override.start, zone)})
		}
		if override.replacesFuture {
			rangeStarts = append(rangeStarts, date)
		}
	}
	for _, original := range originals {
		if _, isReplaced := s.overrides[original.Date]; isReplaced {
			continue
		}
		earlierCount, _ := slices.BinarySearchFunc(rangeStarts, original.Date, time.Time.Compare)
		if earlierCount == 0 {
			occurrences = append(occurrences, original)
			continue
		}
		rangeStart := rangeStarts[earlierCount-1]
		if override := s.overrides[rangeStart]; !override.isCancelled {
			shift := localdate.FromTime(override.start, zone).Sub(rangeStart)
			occurrences = append(occurrences, Occurrence{Summary: override.summary, Date: original.Date.Add(shift)})
		}
	}
	return occurrences
}
