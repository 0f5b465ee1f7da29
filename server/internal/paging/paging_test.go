package paging_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"belfry/server/internal/paging"
)

type nameKey struct {
	Name string `json:"n"`
	Rank int32  `json:"r"`
}

func getKey(rank int32) nameKey {
	return nameKey{Name: "row", Rank: rank}
}

func TestNewPage_HasNoCursorWhenLastPageIsFull(t *testing.T) {
	actual, err := paging.NewPage(make([]int32, paging.PageSize), getKey)

	require.NoError(t, err)
	require.Nil(t, actual.NextCursor)
}

func TestNewPage_EncodesKeyOfLastItem(t *testing.T) {
	rows := make([]int32, paging.PageSize+1)
	rows[paging.PageSize-1] = 7
	page, err := paging.NewPage(rows, getKey)
	require.NoError(t, err)

	actual, err := paging.DecodeCursor[nameKey](*page.NextCursor)

	require.NoError(t, err)
	require.Equal(t, getKey(7), actual)
}

func TestDecodeCursor_RefusesKeyThatPostgreSQLWouldReject(t *testing.T) {
	for _, forged := range []string{`{"n":"\u0000"}`, `{"r":99999999999}`, `{"r":"1"}`, `{"x":1}`, `[`} {
		_, err := paging.DecodeCursor[nameKey](base64.RawURLEncoding.EncodeToString([]byte(forged)))

		require.ErrorIs(t, err, paging.ErrInvalidCursor, forged)
	}
}
