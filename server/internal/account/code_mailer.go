package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"belfry/server/internal/clock"
	"belfry/server/internal/i18n"
	"belfry/server/internal/mail"
)

const (
	codeValueCount = 1_000_000
	mailerCount    = 4
	// sendLease is how long a claimed request waits for its worker before another takes it over.
	sendLease      = time.Minute
	sendRetryDelay = 5 * time.Second
)

// CodeMailer generates the codes and mails them. A code exists only in its mail: the database
// holds its hash, and Redis nothing.
type CodeMailer struct {
	DB               *gorm.DB
	Now              clock.Clock
	Sender           mail.Sender
	Catalog          *i18n.Catalog
	MunicipalityName string
}

// SendDue mails a code for each waiting request. A failed mail is retried with a new code.
func (m *CodeMailer) SendDue(ctx context.Context) error {
	var mailers errgroup.Group
	mailers.SetLimit(mailerCount)
	for {
		request, found, err := m.claimRequest(ctx)
		if err != nil || !found {
			return errors.Join(err, mailers.Wait())
		}
		mailers.Go(func() error { return m.processRequest(ctx, request) })
	}
}

func (m *CodeMailer) claimRequest(ctx context.Context) (request codeRequest, found bool, err error) {
	result := m.DB.WithContext(ctx).Raw(`
		UPDATE code_requests SET send_at = ?
		WHERE id = (SELECT id FROM code_requests WHERE send_at <= ? ORDER BY send_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, m.Now().Add(sendLease), m.Now()).Scan(&request)
	if result.Error != nil {
		return codeRequest{}, false, fmt.Errorf("claim code request: %w", result.Error)
	}
	return request, result.RowsAffected > 0, nil
}

func (m *CodeMailer) processRequest(ctx context.Context, request codeRequest) error {
	sendError := m.sendCode(ctx, request)
	var nextAttempt *time.Time
	if sendError != nil && !errors.Is(sendError, mail.ErrRecipientRejected) {
		nextAttempt = new(m.Now().Add(sendRetryDelay))
	}
	// The outcome is recorded even during a shutdown, so that a delivered code is not replaced.
	err := m.DB.WithContext(context.WithoutCancel(ctx)).Exec(
		"UPDATE code_requests SET send_at = ?, smtp_unavailable = ? WHERE id = ? AND send_at IS NOT NULL",
		nextAttempt, errors.Is(sendError, mail.ErrServerUnavailable), request.ID).Error
	return errors.Join(sendError, err)
}

func (m *CodeMailer) sendCode(ctx context.Context, request codeRequest) error {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	err = m.DB.WithContext(ctx).Exec("UPDATE code_requests SET code_hash = ?, expires_at = ? WHERE id = ?",
		string(hash), m.Now().Add(codeLifetime), request.ID).Error
	if err != nil {
		return fmt.Errorf("store code hash: %w", err)
	}

	localizer := m.Catalog.Localizer(request.Language)
	arguments := map[string]any{"Code": code, "Minutes": int(codeLifetime.Minutes()), "Municipality": m.MunicipalityName}
	err = m.Sender.Send(ctx, mail.Message{
		To:      request.Email,
		Subject: localizer.Translate("mail.code.subject", arguments),
		Body:    localizer.Translate("mail.code.body", arguments),
	})
	if err != nil {
		return fmt.Errorf("mail code of request %d: %w", request.ID, err)
	}
	return nil
}
