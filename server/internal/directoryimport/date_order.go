package directoryimport

import (
	"regexp"
	"slices"
	"strconv"
)

const monthsPerYear = 12

var (
	commonDateLayouts = []string{
		"2006-1-2", "2006/1/2", "20060102", "2.1.2006", "2. 1. 2006", "2.1.06", "2-Jan-2006", "2-Jan-06",
		"2 Jan 2006", "2 January 2006", "2. Jan 2006", "2. January 2006", "Jan 2 2006", "January 2 2006",
	}
	dayFirstLayouts   = []string{"2/1/2006", "2/1/06", "2-1-2006"}
	monthFirstLayouts = []string{"1/2/2006", "1/2/06", "1-2-2006"}

	swappableDatePattern = regexp.MustCompile(`^(\d{1,2})[/-](\d{1,2})[/-]\d`)
)

// chooseDateLayouts reads every date of a file in the one order that some of them prove, as
// "20/05/2027" does. Without such proof it returns both orders, and "01/02/2027" is ambiguous.
func chooseDateLayouts(rows []map[Field]string) []string {
	var isDayFirst, isMonthFirst bool
	for _, texts := range rows {
		for _, field := range []Field{FieldEventStart, FieldEventEnd} {
			if match := swappableDatePattern.FindStringSubmatch(texts[field]); match != nil {
				first, _ := strconv.Atoi(match[1])
				second, _ := strconv.Atoi(match[2])
				isDayFirst = isDayFirst || first > monthsPerYear
				isMonthFirst = isMonthFirst || second > monthsPerYear
			}
		}
	}
	switch {
	case isDayFirst == isMonthFirst:
		return slices.Concat(commonDateLayouts, dayFirstLayouts, monthFirstLayouts)
	case isDayFirst:
		return slices.Concat(commonDateLayouts, dayFirstLayouts)
	default:
		return slices.Concat(commonDateLayouts, monthFirstLayouts)
	}
}
