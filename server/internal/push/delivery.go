package push

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// storeNotification saves notification with a pending delivery for each device in audience, a
// query on devices. A second notification for one news item is ignored.
func storeNotification(tx *gorm.DB, notification storedNotification, audience *gorm.DB) error {
	notification.ID = uuid.New()
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&notification)
	if insertion.Error != nil {
		return fmt.Errorf("store %s notification: %w", notification.Kind, insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return nil
	}
	// The lock skips a device that is being deleted, which would otherwise fail the foreign key.
	deviceIDs := audience.Select("id").Clauses(clause.Locking{Strength: "KEY SHARE"})
	err := tx.Exec(`
		WITH inserted AS (
			INSERT INTO pending_deliveries (notification_id, device_id)
			SELECT ?, id FROM (?) AS audience
			RETURNING 1)
		UPDATE notifications SET device_count = (SELECT count(*) FROM inserted) WHERE id = ?`,
		notification.ID, deviceIDs, notification.ID).Error
	if err != nil {
		return fmt.Errorf("store deliveries of notification %s: %w", notification.ID, err)
	}
	return nil
}

func selectSubscribers(db *gorm.DB, topic Topic) *gorm.DB {
	return db.Model(&Device{}).Where("? = ANY(topics)", topic)
}

// abandonPersonalDeliveries keeps what was meant for a device's user from its next user.
func abandonPersonalDeliveries(tx *gorm.DB, deviceIDs ...uuid.UUID) error {
	return abandonDeliveries(tx, deviceIDs, gorm.Expr("post_id IS NOT NULL"))
}

func abandonUnsubscribedDeliveries(tx *gorm.DB, device Device) error {
	return abandonDeliveries(tx, []uuid.UUID{device.ID}, gorm.Expr("topic IS NOT NULL AND topic <> ALL(?)", device.Topics))
}

func abandonDeliveries(tx *gorm.DB, deviceIDs []uuid.UUID, notificationCondition clause.Expr) error {
	err := tx.Exec(`
		UPDATE pending_deliveries SET device_id = NULL
		FROM notifications
		WHERE notifications.id = notification_id AND device_id IN ? AND ?`,
		deviceIDs, notificationCondition).Error
	if err != nil {
		return fmt.Errorf("abandon pending deliveries: %w", err)
	}
	return nil
}
