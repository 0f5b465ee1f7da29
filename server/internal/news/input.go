package news

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"belfry/server/internal/apperror"
	"belfry/server/internal/config"
)

// scheduleTolerance accepts the current minute, which is the finest choice in a time picker.
const scheduleTolerance = time.Minute

// Input is everything that an editor decides about an item. The contract has checked its lengths.
type Input struct {
	Title       string
	Body        string
	Status      Status
	PublishAt   *time.Time
	Images      []FileInput
	Attachments []FileInput
	VillageIDs  []string
	Pinned      bool
	PinnedUntil *time.Time
	UrgentUntil *time.Time
	SendPush    bool
}

// FileInput names an upload of the editor, or a file that the item already has.
type FileInput struct {
	MediaID uuid.UUID
	Label   string
}

// applyTo copies the input, except for its files, to item.
func (input Input) applyTo(item *Item, now time.Time) {
	item.Title = collapseWhitespace(input.Title)
	item.Body = strings.TrimSpace(strings.ReplaceAll(input.Body, "\r\n", "\n"))
	item.PublishAt = input.choosePublishAt(*item, now)
	item.Status = input.Status
	item.VillageIDs = append([]string{}, slices.Compact(slices.Sorted(slices.Values(input.VillageIDs)))...)
	item.Pinned = input.Pinned
	item.PinnedUntil = nil
	if input.Pinned {
		item.PinnedUntil = input.PinnedUntil
	}
	item.UrgentUntil = input.UrgentUntil
	if item.FirstPublishedAt == nil {
		item.SendPush = input.SendPush
	}
}

// choosePublishAt lets an editor backdate a published item, and otherwise keeps its date, so that
// a correction does not move it to the top of the list.
func (input Input) choosePublishAt(stored Item, now time.Time) *time.Time {
	switch {
	case input.Status != StatusPublished:
		return input.PublishAt
	case input.PublishAt != nil && !input.PublishAt.After(now):
		return input.PublishAt
	case stored.Status == StatusPublished:
		return stored.PublishAt
	case stored.FirstPublishedAt != nil:
		return stored.FirstPublishedAt
	default:
		return &now
	}
}

// validate reports every invalid field of input, which has been applied to item.
func (input Input) validate(item Item, municipality *config.Municipality, now time.Time) error {
	problems := apperror.ErrValidation
	check := func(isValid bool, field string, code apperror.Code) {
		if !isValid {
			problems = problems.WithField(field, code, nil)
		}
	}

	check(item.Title != "", "title", "required")
	check(item.Body != "", "body", "required")
	for index, attachment := range input.Attachments {
		check(strings.TrimSpace(attachment.Label) != "", fmt.Sprintf("attachments.%d.name", index), "required")
	}
	for _, id := range item.VillageIDs {
		_, isKnown := municipality.FindVillage(id)
		check(isKnown, "villageIds", "unknown_village")
	}
	if item.Status == StatusScheduled {
		check(item.PublishAt != nil, "publishAt", "required")
		check(isNilOrAfter(item.PublishAt, now.Add(-scheduleTolerance)), "publishAt", "in_the_past")
	}
	if item.Status != StatusDraft && item.PublishAt != nil {
		check(isNilOrAfter(item.PinnedUntil, *item.PublishAt), "pinnedUntil", "before_publication")
		check(isNilOrAfter(item.UrgentUntil, *item.PublishAt), "urgentUntil", "before_publication")
	}

	if len(problems.Fields) > 0 {
		return problems
	}
	return nil
}

func isNilOrAfter(instant *time.Time, limit time.Time) bool {
	return instant == nil || instant.After(limit)
}
