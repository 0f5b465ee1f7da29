package importfile

// Outcome says what an import does with one row.
type Outcome string

// The outcomes of a row.
const (
	Added     Outcome = "added"
	Changed   Outcome = "changed"
	Unchanged Outcome = "unchanged"
	Skipped   Outcome = "skipped"
)

// Row reports on one spreadsheet row or one waste date, in the maintainer's language.
type Row struct {
	// Number is the row number that a spreadsheet program shows; it is 0 for a calendar.
	Number               int
	Label                string
	Outcome              Outcome
	Notes                []string
	OverwritesManualEdit bool
}

// CountOutcomes returns the number of rows for each outcome.
func CountOutcomes(rows []Row) map[Outcome]int {
	counts := map[Outcome]int{}
	for _, row := range rows {
		counts[row.Outcome]++
	}
	return counts
}
