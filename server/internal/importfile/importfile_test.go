package importfile_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"belfry/server/internal/importfile"
)

func TestDecodeText_FollowsByteOrderMarkThenEncoding(t *testing.T) {
	cases := map[string]struct {
		content  string
		encoding importfile.Encoding
	}{
		"UTF-8 by default":             {"Müll", ""},
		"Windows text when requested":  {"M\xfcll", importfile.Windows1252},
		"UTF-8 mark over Windows text": {"\xef\xbb\xbfMüll", importfile.Windows1252},
		"UTF-16 mark":                  {"\xff\xfeM\x00\xfc\x00l\x00l\x00", ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			actual, err := importfile.DecodeText([]byte(testCase.content), testCase.encoding)

			require.NoError(t, err)
			assert.Equal(t, "Müll", actual)
		})
	}
}

func TestDecodeText_RefusesInvalidUTF8(t *testing.T) {
	_, err := importfile.DecodeText([]byte("M\xfcll"), "")

	assert.ErrorIs(t, err, importfile.ErrInvalidEncoding)
}

func TestDecodeText_RefusesBinaryContent(t *testing.T) {
	_, err := importfile.DecodeText([]byte("\xd0\xcf\x11\xe0\x00\x00"), importfile.Windows1252)

	assert.ErrorIs(t, err, importfile.ErrNotText)
}
