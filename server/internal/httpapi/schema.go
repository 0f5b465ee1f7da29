package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"belfry/server/internal/apperror"
)

// maxFieldErrors keeps the answer to a body full of mistakes small.
const maxFieldErrors = 20

// validateJSON checks content against schema and returns it re-encoded. Binding the original could
// yield values that were never validated, because encoding/json merges duplicate keys.
func validateJSON(content []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if !utf8.Valid(content) || json.Unmarshal(content, &value) != nil {
		return nil, apperror.ErrValidation
	}
	if err := schema.VisitJSON(value, openapi3.MultiErrors()); err != nil {
		return nil, addSchemaErrors(apperror.ErrValidation, err)
	}
	if path, found := findUnstorableText(value); found {
		return nil, apperror.InvalidField(strings.Join(path, "."), "invalid_characters", nil)
	}
	validated, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode validated JSON: %w", err)
	}
	return validated, nil
}

// isStorableText reports whether PostgreSQL accepts text.
func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func findUnstorableText(value any) (path []string, found bool) {
	switch typed := value.(type) {
	case string:
		return nil, !isStorableText(typed)
	case []any:
		for index, element := range typed {
			if path, found := findUnstorableText(element); found {
				return slices.Insert(path, 0, strconv.Itoa(index)), true
			}
		}
	case map[string]any:
		for name, member := range typed {
			if path, found := findUnstorableText(member); found {
				return slices.Insert(path, 0, name), true
			}
		}
	}
	return nil, false
}

// addSchemaErrors returns result with a field for each schema violation in err.
func addSchemaErrors(result *apperror.Error, err error) *apperror.Error {
	if violations, ok := errors.AsType[openapi3.MultiError](err); ok {
		for _, violation := range violations {
			result = addSchemaErrors(result, violation)
		}
		return result
	}
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok || len(violation.JSONPointer()) == 0 || len(result.Fields) >= maxFieldErrors {
		return result
	}
	code, arguments := describeViolation(violation)
	return result.WithField(strings.Join(violation.JSONPointer(), "."), code, arguments)
}

func describeParameterError(name string, err error) error {
	if violation, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		code, arguments := describeViolation(violation)
		return apperror.InvalidField(name, code, arguments)
	}
	return apperror.InvalidField(name, "invalid", nil)
}

func describeViolation(violation *openapi3.SchemaError) (apperror.Code, apperror.Arguments) {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required":
		return "required", nil
	case "minLength":
		if schema.MinLength == 1 {
			return "required", nil
		}
		return "too_short", apperror.Arguments{"Limit": schema.MinLength}
	case "maxLength":
		return "too_long", apperror.Arguments{"Limit": *schema.MaxLength}
	case "minItems":
		return "too_few", apperror.Arguments{"Limit": schema.MinItems}
	case "maxItems":
		return "too_many", apperror.Arguments{"Limit": *schema.MaxItems}
	case "minimum":
		return "too_small", apperror.Arguments{"Limit": *schema.Min}
	case "maximum":
		return "too_big", apperror.Arguments{"Limit": *schema.Max}
	default:
		return "invalid", nil
	}
}
