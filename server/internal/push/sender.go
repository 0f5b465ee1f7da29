package push

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/i18n"
)

// Emitter sends a notification to the open sockets of the devices with the given secret hashes.
type Emitter interface {
	EmitNotification(notification Notification, secretHashes []string)
}

// Sender is the production PushSender of the features. Its Send methods store a notification in
// the caller's transaction, so the notification exists exactly when its cause does.
type Sender struct {
	db      *gorm.DB
	catalog *i18n.Catalog
	emitter Emitter
	logger  *slog.Logger
}

// NewSender returns a Sender.
func NewSender(db *gorm.DB, catalog *i18n.Catalog, emitter Emitter, logger *slog.Logger) *Sender {
	return &Sender{db: db, catalog: catalog, emitter: emitter, logger: logger}
}

// EmitPending is RunDue for the caller that has just committed a notification. It only logs a
// failure, because the caller's work has succeeded and the periodic RunDue emits what is left.
func (s *Sender) EmitPending(ctx context.Context) {
	if err := s.RunDue(ctx); err != nil {
		s.logger.WarnContext(ctx, "emit notifications", "error", err)
	}
}

// RunDue emits the stored notifications that no instance has emitted yet. A crash before its
// commit repeats an emission under the same notification id, by which the app deduplicates.
func (s *Sender) RunDue(ctx context.Context) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var due []storedNotification
		err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
			Where("NOT emitted AND NOT suspended").Order("created_at").Find(&due).Error
		if err != nil {
			return fmt.Errorf("claim notifications: %w", err)
		}
		for _, notification := range due {
			if err := s.emitNotification(tx, notification); err != nil {
				return fmt.Errorf("emit notification %s: %w", notification.ID, err)
			}
		}
		return nil
	})
}

func (s *Sender) emitNotification(tx *gorm.DB, notification storedNotification) error {
	var languageGroups []struct {
		Language     string
		SecretHashes pq.StringArray `gorm:"type:text[]"`
	}
	err := tx.Raw(`
		SELECT language, array_agg(secret_hash) AS secret_hashes
		FROM pending_deliveries JOIN devices ON devices.id = device_id
		WHERE notification_id = ?
		GROUP BY language`, notification.ID).Scan(&languageGroups).Error
	if err != nil {
		return err
	}
	for _, group := range languageGroups {
		s.emitter.EmitNotification(notification.localize(s.catalog.Localizer(group.Language)), group.SecretHashes)
	}
	return tx.Model(&notification).Update("emitted", true).Error
}
