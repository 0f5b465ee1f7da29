// Package push delivers notifications without a vendor. A notification is stored for each of its
// devices, emitted to those that hold a socket, and listed until the device acknowledges it.
package push

import (
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// Topic is a kind of notification that a resident can turn off.
type Topic string

// The topics that the server sends. The app schedules the reminders of the topic "waste" itself.
const (
	TopicNews    Topic = "news"
	TopicReplies Topic = "replies"
)

// Device is one installation of the app. Its JSON form is part of the account export.
type Device struct {
	ID         uuid.UUID      `json:"id"`
	SecretHash string         `json:"-"`
	PushToken  string         `json:"pushToken"`
	Platform   string         `json:"platform"`
	UserID     *uuid.UUID     `json:"-"`
	Topics     pq.StringArray `json:"topics" gorm:"type:text[]"`
	VillageID  *string        `json:"villageId,omitempty"`
	Language   string         `json:"language"`
	UpdatedAt  time.Time      `json:"updatedAt"`
}

// Credentials prove that a request comes from a device.
type Credentials struct {
	DeviceID uuid.UUID
	Secret   string
}

// HashSecret returns the stored form of a device's secret, which also addresses the device's
// sockets. A secret is a long random string, so a fast hash suffices.
func HashSecret(deviceID uuid.UUID, secret string) string {
	hash := sha256.Sum256([]byte(deviceID.String() + secret))
	return hex.EncodeToString(hash[:])
}
