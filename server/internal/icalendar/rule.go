package icalendar

import (
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/teambition/rrule-go"
)

const maxRuleLength = 500

var (
	errExclusionRule = errors.New("EXRULE is not part of RFC 5545")
	errSubDailyRule  = errors.New("RRULE repeats more than once a day")
	errEmptyRule     = errors.New("RRULE matches no date")

	untilDatePattern = regexp.MustCompile(`UNTIL=(\d{8})(T\d{6}Z?)?`)
)

// expandRule returns at most limit starts. A rule without COUNT or UNTIL ends at horizon.
func expandRule(source event, rule string, horizon time.Time, limit int) (starts []time.Time, err error) {
	// rrule-go panics on ordinals that no month has, such as BYDAY=53MO.
	defer func() {
		if cause := recover(); cause != nil {
			starts, err = nil, fmt.Errorf("expand RRULE %q: %v", rule, cause)
		}
	}()
	options, err := parseRule(source, rule)
	if err != nil {
		return nil, err
	}
	until := options.Until
	if until.IsZero() && options.Count <= 0 {
		until = horizon
	}
	// UNTIL is applied below, so that a rule without any match, which takes the library long to
	// exhaust, differs from one that ends early and is refused at once.
	options.Until = time.Time{}
	recurrence, err := rrule.NewRRule(*options)
	if err != nil {
		return nil, err
	}
	next := recurrence.Iterator()
	start, found := next()
	if !found {
		return nil, errEmptyRule
	}
	// DTSTART counts as the first occurrence even where the rule does not match it.
	if options.Count > 0 && !start.Equal(source.start) {
		limit = min(limit, options.Count-1)
	}
	for ; found && len(starts) < limit && (until.IsZero() || !start.After(until)); start, found = next() {
		starts = append(starts, start)
	}
	return starts, nil
}

func parseRule(source event, rule string) (*rrule.ROption, error) {
	if len(rule) > maxRuleLength {
		return nil, fmt.Errorf("RRULE is longer than %d bytes", maxRuleLength)
	}
	// An UNTIL date includes its whole day; so does any UNTIL of an all-day event.
	if match := untilDatePattern.FindStringSubmatch(rule); match != nil && (source.isAllDay || match[2] == "") {
		rule = strings.Replace(rule, match[0], "UNTIL="+match[1]+"T235959", 1)
	}
	options, err := rrule.StrToROptionInLocation(strings.TrimSuffix(rule, ";"), source.start.Location())
	if err != nil {
		return nil, err
	}
	// rrule-go never returns from some hourly rules.
	if options.Freq > rrule.DAILY || max(len(options.Byhour), len(options.Byminute), len(options.Bysecond)) > 1 {
		return nil, errSubDailyRule
	}
	options.Dtstart = source.start
	return options, nil
}
