package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type exportedDevice struct {
	Device
	PendingNotifications []Notification `json:"pendingNotifications"`
}

// DetachDevice ends the link between a device and userID. The device keeps its news pushes.
// Another user's device is left alone.
func (s *Service) DetachDevice(ctx context.Context, deviceID, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return detachDevices(tx, gorm.Expr("id = ? AND user_id = ?", deviceID, userID))
	})
}

// DeleteUserData implements account.Deleter. A device outlives its user, since news need no account.
func (s *Service) DeleteUserData(tx *gorm.DB, userID uuid.UUID) (afterCommit func(), err error) {
	return nil, detachDevices(tx, gorm.Expr("user_id = ?", userID))
}

func detachDevices(tx *gorm.DB, condition clause.Expr) error {
	var deviceIDs []uuid.UUID
	if err := tx.Raw("UPDATE devices SET user_id = NULL WHERE ? RETURNING id", condition).Scan(&deviceIDs).Error; err != nil {
		return fmt.Errorf("detach devices: %w", err)
	}
	return abandonPersonalDeliveries(tx, deviceIDs...)
}

// ExportUserData implements account.Exporter.
func (s *Service) ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	db := s.db.WithContext(ctx)
	var devices []Device
	if err := db.Where("user_id = ?", userID).Order("updated_at").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("export devices: %w", err)
	}
	exported := make([]exportedDevice, len(devices))
	for index, device := range devices {
		pending, err := s.listPending(db, device)
		if err != nil {
			return nil, err
		}
		exported[index] = exportedDevice{Device: device, PendingNotifications: pending}
	}
	return map[string]any{"devices": exported}, nil
}
