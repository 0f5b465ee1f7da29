package account

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"belfry/server/internal/apperror"
	"belfry/server/internal/clock"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	// An address may have maxCodeRequests unused codes per codeRequestWindow. PostgreSQL counts
	// them, because this limit bounds guessing and must hold while Redis is down.
	maxCodeRequests   = 5
	codeRequestWindow = time.Hour
)

type codeRequest struct {
	ID        int64
	Email     string
	Language  string
	SendAt    *time.Time
	CodeHash  *string
	CreatedAt time.Time
}

// SignIn exchanges a mailed code for a session.
type SignIn struct {
	DB        *gorm.DB
	Now       clock.Clock
	Sessions  *Sessions
	Blocklist Blocklist
	// RateLimitFactor multiplies the number of codes that an address may request.
	RateLimitFactor int
	// TriggerMailer requests a run of CodeMailer.SendDue.
	TriggerMailer func()
}

// RequestCode queues a mail in language, which supersedes the earlier codes of the address. It
// never looks at accounts, so neither its result nor its duration reveals whether one exists.
func (s *SignIn) RequestCode(ctx context.Context, email, language string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := checkMailAvailable(tx); err != nil {
			return err
		}
		if err := s.checkRequestLimit(tx, email); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE code_requests SET send_at = NULL WHERE email = ?", email).Error; err != nil {
			return err
		}
		return tx.Create(&codeRequest{Email: email, Language: language, SendAt: new(s.Now())}).Error
	})
	if err != nil {
		return fmt.Errorf("request code: %w", err)
	}
	s.TriggerMailer()
	return nil
}

// VerifyCode consumes the code of an address and starts a session, creating the account if needed.
func (s *SignIn) VerifyCode(ctx context.Context, email, code string) (Grant, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Grant{}, err
	}
	request, err := s.claimAttempt(ctx, email)
	if err != nil {
		return Grant{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(*request.CodeHash), []byte(code)) != nil {
		return Grant{}, errInvalidCode
	}

	var grant Grant
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		consumed := tx.Delete(&codeRequest{}, "email = ? AND id <= ?", email, request.ID)
		if consumed.Error != nil {
			return consumed.Error
		}
		if consumed.RowsAffected == 0 {
			return errCodeExpired
		}
		isBlocked, err := s.Blocklist.removeAddress(tx, email)
		if err != nil {
			return err
		}
		user, err := findOrCreateUser(tx, email, isBlocked)
		if err != nil {
			return err
		}
		grant, err = s.Sessions.Start(tx, user)
		return err
	})
	if err != nil {
		return Grant{}, fmt.Errorf("verify code: %w", err)
	}
	return grant, nil
}

// DeleteExpired removes the hashes of expired codes, and the requests that no longer count
// towards the limit of their address.
func (s *SignIn) DeleteExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	err := db.Exec("UPDATE code_requests SET code_hash = NULL, expires_at = NULL WHERE expires_at <= ?", now).Error
	if err != nil {
		return fmt.Errorf("delete expired code hashes: %w", err)
	}
	err = db.Delete(&codeRequest{}, "created_at <= ? AND (code_hash IS NULL OR send_at IS NOT NULL)", now.Add(-codeRequestWindow)).Error
	if err != nil {
		return fmt.Errorf("delete expired code requests: %w", err)
	}
	return nil
}

// checkMailAvailable refuses a request during an SMTP outage, instead of promising a mail and using
// up the limit of the address. The retries of the waiting request detect the end of the outage.
func checkMailAvailable(tx *gorm.DB) error {
	var waitingCount int64
	if err := tx.Model(&codeRequest{}).Where("send_at IS NOT NULL AND smtp_unavailable").Count(&waitingCount).Error; err != nil {
		return err
	}
	if waitingCount > 0 {
		return errMailUnavailable
	}
	return nil
}

func (s *SignIn) checkRequestLimit(tx *gorm.DB, email string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "code_requests:"+email).Error; err != nil {
		return err
	}
	windowStart := s.Now().Add(-codeRequestWindow)
	var requestTimes []time.Time
	err := tx.Model(&codeRequest{}).Where("email = ? AND created_at > ?", email, windowStart).
		Order("id").Pluck("created_at", &requestTimes).Error
	if err != nil {
		return err
	}
	if len(requestTimes) >= maxCodeRequests*s.RateLimitFactor {
		return apperror.ErrRateLimited.WithRetryAfter(requestTimes[0].Sub(windowStart))
	}
	return nil
}

// claimAttempt counts the attempt before the code is compared, so that parallel attempts cannot
// exceed the maximum.
func (s *SignIn) claimAttempt(ctx context.Context, email string) (codeRequest, error) {
	var request codeRequest
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE code_requests SET attempt_count = attempt_count + 1
		WHERE id = (SELECT max(id) FROM code_requests WHERE email = ?) AND attempt_count < ? AND expires_at > ?
		RETURNING *`, email, maxCodeAttempts, s.Now()).Scan(&request)
	if result.Error != nil {
		return codeRequest{}, fmt.Errorf("count code attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return codeRequest{}, errCodeExpired
	}
	return request, nil
}
