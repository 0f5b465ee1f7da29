package realtime

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"time"
)

// Frame prefixes of Engine.IO 4 and Socket.IO 5. One text frame holds one packet.
const (
	frameClose         = "1"
	framePing          = "2"
	framePong          = "3"
	frameDisconnect    = "41"
	prefixOpen         = "0"
	prefixConnect      = "40"
	prefixEvent        = "42"
	prefixAck          = "43"
	prefixConnectError = "44"
)

// maxFrameBytes bounds a client frame. The largest one is the connect packet with its token.
const maxFrameBytes = 4096

type packetType int

const (
	packetPong packetType = iota + 1
	packetConnect
	packetDisconnect
	packetEvent
)

// credentials is the auth object of a connect packet. Every field is optional.
type credentials struct {
	Token        string `json:"token"`
	DeviceID     string `json:"deviceId"`
	DeviceSecret string `json:"deviceSecret"`
}

// packet is a decoded client frame.
type packet struct {
	packetType  packetType
	credentials credentials
	eventName   string
	// ackID is empty unless the client expects an acknowledgement of its event.
	ackID string
}

// parsePacket decodes a client frame. Only the main namespace and text packets are supported.
func parsePacket(frame []byte) (packet, error) {
	switch string(frame) {
	case framePong:
		return packet{packetType: packetPong}, nil
	case frameClose, frameDisconnect:
		return packet{packetType: packetDisconnect}, nil
	}
	if body, found := bytes.CutPrefix(frame, []byte(prefixConnect)); found {
		return parseConnectPacket(body)
	}
	if body, found := bytes.CutPrefix(frame, []byte(prefixEvent)); found {
		return parseEventPacket(body)
	}
	return packet{}, errors.New("unsupported packet type")
}

func parseConnectPacket(body []byte) (packet, error) {
	parsed := packet{packetType: packetConnect}
	if len(body) == 0 {
		return parsed, nil
	}
	if err := json.Unmarshal(body, &parsed.credentials); err != nil {
		return packet{}, fmt.Errorf("decode auth object: %w", err)
	}
	return parsed, nil
}

func parseEventPacket(body []byte) (packet, error) {
	argumentsJSON := bytes.TrimLeft(body, "0123456789")
	var arguments []json.RawMessage
	if err := json.Unmarshal(argumentsJSON, &arguments); err != nil {
		return packet{}, fmt.Errorf("decode event arguments: %w", err)
	}
	if len(arguments) == 0 {
		return packet{}, errors.New("event has no name")
	}
	parsed := packet{packetType: packetEvent, ackID: string(body[:len(body)-len(argumentsJSON)])}
	if err := json.Unmarshal(arguments[0], &parsed.eventName); err != nil {
		return packet{}, fmt.Errorf("decode event name: %w", err)
	}
	return parsed, nil
}

func encodeOpenFrame(sessionID string, pingInterval, pingTimeout time.Duration) []byte {
	return fmt.Appendf(nil, `%s{"sid":%q,"upgrades":[],"pingInterval":%d,"pingTimeout":%d,"maxPayload":%d}`,
		prefixOpen, sessionID, pingInterval.Milliseconds(), pingTimeout.Milliseconds(), maxFrameBytes)
}

func encodeConnectFrame(sessionID string) []byte {
	return fmt.Appendf(nil, `%s{"sid":%q}`, prefixConnect, sessionID)
}

func encodeConnectErrorFrame(code string) []byte {
	return fmt.Appendf(nil, `%s{"message":"unauthorized","data":{"code":%q}}`, prefixConnectError, code)
}

func encodeAckFrame(ackID string) []byte {
	return []byte(prefixAck + ackID + "[]")
}

func encodeEventFrame(name string, payload any) ([]byte, error) {
	arguments, err := json.Marshal([]any{name, payload})
	if err != nil {
		return nil, fmt.Errorf("encode event %q: %w", name, err)
	}
	return append([]byte(prefixEvent), arguments...), nil
}
