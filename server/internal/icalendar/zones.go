package icalendar

import (
	"fmt"
	"regexp"
	"time"

	ics "github.com/arran4/golang-ical"
)

// Thunderbird and Evolution prefix the zone name: "/mozilla.org/20050126_1/Europe/Berlin".
var vendorPrefixPattern = regexp.MustCompile(`^/(?:[^A-Z/][^/]*/|Tzfile/)*`)

// zoneResolver maps the TZID values of one calendar to time zones.
type zoneResolver struct {
	// localTime is the current time in the municipality's zone.
	localTime   time.Time
	definitions map[string]*ics.VTimezone
	resolved    map[string]*time.Location
}

func newZoneResolver(calendar *ics.Calendar, localTime time.Time) *zoneResolver {
	resolver := &zoneResolver{
		localTime:   localTime,
		definitions: map[string]*ics.VTimezone{},
		resolved:    map[string]*time.Location{"": localTime.Location()},
	}
	for _, definition := range calendar.Timezones() {
		resolver.definitions[getValue(&definition.ComponentBase, ics.ComponentPropertyTzid)] = definition
	}
	return resolver
}

// resolveZone returns the municipality's zone for an empty zoneID, which marks a floating time.
func (resolver *zoneResolver) resolveZone(zoneID string) (*time.Location, error) {
	if zone, found := resolver.resolved[zoneID]; found {
		return zone, nil
	}
	zone, err := resolver.loadZone(zoneID)
	if err == nil {
		resolver.resolved[zoneID] = zone
	}
	return zone, err
}

func (resolver *zoneResolver) loadZone(zoneID string) (*time.Location, error) {
	if zone := ics.WindowsTimezoneToIANA(zoneID); zone != nil {
		return zone, nil
	}
	if zone, err := time.LoadLocation(vendorPrefixPattern.ReplaceAllString(zoneID, "")); err == nil {
		return zone, nil
	}
	offset, found := findStandardOffset(resolver.definitions[zoneID])
	if !found {
		return nil, fmt.Errorf("TZID %q is neither known nor defined", zoneID)
	}
	// Outlook exports the user's own zone under names such as "Customized Time Zone".
	if offset == getStandardOffset(resolver.localTime) {
		return resolver.localTime.Location(), nil
	}
	return time.FixedZone(zoneID, offset), nil
}

// findStandardOffset returns the offset in seconds of the last STANDARD block of definition.
func findStandardOffset(definition *ics.VTimezone) (offset int, found bool) {
	if definition == nil {
		return 0, false
	}
	for _, component := range definition.Components {
		if standard, isStandard := component.(*ics.Standard); isStandard {
			parsed, err := time.Parse("-0700", getValue(&standard.ComponentBase, "TZOFFSETTO"))
			_, offset = parsed.Zone()
			found = err == nil
		}
	}
	return offset, found
}

func getStandardOffset(localTime time.Time) int {
	if localTime.IsDST() {
		_, localTime = localTime.ZoneBounds()
	}
	_, offset := localTime.Zone()
	return offset
}
