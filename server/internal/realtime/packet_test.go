package realtime

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParsePacket_DecodesClientFrames(t *testing.T) {
	expectedByFrame := map[string]packet{
		`3`:  {packetType: packetPong},
		`1`:  {packetType: packetDisconnect},
		`41`: {packetType: packetDisconnect},
		`40`: {packetType: packetConnect},
		`40{"token":"T","deviceId":"D","deviceSecret":"S"}`: {
			packetType:  packetConnect,
			credentials: credentials{Token: "T", DeviceID: "D", DeviceSecret: "S"},
		},
		`42["board:subscribe"]`:      {packetType: packetEvent, eventName: "board:subscribe"},
		`4217["board:subscribe",{}]`: {packetType: packetEvent, eventName: "board:subscribe", ackID: "17"},
	}
	for frame, expected := range expectedByFrame {
		t.Run(frame, func(t *testing.T) {
			actual, err := parsePacket([]byte(frame))

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestParsePacket_RejectsMalformedFrames(t *testing.T) {
	for _, frame := range []string{``, `4`, `9`, `40/admin,`, `40{"token":1}`, `42`, `42[]`, `42[1]`, `42{}`, `451-["x"]`} {
		t.Run(frame, func(t *testing.T) {
			_, err := parsePacket([]byte(frame))

			require.Error(t, err)
		})
	}
}

func FuzzParsePacket(f *testing.F) {
	for _, seed := range []string{`3`, `40`, `41`, `40{"token":"T"}`, `42["board:subscribe"]`, `421["x",{"a":[1]}]`, "42[\"\xff\"]"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		parsed, err := parsePacket(frame)
		if err != nil {
			return
		}
		require.NotZero(t, parsed.packetType)
		require.Empty(t, strings.Trim(parsed.ackID, "0123456789"), "ackID is echoed, so it must hold only digits")
	})
}

func FuzzEncodeEventFrame(f *testing.F) {
	f.Add("post:new", `"],["injected`)
	f.Fuzz(func(t *testing.T, name, text string) {
		frame, err := encodeEventFrame(name, text)
		require.NoError(t, err)

		var arguments []string
		require.NoError(t, json.Unmarshal(frame[len(prefixEvent):], &arguments))
		// The conversion replaces invalid UTF-8 the way that JSON encoding does.
		require.Equal(t, []string{string([]rune(name)), string([]rune(text))}, arguments)
	})
}
