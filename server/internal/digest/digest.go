// Package digest mails the editors each morning while reports or flagged posts wait for them.
package digest

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"belfry/server/internal/board"
	"belfry/server/internal/clock"
	"belfry/server/internal/config"
	"belfry/server/internal/i18n"
	"belfry/server/internal/mail"
)

// The mail goes out at firstHour in the municipality's zone, or after an outage until endHour.
const (
	firstHour = 7
	endHour   = 12
)

// Mailer sends the digest.
type Mailer struct {
	DB           *gorm.DB
	Now          clock.Clock
	Board        *board.Service
	Sender       mail.Sender
	Municipality *config.Municipality
	Localizer    i18n.Localizer
}

type recipient struct {
	ID    uuid.UUID
	Email string
}

// SendDue mails each editor who receives the digest and has not been considered today. A morning
// on which nothing waits also counts, so that a later report does not cause a mail at that hour.
func (m *Mailer) SendDue(ctx context.Context) error {
	now := m.Now().In(m.Municipality.Location)
	if now.Hour() < firstHour || now.Hour() >= endHour {
		return nil
	}
	summary, err := m.Board.Summarize(ctx)
	if err != nil {
		return err
	}
	recipients, err := m.claimRecipients(ctx, now.Format(time.DateOnly))
	if err != nil {
		return err
	}
	if summary.ReportCounts[board.StatusReceived] == 0 && summary.FlaggedPostCount == 0 {
		return nil
	}
	message := m.composeMessage(summary, now)
	var failures []error
	for _, recipient := range recipients {
		failures = append(failures, m.send(ctx, message, recipient))
	}
	return errors.Join(failures...)
}

// claimRecipients marks the editors before any mail is sent, so that no instance sends a second.
func (m *Mailer) claimRecipients(ctx context.Context, today string) ([]recipient, error) {
	var recipients []recipient
	err := m.DB.WithContext(ctx).Raw(`
		UPDATE users SET digest_sent_on = @today
		WHERE role <> 'resident' AND receives_digest AND digest_sent_on IS DISTINCT FROM @today
		RETURNING id, email`, map[string]any{"today": today}).Scan(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("claim digest recipients: %w", err)
	}
	return recipients, nil
}

// send releases the claim after a temporary failure, so that the next run retries.
func (m *Mailer) send(ctx context.Context, message mail.Message, recipient recipient) error {
	message.To = recipient.Email
	err := m.Sender.Send(ctx, message)
	if err == nil {
		return nil
	}
	if !errors.Is(err, mail.ErrRecipientRejected) {
		release := m.DB.WithContext(context.WithoutCancel(ctx)).Exec("UPDATE users SET digest_sent_on = NULL WHERE id = ?", recipient.ID)
		err = errors.Join(err, release.Error)
	}
	return fmt.Errorf("mail digest to user %s: %w", recipient.ID, err)
}
