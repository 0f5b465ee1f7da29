package httpapi_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/account"
	"belfry/server/internal/testutil"
)

var (
	idPattern = regexp.MustCompile(`[0-9a-f-]{36}`)

	malformedTexts = []string{
		"", " ", "\x00", "\xff\xfe", `%_\'"; --`, strings.Repeat("ä", 500), "-1", uuid.Nil.String(),
		"0000-01-01T00:00:00+01:00", "2027-02-30",
	}
	malformedValues = []any{nil, true, -1, 0.5, 1 << 40, 1e30, []any{}, []any{nil}, object{}, strings.Repeat("a", 20_000)}
	malformedBodies = []string{"", "{", "null", "[]", `"text"`, "{}", "\xff\x00", strings.Repeat("[", 20_000), strings.Repeat(" ", 300<<10)}
	malformedForms  = []string{"", "--b--\r\n", "--b\r\nno header", "--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a\"\r\n\r\ntruncated"}
	forgedCursors   = []string{
		"{}", "null", `{"t":"0000-01-01T00:00:00+14:00"}`, `{"t":"9999-12-31T23:59:59-14:00"}`,
		`{"i":9223372036854775807}`, `{"i":"\u0000"}`,
	}
)

// mutation turns a valid request into a malformed one.
type mutation struct {
	name  string
	apply func(*testutil.Client, request) (*testutil.Client, request)
}

func newRequestMutation(name string, change func(*request)) mutation {
	return mutation{name: name, apply: func(client *testutil.Client, valid request) (*testutil.Client, request) {
		change(&valid)
		return client, valid
	}}
}

func listParameterMutations(parameter *openapi3.Parameter) []mutation {
	texts := slices.Clone(malformedTexts)
	if parameter.Name == "cursor" {
		for _, key := range forgedCursors {
			texts = append(texts, base64.RawURLEncoding.EncodeToString([]byte(key)))
		}
	}
	var mutations []mutation
	for _, text := range texts {
		name := fmt.Sprintf("%s=%.40q", parameter.Name, text)
		switch {
		case parameter.In == openapi3.ParameterInPath:
			mutations = append(mutations, newRequestMutation(name, func(r *request) {
				r.path = idPattern.ReplaceAllLiteralString(r.path, url.PathEscape(text))
			}))
		case parameter.In == openapi3.ParameterInQuery:
			mutations = append(mutations, newRequestMutation(name, func(r *request) {
				path, query, _ := strings.Cut(r.path, "?")
				r.path = path + "?" + parameter.Name + "=" + url.QueryEscape(text) + "&" + query
			}))
		case !strings.ContainsRune(text, 0): // Go's client refuses to send NUL in a header.
			mutations = append(mutations, mutation{name: name, apply: func(client *testutil.Client, valid request) (*testutil.Client, request) {
				return client.WithHeader(parameter.Name, text), valid
			}})
		}
	}
	return mutations
}

func listBodyMutations(t *testing.T, valid request) []mutation {
	t.Helper()
	var mutations []mutation
	addRawBodies := func(contentType string, bodies []string) {
		for _, body := range bodies {
			mutations = append(mutations, newRequestMutation(fmt.Sprintf("%s %.40q", contentType, body), func(r *request) {
				r.contentType, r.rawBody = contentType, []byte(body)
			}))
		}
	}
	addRawBodies(jsonType, malformedBodies)
	addRawBodies("multipart/form-data; boundary=b", malformedForms)
	if valid.file != nil {
		for _, content := range [][]byte{{}, {0xff, 0xfe, 0}, valid.file[:len(valid.file)/2]} {
			mutations = append(mutations, newRequestMutation(fmt.Sprintf("file %.40q", content), func(r *request) { r.file = content }))
		}
	}

	values := slices.Clone(malformedValues)
	for _, text := range malformedTexts {
		values = append(values, text)
	}
	for _, path := range listFieldPaths(toJSONValue(t, valid.body), nil) {
		for _, value := range values {
			mutations = append(mutations, newRequestMutation(fmt.Sprintf("%v=%.40q", path, fmt.Sprint(value)), func(r *request) {
				r.body = replaceField(toJSONValue(t, r.body), path, value)
			}))
		}
	}
	return mutations
}

func toJSONValue(t *testing.T, body any) (value any) {
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}

// listFieldPaths returns the path of every member below value. In an array, it follows the first element.
func listFieldPaths(value any, prefix []string) (paths [][]string) {
	members, _ := value.(object)
	if elements, isArray := value.([]any); isArray {
		members = object{"0": elements[0]}
	}
	for _, name := range slices.Sorted(maps.Keys(members)) {
		path := append(slices.Clone(prefix), name)
		paths = append(append(paths, path), listFieldPaths(members[name], path)...)
	}
	return paths
}

func replaceField(value any, path []string, replacement any) any {
	if len(path) == 0 {
		return replacement
	}
	switch container := value.(type) {
	case []any:
		container[0] = replaceField(container[0], path[1:], replacement)
	case object:
		container[path[0]] = replaceField(container[path[0]], path[1:], replacement)
	}
	return value
}

func checkMutations(fixture *fixture, operation contractOperation) {
	buildValidRequest := func() request {
		fixture.signInCaller(account.RoleMaintainer)
		return operationTable[operation.OperationID].buildRequest(fixture)
	}
	valid := buildValidRequest()
	var mutations []mutation
	for _, parameter := range operation.Parameters {
		mutations = append(mutations, listParameterMutations(parameter.Value)...)
	}
	if operation.RequestBody != nil {
		mutations = append(mutations, listBodyMutations(fixture.t, valid)...)
	}

	for _, mutation := range mutations {
		actual := operation.send(mutation.apply(fixture.caller, valid))

		assert.Less(fixture.t, actual.Status, http.StatusInternalServerError, "%s with %s: %s", operation.OperationID, mutation.name, actual.Body)
		// An accepted write may have used up the resources of the valid request.
		if actual.Status < http.StatusMultipleChoices && operation.method != http.MethodGet {
			valid = buildValidRequest()
		}
	}
}

func TestMalformedInput_NeverCausesServerError(t *testing.T) {
	t.Parallel()
	operations := listOperations()
	operationIDsByTag := map[string][]string{}
	for _, id := range slices.Sorted(maps.Keys(operationTable)) {
		tag := operations[id].Tags[0]
		operationIDsByTag[tag] = append(operationIDsByTag[tag], id)
	}

	for tag, ids := range operationIDsByTag {
		t.Run(tag, func(t *testing.T) {
			t.Parallel()
			fixture := newFixture(t)
			for _, id := range ids {
				checkMutations(fixture, operations[id])
			}
		})
	}
}
