package realtime

import "github.com/google/uuid"

// message is a frame with its audience. It is what instances exchange through Redis.
// Exactly one of ToBoard, UserID and DeviceKeys selects the audience.
type message struct {
	Frame []byte `json:"frame"`

	ToBoard bool `json:"toBoard,omitempty"`
	// ExcludedUserIDs narrows ToBoard.
	ExcludedUserIDs map[uuid.UUID]bool `json:"excludedUserIds,omitempty"`
	UserID          uuid.UUID          `json:"userId,omitzero"`
	DeviceKeys      map[string]bool    `json:"deviceKeys,omitempty"`
}

func (m message) isAddressedTo(receiver *client) bool {
	switch {
	case m.ToBoard:
		return receiver.subscribedToBoard && !m.ExcludedUserIDs[receiver.userID]
	case m.UserID != uuid.Nil:
		return receiver.userID == m.UserID
	default:
		return m.DeviceKeys[receiver.deviceKey]
	}
}

func newSet[T comparable](values []T) map[T]bool {
	set := make(map[T]bool, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}
