package icalendar_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"belfry/server/internal/icalendar"
)

func TestWriteEvent_KeepsLineBreaksInsideTheProperty(t *testing.T) {
	actual := icalendar.WriteEvent(icalendar.FeedEvent{UID: "a", Summary: "Fair; free\r\nEND:VEVENT"})

	assert.Contains(t, string(actual), "\r\nSUMMARY:Fair\\; free\\nEND:VEVENT\r\n")
}
