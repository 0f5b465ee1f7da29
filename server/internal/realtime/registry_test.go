package realtime

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func addSubscriber(t *testing.T, sockets *registry, drop func()) *client {
	t.Helper()
	subscriber, err := sockets.addClient("192.0.2.1", drop)
	require.NoError(t, err)
	sockets.setBoardSubscription(subscriber, true)
	return subscriber
}

func TestDeliverMessage_DropsOnlyTheStalledClient(t *testing.T) {
	sockets := newRegistry(2, 2)
	var dropped []string
	addSubscriber(t, sockets, func() { dropped = append(dropped, "stalled") })
	reading := addSubscriber(t, sockets, func() { dropped = append(dropped, "reading") })

	for range outboxCapacity + 1 {
		sockets.deliverMessage(message{ToBoard: true})
		<-reading.outbox
	}

	require.Equal(t, []string{"stalled"}, dropped)
}

func TestAddClient_LimitsEachAddressSeparately(t *testing.T) {
	sockets := newRegistry(10, 1)
	addSubscriber(t, sockets, func() {})

	_, sameAddressErr := sockets.addClient("192.0.2.1", func() {})
	_, otherAddressErr := sockets.addClient("192.0.2.2", func() {})

	require.ErrorIs(t, sameAddressErr, errTooManySockets)
	require.NoError(t, otherAddressErr)
}

func TestRemoveClient_ReleasesItsShareOfTheLimits(t *testing.T) {
	sockets := newRegistry(1, 1)
	sockets.removeClient(addSubscriber(t, sockets, func() {}))

	_, err := sockets.addClient("192.0.2.1", func() {})

	require.NoError(t, err)
}
