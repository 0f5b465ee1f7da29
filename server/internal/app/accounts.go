package app

import (
	"context"
	"errors"
	"time"

	"belfry/server/internal/account"
	"belfry/server/internal/audit"
	"belfry/server/internal/idempotency"
	"belfry/server/internal/jobs"
)

func (a *App) wireAccounts() {
	h := a.Handlers
	mailTrigger := jobs.NewTrigger()
	blocklist := account.NewBlocklist(a.DB, h.Config.TokenSecret)

	h.AuditLog = audit.NewLog(a.DB)
	h.Users = account.NewUsers(a.DB)
	h.Sessions = account.NewSessions(a.DB, h.Now, h.Config.TokenSecret)
	h.PersonalData = &account.PersonalData{DB: a.DB, Blocklist: blocklist}
	h.SignIn = &account.SignIn{
		DB:              a.DB,
		Now:             h.Now,
		Sessions:        h.Sessions,
		Blocklist:       blocklist,
		RateLimitFactor: h.Config.RateLimitFactor,
		TriggerMailer:   mailTrigger.Fire,
	}
	codeMailer := &account.CodeMailer{
		DB:               a.DB,
		Now:              h.Now,
		Sender:           a.mailer,
		Catalog:          h.Catalog,
		MunicipalityName: h.Municipality.Name,
	}

	a.Jobs.Register(jobs.Job{Name: "send_codes", Interval: 2 * time.Second, Trigger: mailTrigger, Run: codeMailer.SendDue})
	a.Jobs.Register(jobs.Job{Name: "delete_expired_account_data", Interval: time.Minute, Run: func(ctx context.Context) error {
		return errors.Join(
			h.SignIn.DeleteExpired(ctx),
			h.Sessions.DeleteExpired(ctx),
			blocklist.DeleteExpired(ctx),
			idempotency.DeleteExpired(ctx, a.DB),
		)
	}})
}
