package directoryimport

import (
	"slices"
	"strings"
	"unicode"

	"belfry/server/internal/spreadsheet"
)

// Field is what a column holds, as the contract's EntryField lists them.
type Field string

// The fields.
const (
	FieldIgnore       Field = "ignore"
	FieldCategory     Field = "category"
	FieldName         Field = "name"
	FieldDescription  Field = "description"
	FieldPhone        Field = "phone"
	FieldEmail        Field = "email"
	FieldWebsite      Field = "website"
	FieldAddress      Field = "address"
	FieldPostalCode   Field = "postal_code"
	FieldCity         Field = "city"
	FieldLatitude     Field = "latitude"
	FieldLongitude    Field = "longitude"
	FieldCoordinates  Field = "coordinates"
	FieldOpeningHours Field = "opening_hours"
	FieldEventStart   Field = "event_start"
	FieldEventEnd     Field = "event_end"
)

// Column is a column of the file and the field that it fills.
type Column struct {
	Header string
	// Sample is the first value in the column.
	Sample string
	Field  Field
}

// headerRule matches at most one column: the one whose header stands first in headers.
type headerRule struct {
	field   Field
	headers []string
}

// A field with two rules may be spread over two columns, such as street and house number.
var headerRules = []headerRule{
	newHeaderRule(FieldName, "name title titel bezeichnung businessname companyname firmenname facility einrichtung business company firma betrieb unternehmen event veranstaltung organisation organization verein institution"),
	newHeaderRule(FieldCategory, "category kategorie rubrik"),
	newHeaderRule(FieldDescription, "description beschreibung kurzbeschreibung details info comments comment notes bemerkung bemerkungen anmerkung anmerkungen hinweis hinweise"),
	newHeaderRule(FieldPhone, "phone phonenumber telephone telephonenumber telefon telefonnummer telefonnr tel telnr rufnummer mobile mobil handy"),
	newHeaderRule(FieldEmail, "email emailaddress emailadresse mail mailadresse"),
	newHeaderRule(FieldWebsite, "website webseite homepage internet internetseite internetadresse web www url link"),
	newHeaderRule(FieldAddress, "address adresse anschrift streetaddress street strasse str strassehausnummer strasseundhausnummer strassenr venue veranstaltungsort"),
	newHeaderRule(FieldAddress, "housenumber hausnummer hausnr hnr"),
	newHeaderRule(FieldPostalCode, "postalcode postcode zip zipcode plz postleitzahl"),
	newHeaderRule(FieldCity, "city town ort plzort stadt gemeinde village ortsteil"),
	newHeaderRule(FieldLatitude, "latitude lat breitengrad"),
	newHeaderRule(FieldLongitude, "longitude lng lon long laengengrad"),
	newHeaderRule(FieldCoordinates, "coordinates koordinaten geopoint geopoint2d latlng latlon gps"),
	newHeaderRule(FieldOpeningHours, "openinghours openingtimes oeffnungszeiten oeffnungszeit sprechzeiten businesshours hours zeiten zeitraum"),
	newHeaderRule(FieldEventStart, "eventstart startdate startdatum date datum termin"),
	newHeaderRule(FieldEventStart, "start begin beginn anfang starttime startzeit time uhrzeit von"),
	newHeaderRule(FieldEventEnd, "eventend enddate enddatum"),
	newHeaderRule(FieldEventEnd, "end ende endtime endzeit bis"),
}

var umlauts = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "ß", "ss")

func newHeaderRule(field Field, headers string) headerRule {
	return headerRule{field: field, headers: strings.Fields(headers)}
}

// normalizeLabel makes "Phone number", "phone_number" and "PhoneNumber:" equal.
func normalizeLabel(label string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, umlauts.Replace(strings.ToLower(label)))
}

func isKnownHeader(text string) bool {
	header := normalizeLabel(text)
	return slices.ContainsFunc(headerRules, func(rule headerRule) bool { return slices.Contains(rule.headers, header) })
}

// matchColumns applies overrides, the maintainer's fields by column index, and matches the other
// columns by header to the fields that overrides leaves free.
func matchColumns(table spreadsheet.Table, overrides map[int]Field) []Column {
	columns := listColumns(table)
	headers := make([]string, len(columns))
	isOverridden := map[Field]bool{}
	for index := range columns {
		if field, found := overrides[index]; found {
			columns[index].Field = field
			isOverridden[field] = true
		} else {
			headers[index] = normalizeLabel(columns[index].Header)
		}
	}
	for _, rule := range headerRules {
		if index := rule.findColumn(headers); index >= 0 && (!isOverridden[rule.field] || isJoined(rule.field)) {
			columns[index].Field = rule.field
		}
	}
	return columns
}

func (rule headerRule) findColumn(headers []string) int {
	for _, header := range rule.headers {
		if index := slices.Index(headers, header); index >= 0 {
			return index
		}
	}
	return -1
}

// listColumns includes columns that have values but no header.
func listColumns(table spreadsheet.Table) []Column {
	columns := make([]Column, len(table.Header.Cells))
	for _, row := range table.Rows {
		for index, cell := range row.Cells {
			if cell.Text == "" {
				continue
			}
			columns = append(columns, make([]Column, max(index+1-len(columns), 0))...)
			if columns[index].Sample == "" {
				columns[index].Sample = cell.Text
			}
		}
	}
	for index := range columns {
		columns[index].Header = table.Header.GetCell(index).Text
		columns[index].Field = FieldIgnore
	}
	return columns
}
