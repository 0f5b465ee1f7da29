// Package idempotency makes a retried create call return the row of the first attempt.
package idempotency

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// retention covers a draft that is submitted again after days without a connection.
const retention = 7 * 24 * time.Hour

// Key identifies one create call. Value is the Idempotency-Key header, or empty if none was sent.
type Key struct {
	UserID    uuid.UUID
	Operation string
	Value     string
}

// Claim returns the id of the row that belongs to key. If isNew is true, the caller must create
// the row with that id in tx; otherwise an earlier call has created it. A concurrent call with the
// same key blocks until tx ends.
func Claim(tx *gorm.DB, key Key) (id uuid.UUID, isNew bool, err error) {
	newID := uuid.New()
	if key.Value == "" {
		return newID, true, nil
	}
	// The no-op update makes RETURNING yield the existing row.
	err = tx.Raw(`
		INSERT INTO idempotency_keys (user_id, operation, key, resource_id, created_at)
		VALUES (?, ?, ?, ?, ?)
		ON CONFLICT (user_id, operation, key) DO UPDATE SET key = excluded.key
		RETURNING resource_id`,
		key.UserID, key.Operation, key.Value, newID, tx.NowFunc()).Row().Scan(&id)
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("claim idempotency key: %w", err)
	}
	return id, id == newID, nil
}

// DeleteExpired removes the keys that are older than the retention period.
func DeleteExpired(ctx context.Context, db *gorm.DB) error {
	cutoff := db.NowFunc().Add(-retention)
	if err := db.WithContext(ctx).Exec("DELETE FROM idempotency_keys WHERE created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete expired idempotency keys: %w", err)
	}
	return nil
}
