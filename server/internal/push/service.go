package push

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
	"belfry/server/internal/i18n"
)

const (
	// deviceRetention is how long a device is kept after its last request.
	deviceRetention = 180 * 24 * time.Hour
	// activityResolution spares the database a write for each fetch of notifications.
	activityResolution = 24 * time.Hour
)

// Neither is a 401, which would make the app refresh its user's token.
var (
	ErrUnknownDevice     = apperror.New(apperror.NotFound, "unknown_device")
	ErrWrongDeviceSecret = apperror.New(apperror.Forbidden, "wrong_device_secret")
)

// Service answers the requests of devices.
type Service struct {
	db      *gorm.DB
	now     clock.Clock
	catalog *i18n.Catalog
}

// NewService returns a Service.
func NewService(db *gorm.DB, now clock.Clock, catalog *i18n.Catalog) *Service {
	return &Service{db: db, now: now, catalog: catalog}
}

// Registration is the complete state of a device. A nil UserID detaches it from its account.
type Registration struct {
	PushToken string
	Platform  string
	UserID    *uuid.UUID
	Topics    []string
	VillageID *string
	Language  string
}

// RegisterDevice creates or replaces a device. Its first registration fixes its secret.
func (s *Service) RegisterDevice(ctx context.Context, credentials Credentials, registration Registration) error {
	device := Device{
		ID:         credentials.DeviceID,
		SecretHash: HashSecret(credentials.DeviceID, credentials.Secret),
		PushToken:  registration.PushToken,
		Platform:   registration.Platform,
		UserID:     registration.UserID,
		Topics:     registration.Topics,
		VillageID:  registration.VillageID,
		Language:   registration.Language,
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&device)
		if insertion.Error != nil {
			return fmt.Errorf("create device: %w", insertion.Error)
		}
		if insertion.RowsAffected == 1 {
			return nil
		}
		previous, err := authenticateDevice(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), credentials)
		if err != nil {
			return err
		}
		return replaceDevice(tx, previous, device)
	})
}

func replaceDevice(tx *gorm.DB, previous, next Device) error {
	if previous.UserID != nil && (next.UserID == nil || *next.UserID != *previous.UserID) {
		if err := abandonPersonalDeliveries(tx, next.ID); err != nil {
			return err
		}
	}
	if err := abandonUnsubscribedDeliveries(tx, next); err != nil {
		return err
	}
	if err := tx.Save(&next).Error; err != nil {
		return fmt.Errorf("update device: %w", err)
	}
	return nil
}

// ListNotifications returns what the device has not acknowledged, oldest first.
func (s *Service) ListNotifications(ctx context.Context, credentials Credentials) ([]Notification, error) {
	db := s.db.WithContext(ctx)
	device, err := authenticateDevice(db, credentials)
	if err != nil {
		return nil, err
	}
	if s.now().Sub(device.UpdatedAt) > activityResolution {
		if err := db.Model(&device).Update("updated_at", s.now()).Error; err != nil {
			return nil, fmt.Errorf("record device activity: %w", err)
		}
	}
	return s.listPending(db, device)
}

func (s *Service) listPending(db *gorm.DB, device Device) ([]Notification, error) {
	var pending []storedNotification
	err := db.Joins("JOIN pending_deliveries ON notification_id = notifications.id").
		Where("device_id = ? AND NOT suspended", device.ID).
		Order("pending_deliveries.id").Find(&pending).Error
	if err != nil {
		return nil, fmt.Errorf("list pending notifications: %w", err)
	}
	localizer := s.catalog.Localizer(device.Language)
	notifications := make([]Notification, len(pending))
	for index, stored := range pending {
		notifications[index] = stored.localize(localizer)
	}
	return notifications, nil
}

// AcknowledgeNotification marks a notification as delivered to the device. A repeat is ignored.
func (s *Service) AcknowledgeNotification(ctx context.Context, credentials Credentials, notificationID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	if _, err := authenticateDevice(db, credentials); err != nil {
		return err
	}
	err := db.Exec("DELETE FROM pending_deliveries WHERE device_id = ? AND notification_id = ?",
		credentials.DeviceID, notificationID).Error
	if err != nil {
		return fmt.Errorf("acknowledge notification %s: %w", notificationID, err)
	}
	return nil
}

// DeleteInactiveDevices removes the devices that have made no request within deviceRetention.
func (s *Service) DeleteInactiveDevices(ctx context.Context) error {
	cutoff := s.now().Add(-deviceRetention)
	if err := s.db.WithContext(ctx).Where("updated_at < ?", cutoff).Delete(&Device{}).Error; err != nil {
		return fmt.Errorf("delete inactive devices: %w", err)
	}
	return nil
}

func authenticateDevice(db *gorm.DB, credentials Credentials) (Device, error) {
	var device Device
	err := db.Where("id = ?", credentials.DeviceID).Take(&device).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Device{}, ErrUnknownDevice
	}
	if err != nil {
		return Device{}, fmt.Errorf("find device: %w", err)
	}
	presentedHash := HashSecret(credentials.DeviceID, credentials.Secret)
	if subtle.ConstantTimeCompare([]byte(presentedHash), []byte(device.SecretHash)) != 1 {
		return Device{}, ErrWrongDeviceSecret
	}
	return device, nil
}
