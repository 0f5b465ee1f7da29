package openinghours_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/openinghours"
)

func formatSlots(slots []openinghours.Slot) string {
	parts := make([]string, len(slots))
	for index, slot := range slots {
		parts[index] = fmt.Sprintf("%.3s %s-%s", slot.Weekday, slot.Open, slot.Close)
	}
	return strings.Join(parts, ", ")
}

func TestParse_ReadsUnambiguousText(t *testing.T) {
	cases := map[string]struct{ text, expected string }{
		"weekday range":         {"Mo-Mi 08:00-18:00", "Mon 08:00-18:00, Tue 08:00-18:00, Wed 08:00-18:00"},
		"range across Sunday":   {"Sat–Sun 10–16", "Sun 10:00-16:00, Sat 10:00-16:00"},
		"weekday list":          {"Di., Do.: 9.30 - 12 Uhr", "Tue 09:30-12:00, Thu 09:30-12:00"},
		"lunch break":           {"montags von 8 bis 12 und 14 bis 18 Uhr", "Mon 08:00-12:00, Mon 14:00-18:00"},
		"one rule a line":       {"Mon 8-12\nFri 9-13", "Mon 08:00-12:00, Fri 09:00-13:00"},
		"additional afternoon":  {"Mi-Do 8-12; Do 14-18", "Wed 08:00-12:00, Thu 08:00-12:00, Thu 14:00-18:00"},
		"closed day":            {"Mo-Mi 11-22, Di Ruhetag", "Mon 11:00-22:00, Wed 11:00-22:00"},
		"past midnight":         {"Fr 18-2", "Fri 18:00-02:00"},
		"until midnight":        {"Fr 18:00-24:00", "Fri 18:00-00:00"},
		"twelve-hour clock":     {"Tuesday 9 a.m. to 5:30pm", "Tue 09:00-17:30"},
		"twelve-hour midnight":  {"Fri 12pm-12am", "Fri 12:00-00:00"},
		"all day":               {"Sunday open 24 hours", "Sun 00:00-00:00"},
		"early bakery schedule": {"Sa 4:30-13:00", "Sat 04:30-13:00"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, isReadable := openinghours.Parse(testCase.text)

			require.True(t, isReadable)
			assert.Equal(t, testCase.expected, formatSlots(actual))
		})
	}
}

func TestParse_ExpandsAlwaysOpenToEveryWeekday(t *testing.T) {
	actual, _ := openinghours.Parse("24/7")

	assert.Len(t, actual, 7)
}

func TestParse_NeverGuesses(t *testing.T) {
	cases := map[string]string{
		"no weekdays":            "07:30-16:30",
		"no hours":               "Mo-Fr",
		"no closing time":        "Mo ab 17 Uhr",
		"unknown words":          "Mo-Fr 8-12 und nach Vereinbarung",
		"ordinal weekday":        "1. Samstag 9-12",
		"dates":                  "29.11.-01.12.2024; 13-20 Uhr",
		"implied afternoon":      "Mon-Fri 9-5",
		"implied second slot":    "Mon 9-12, 5-8",
		"one meridiem":           "Mon 6-9 pm",
		"contradicting rules":    "Mo-Fr 8-18, Mi 8-12",
		"hour out of range":      "Mo 8-25",
		"closed without a day":   "closed",
		"unfinished day range":   "Mo- 8-12",
		"minutes after midnight": "Mo 8-24:30",
	}
	for name, text := range cases {
		t.Run(name, func(t *testing.T) {
			_, isReadable := openinghours.Parse(text)

			assert.False(t, isReadable)
		})
	}
}

func FuzzParse(f *testing.F) {
	f.Add("Mo-Fr 8-12, 14-18; Sa 9am-1pm; So geschlossen")
	f.Fuzz(func(t *testing.T, text string) {
		slots, _ := openinghours.Parse(text)
		for _, slot := range slots {
			assert.Regexp(t, `^(([01]\d|2[0-3]):[0-5]\d){2}$`, slot.Open+slot.Close)
		}
	})
}
