// Package importfile holds what the waste and directory imports share: limits, text decoding and
// the report of what an import changes.
package importfile

import (
	"bytes"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"belfry/server/internal/apperror"
)

const (
	// MaxItems limits the rows of a spreadsheet and the occurrences of a calendar.
	MaxItems = 10_000
	// InsertBatchSize keeps an INSERT below PostgreSQL's limit of 65,535 parameters.
	InsertBatchSize = 1000
)

// Encoding names the character encoding of a file that has no byte order mark. The zero value
// means UTF-8.
type Encoding string

// Windows1252 is the encoding in which Windows programs save Western European text.
const Windows1252 Encoding = "windows-1252"

// Errors that apply to every file format.
var (
	ErrTooLarge        = apperror.New(apperror.TooLarge, "import_too_large")
	ErrInvalidEncoding = apperror.New(apperror.Invalid, "invalid_encoding")
	ErrNotText         = apperror.New(apperror.Invalid, "import_not_text")
)

// File is an uploaded file.
type File struct {
	Name     string
	Content  []byte
	Encoding Encoding
}

// DecodeText converts content to UTF-8. A byte order mark overrides encoding.
func DecodeText(content []byte, encoding Encoding) (string, error) {
	var decoder transform.Transformer = transform.Nop
	if encoding == Windows1252 {
		decoder = charmap.Windows1252.NewDecoder()
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(decoder), content)
	if bytes.IndexByte(text, 0) >= 0 {
		return "", ErrNotText
	}
	if err != nil || !utf8.Valid(text) {
		return "", ErrInvalidEncoding.WithCause(err)
	}
	return string(text), nil
}
