package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// NewsPush announces a news item. An empty VillageIDs means all villages.
type NewsPush struct {
	NewsID     uuid.UUID
	Title      string
	Teaser     string
	VillageIDs []string
	IsUrgent   bool
}

// Delivery counts the devices that a push went to, and those that have acknowledged it.
type Delivery struct {
	DeviceCount    int
	DeliveredCount int
}

// SendNews notifies the devices that have the news topic on and are in one of the item's villages
// or in none. An urgent item goes to every village. A second call for one item is ignored.
func (s *Sender) SendNews(tx *gorm.DB, news NewsPush) error {
	kind, villageIDs := KindNews, news.VillageIDs
	if news.IsUrgent {
		kind, villageIDs = KindAlert, nil
	}
	return storeNotification(tx, storedNotification{
		Kind:      kind,
		Topic:     new(TopicNews),
		NewsID:    &news.NewsID,
		MessageID: "push." + string(kind),
		Arguments: map[string]any{"Title": news.Title, "Teaser": news.Teaser},
	}, selectNewsAudience(tx, villageIDs))
}

// UpdateNews replaces the text of an item's push, so that what an editor has removed reaches no
// further device. It suspends the push while the item is unpublished, and then resumes it for the
// devices that have not acknowledged it.
func (s *Sender) UpdateNews(tx *gorm.DB, news NewsPush, isPublished bool) error {
	err := tx.Exec(`
		UPDATE notifications
		SET arguments = jsonb_build_object('Title', ?::text, 'Teaser', ?::text),
			suspended = ?, emitted = emitted AND NOT suspended
		WHERE news_id = ?`, news.Title, news.Teaser, !isPublished, news.NewsID).Error
	if err != nil {
		return fmt.Errorf("update the push of news %s: %w", news.NewsID, err)
	}
	return nil
}

// DeleteNews drops an item's push for the devices that have not fetched it.
func (s *Sender) DeleteNews(tx *gorm.DB, newsID uuid.UUID) error {
	if err := tx.Where("news_id = ?", newsID).Delete(&storedNotification{}).Error; err != nil {
		return fmt.Errorf("delete the push of news %s: %w", newsID, err)
	}
	return nil
}

// CountNewsAudience returns how many devices SendNews would notify for villageIDs.
func (s *Sender) CountNewsAudience(ctx context.Context, villageIDs []string) (int, error) {
	var deviceCount int64
	if err := selectNewsAudience(s.db.WithContext(ctx), villageIDs).Count(&deviceCount).Error; err != nil {
		return 0, fmt.Errorf("count news audience: %w", err)
	}
	return int(deviceCount), nil
}

// GetNewsDelivery returns zero counts for an item without a push.
func (s *Sender) GetNewsDelivery(ctx context.Context, newsID uuid.UUID) (Delivery, error) {
	var delivery Delivery
	err := s.db.WithContext(ctx).Raw(`
		SELECT device_count,
			device_count - (SELECT count(*) FROM pending_deliveries WHERE notification_id = notifications.id)
				AS delivered_count
		FROM notifications WHERE news_id = ?`, newsID).Scan(&delivery).Error
	if err != nil {
		return Delivery{}, fmt.Errorf("count deliveries of news %s: %w", newsID, err)
	}
	return delivery, nil
}

func selectNewsAudience(db *gorm.DB, villageIDs []string) *gorm.DB {
	subscribers := selectSubscribers(db, TopicNews)
	if len(villageIDs) == 0 {
		return subscribers
	}
	return subscribers.Where("village_id IS NULL OR village_id IN ?", villageIDs)
}
