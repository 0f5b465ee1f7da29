package directoryimport

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"belfry/server/internal/directory"
)

const degreesExpression = `([+-]?\d{1,3}[.,]\d+)°?`

var (
	coordinatesPattern = regexp.MustCompile(`^[(\[]?` + degreesExpression + `\s*[,;/ ]\s*` + degreesExpression + `[)\]]?$`)
	degreesPattern     = regexp.MustCompile(`^[+-]?\d{1,3}(?:[.,]\d+)?(?:[eE][+-]?\d+)?$`)
	bareHostPattern    = regexp.MustCompile(`^[\pL\d-]+(?:\.[\pL\d-]+)*\.\pL{2,}(?:[/?#]|$)`)
	// A spreadsheet that takes a postal code for a quantity shows it as "91,234".
	groupedPostalCodePattern = regexp.MustCompile(`^(\d{1,2})[,.\p{Zs}'](\d{3})$`)
	// The apostrophe is how a spreadsheet user keeps a leading zero.
	phonePrefixPattern = regexp.MustCompile(`(?i)^(?:'|tel(?:efon)?\.?:?|phone:?)\s*`)
)

func parsePhone(text string) (string, bool) {
	phone := phonePrefixPattern.ReplaceAllString(text, "")
	return phone, directory.IsValidPhone(phone)
}

func parseEmail(text string) (string, bool) {
	email := strings.TrimPrefix(text, "mailto:")
	return email, directory.IsValidEmail(email)
}

// parseWebsite reads "www.example.org" as an https address.
func parseWebsite(text string) (string, bool) {
	if bareHostPattern.MatchString(text) {
		text = "https://" + text
	}
	return directory.NormalizeWebsite(text)
}

// splitCoordinates splits "49.62, 10.42" or "49,62; 10,42" into latitude and longitude.
func splitCoordinates(text string) (latitude, longitude string) {
	if match := coordinatesPattern.FindStringSubmatch(text); match != nil {
		return match[1], match[2]
	}
	return "", ""
}

// parseDegrees accepts a decimal point or comma, and refuses values beyond ±limit.
func parseDegrees(text string, limit float64) (float64, bool) {
	text = strings.NewReplacer("°", "", "−", "-").Replace(text)
	degrees, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return degrees, err == nil && degreesPattern.MatchString(text) && math.Abs(degrees) <= limit
}

// joinAddress returns "Street 1, 12345 Town", leaving out what is empty.
func joinAddress(street, postalCode, city string) string {
	postalCode = groupedPostalCodePattern.ReplaceAllString(postalCode, "$1$2")
	return strings.Trim(street+", "+strings.TrimSpace(postalCode+" "+city), ", ")
}
