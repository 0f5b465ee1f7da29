package account

import (
	"context"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/audit"
)

// Exporter is a feature that holds data on users.
type Exporter interface {
	// ExportUserData returns JSON-encodable sections by name, such as "posts".
	ExportUserData(ctx context.Context, userID uuid.UUID) (map[string]any, error)
}

// Deleter is a feature whose data needs more than its foreign keys' ON DELETE rules.
type Deleter interface {
	// DeleteUserData runs in the transaction that has locked the user's row and is about to delete
	// it. afterCommit, which may be nil, runs once that transaction has committed.
	DeleteUserData(tx *gorm.DB, userID uuid.UUID) (afterCommit func(), err error)
}

// PersonalData exports and deletes all that the server holds on a user.
type PersonalData struct {
	DB        *gorm.DB
	Blocklist Blocklist
	Exporters []Exporter
	Deleters  []Deleter
}

type exportedAccount struct {
	ID             uuid.UUID `json:"id"`
	Email          string    `json:"email"`
	DisplayName    *string   `json:"displayName"`
	Role           Role      `json:"role"`
	AcceptsRules   bool      `json:"acceptsRules"`
	ReceivesDigest bool      `json:"receivesDigest"`
	Blocked        bool      `json:"blocked"`
	BlockReason    *string   `json:"blockReason"`
	CreatedAt      time.Time `json:"createdAt"`
}

type exportedSession struct {
	CreatedAt time.Time `json:"createdAt"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// Export returns a section for each kind of data.
func (p *PersonalData) Export(ctx context.Context, user User) (map[string]any, error) {
	db := p.DB.WithContext(ctx)
	sessions := []exportedSession{}
	if err := db.Table("sessions").Where("user_id = ?", user.ID).Order("created_at").Find(&sessions).Error; err != nil {
		return nil, fmt.Errorf("export sessions: %w", err)
	}
	auditEntries, err := audit.ExportUserEntries(db, user.ID)
	if err != nil {
		return nil, err
	}
	sections := map[string]any{"account": exportedAccount(user), "sessions": sessions, "townHallLog": auditEntries}
	for _, exporter := range p.Exporters {
		exported, err := exporter.ExportUserData(ctx, user.ID)
		if err != nil {
			return nil, err
		}
		maps.Copy(sections, exported)
	}
	return sections, nil
}

// Delete removes an account in one transaction, so an interrupted deletion changes nothing.
func (p *PersonalData) Delete(ctx context.Context, userID uuid.UUID) error {
	var callbacks []func()
	err := p.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user User
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		if err := checkNotLastMaintainer(tx, user); err != nil {
			return err
		}
		for _, deleter := range p.Deleters {
			afterCommit, err := deleter.DeleteUserData(tx, userID)
			if err != nil {
				return err
			}
			if afterCommit != nil {
				callbacks = append(callbacks, afterCommit)
			}
		}
		return p.deleteUser(tx, user)
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	for _, afterCommit := range callbacks {
		afterCommit()
	}
	return nil
}

func (p *PersonalData) deleteUser(tx *gorm.DB, user User) error {
	if user.Blocked {
		if err := p.Blocklist.add(tx, user.Email); err != nil {
			return err
		}
	}
	if err := audit.EraseSubject(tx, user.ID); err != nil {
		return err
	}
	if err := tx.Delete(&codeRequest{}, "email = ?", user.Email).Error; err != nil {
		return err
	}
	return tx.Delete(&User{}, "id = ?", user.ID).Error
}
