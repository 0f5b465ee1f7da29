package directory

import (
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"

	"belfry/server/internal/apperror"
)

var (
	// "*" and "#" are left out: dialled together, they run commands on the phone.
	phonePattern = regexp.MustCompile(`^\(?\+?(?:[\p{Zs}()/.\-–]*\d){3,}\)?$`)
	validate     = validator.New()
)

// IsValidPhone reports whether text is one phone number that can be dialled.
func IsValidPhone(text string) bool {
	return phonePattern.MatchString(text)
}

// IsValidEmail reports whether text is one e-mail address.
func IsValidEmail(text string) bool {
	return validate.Var(text, "email") == nil
}

// NormalizeWebsite lower-cases the scheme, and reports whether text is an http or https address.
// Credentials are refused, because "https://bank.example@evil.example" disguises its host.
func NormalizeWebsite(text string) (string, bool) {
	address, err := url.Parse(text)
	if err != nil || address.Hostname() == "" || address.User != nil || strings.ContainsFunc(text, unicode.IsSpace) {
		return "", false
	}
	return address.Scheme + text[len(address.Scheme):], address.Scheme == "http" || address.Scheme == "https"
}

// normalizeEntry trims the texts and checks the rules that the contract's schema cannot state.
func normalizeEntry(entry *Entry) error {
	for _, text := range []*string{
		&entry.Name, &entry.Description, &entry.Phone, &entry.Email, &entry.Website, &entry.Address, &entry.OpeningHoursText,
	} {
		*text = strings.TrimSpace(*text)
	}
	failure := apperror.ErrValidation
	check := func(isValid bool, field string, code apperror.Code) {
		if !isValid {
			failure = failure.WithField(field, code, nil)
		}
	}
	check(entry.Name != "", "name", "required")
	check(entry.Phone == "" || IsValidPhone(entry.Phone), "phone", "invalid_phone")
	check(entry.Email == "" || IsValidEmail(entry.Email), "email", "invalid_email")
	check(!entry.Event.EndsBeforeStart(), "event.end", "ends_before_start")
	for index, period := range entry.ClosedPeriods {
		check(!period.To.Before(period.From), fmt.Sprintf("closedPeriods.%d.to", index), "ends_before_start")
	}
	if entry.Website != "" {
		website, isValid := NormalizeWebsite(entry.Website)
		check(isValid, "website", "invalid_url")
		entry.Website = website
	}
	if len(failure.Fields) > 0 {
		return failure
	}
	return nil
}
