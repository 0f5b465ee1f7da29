package media

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Attach claims an unused upload of uploaderID for a post or news item, in the transaction that
// stores the reference. The file starts private. Any other id gives ErrNotAttachable.
func Attach(tx *gorm.DB, id, uploaderID uuid.UUID, acceptedTypes ...Type) (File, error) {
	var file File
	result := tx.Model(&file).Clauses(clause.Returning{}).
		Where("id = ? AND uploader_id = ? AND type IN ?", id, uploaderID, acceptedTypes).
		Where("access = ? AND status <> ?", AccessUnattached, statusUploading).
		Update("access", AccessPrivate)
	if result.Error != nil {
		return File{}, fmt.Errorf("attach media %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return File{}, ErrNotAttachable
	}
	return file, nil
}

// SetPublic decides whether attached files are served without a signed URL.
func SetPublic(tx *gorm.DB, isPublic bool, ids ...uuid.UUID) error {
	if isPublic {
		return setAccess(tx, AccessPublic, ids)
	}
	return setAccess(tx, AccessPrivate, ids)
}

// Delete stops attached files from being served and leaves them to RemoveUnused. The caller
// removes its references to them in the same transaction.
func Delete(tx *gorm.DB, ids ...uuid.UUID) error {
	return setAccess(tx, AccessDeleted, ids)
}

func setAccess(tx *gorm.DB, access Access, ids []uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	err := tx.Model(&File{}).
		Where("id IN ? AND access IN ?", ids, []Access{AccessPrivate, AccessPublic}).
		Update("access", access).Error
	if err != nil {
		return fmt.Errorf("set media access to %s: %w", access, err)
	}
	return nil
}
