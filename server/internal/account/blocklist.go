package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"gorm.io/gorm"
)

// Blocklist remembers for a year that a deleted account was blocked, so that registering again
// does not lift the block. It stores a keyed hash, from which the address cannot be recovered.
type Blocklist struct {
	db     *gorm.DB
	secret []byte
}

// NewBlocklist returns a blocklist that keys its hashes with secret.
func NewBlocklist(db *gorm.DB, secret string) Blocklist {
	return Blocklist{db: db, secret: []byte(secret)}
}

// DeleteExpired removes the hashes that are a year old.
func (b Blocklist) DeleteExpired(ctx context.Context) error {
	if err := b.db.WithContext(ctx).Exec("DELETE FROM blocked_addresses WHERE expires_at <= ?", b.db.NowFunc()).Error; err != nil {
		return fmt.Errorf("delete expired blocked addresses: %w", err)
	}
	return nil
}

func (b Blocklist) add(tx *gorm.DB, email string) error {
	return tx.Exec(`
		INSERT INTO blocked_addresses (email_hash, expires_at) VALUES (?, ?)
		ON CONFLICT (email_hash) DO UPDATE SET expires_at = excluded.expires_at`,
		b.hashEmail(email), tx.NowFunc().AddDate(1, 0, 0)).Error
}

// removeAddress removes email from the list and reports whether it was on it. The block then
// belongs to the new account, where an editor can lift it.
func (b Blocklist) removeAddress(tx *gorm.DB, email string) (bool, error) {
	result := tx.Exec("DELETE FROM blocked_addresses WHERE email_hash = ? AND expires_at > ?", b.hashEmail(email), tx.NowFunc())
	return result.RowsAffected > 0, result.Error
}

func (b Blocklist) hashEmail(email string) string {
	mac := hmac.New(sha256.New, b.secret)
	mac.Write([]byte("blocked_address:" + email))
	return hex.EncodeToString(mac.Sum(nil))
}
