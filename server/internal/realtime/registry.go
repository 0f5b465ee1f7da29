package realtime

import (
	"context"
	"errors"
	"sync"

	"github.com/google/uuid"
)

// outboxCapacity is how many frames a client may fall behind before it is dropped.
// A dropped client reconnects and refetches, so it loses nothing.
const outboxCapacity = 128

var errTooManySockets = errors.New("too many sockets")

// client is the hub's view of one socket. It holds a channel and never the connection, because
// Fiber pools connections: a retained one would write to another client.
type client struct {
	address string
	outbox  chan []byte
	// drop ends the socket without flushing its outbox.
	drop context.CancelFunc

	// The registry's mutex guards these.
	userID            uuid.UUID
	deviceKey         string
	subscribedToBoard bool
}

// registry holds the sockets of this instance.
type registry struct {
	maxSockets           int
	maxSocketsPerAddress int

	mutex          sync.RWMutex
	clients        map[*client]struct{}
	countByAddress map[string]int
}

func newRegistry(maxSockets, maxSocketsPerAddress int) *registry {
	return &registry{
		maxSockets:           maxSockets,
		maxSocketsPerAddress: maxSocketsPerAddress,
		clients:              map[*client]struct{}{},
		countByAddress:       map[string]int{},
	}
}

func (r *registry) addClient(address string, drop context.CancelFunc) (*client, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.clients) >= r.maxSockets || r.countByAddress[address] >= r.maxSocketsPerAddress {
		return nil, errTooManySockets
	}
	added := &client{address: address, outbox: make(chan []byte, outboxCapacity), drop: drop}
	r.clients[added] = struct{}{}
	r.countByAddress[address]++
	return added, nil
}

func (r *registry) removeClient(removed *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.clients, removed)
	r.countByAddress[removed.address]--
	if r.countByAddress[removed.address] == 0 {
		delete(r.countByAddress, removed.address)
	}
}

func (r *registry) setIdentity(target *client, userID uuid.UUID, deviceKey string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	target.userID, target.deviceKey = userID, deviceKey
}

func (r *registry) setBoardSubscription(target *client, subscribed bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	target.subscribedToBoard = subscribed
}

// deliverMessage never blocks: a client whose outbox is full is dropped.
func (r *registry) deliverMessage(delivered message) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	for receiver := range r.clients {
		if !delivered.isAddressedTo(receiver) {
			continue
		}
		select {
		case receiver.outbox <- delivered.Frame:
		default:
			receiver.drop()
		}
	}
}
