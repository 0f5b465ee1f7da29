package news

import (
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"belfry/server/internal/media"
)

// replaceFiles gives item the images and attachments of input, and deletes those that it loses.
// A file that a colleague attached earlier can stay; a new one must be an upload of editorID.
func replaceFiles(tx *gorm.DB, item Item, editorID uuid.UUID, input Input) error {
	unlistedFiles := slices.Clone(item.Files)
	item.Files = nil
	groups := []struct {
		field     string
		mediaType media.Type
		inputs    []FileInput
	}{
		{"images", media.TypeImage, input.Images},
		{"attachments", media.TypeDocument, input.Attachments},
	}
	for _, group := range groups {
		for index, fileInput := range group.inputs {
			storedIndex := slices.IndexFunc(unlistedFiles, func(file File) bool {
				return file.MediaID == fileInput.MediaID && file.Media.Type == group.mediaType
			})
			if storedIndex >= 0 {
				unlistedFiles = slices.Delete(unlistedFiles, storedIndex, storedIndex+1)
			} else if _, err := media.Attach(tx, fileInput.MediaID, editorID, group.mediaType); err != nil {
				return addField(err, fmt.Sprintf("%s.%d.id", group.field, index))
			}
			item.Files = append(item.Files, File{
				MediaID:  fileInput.MediaID,
				ItemID:   item.ID,
				Position: len(item.Files),
				Label:    collapseWhitespace(fileInput.Label),
			})
		}
	}
	if err := media.Delete(tx, getMediaIDs(unlistedFiles)...); err != nil {
		return err
	}
	return storeFiles(tx, item)
}

func storeFiles(tx *gorm.DB, item Item) error {
	if err := tx.Delete(&File{}, "item_id = ?", item.ID).Error; err != nil {
		return fmt.Errorf("delete files of news item %s: %w", item.ID, err)
	}
	if len(item.Files) == 0 {
		return nil
	}
	if err := tx.Omit(clause.Associations).Create(&item.Files).Error; err != nil {
		return fmt.Errorf("insert files of news item %s: %w", item.ID, err)
	}
	return media.SetPublic(tx, item.Status == StatusPublished, getMediaIDs(item.Files)...)
}

// addField tells the editor which of up to twenty files has to be added again.
func addField(err error, field string) error {
	if errors.Is(err, media.ErrNotAttachable) {
		return media.ErrNotAttachable.WithField(field, "file_unavailable", nil)
	}
	return err
}
