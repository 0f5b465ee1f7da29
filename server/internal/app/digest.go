package app

import (
	"time"

	"belfry/server/internal/digest"
	"belfry/server/internal/jobs"
)

func (a *App) wireDigest() {
	h := a.Handlers
	mailer := &digest.Mailer{
		DB:           a.DB,
		Now:          h.Now,
		Board:        h.Board,
		Sender:       a.mailer,
		Municipality: h.Municipality,
		Localizer:    h.Catalog.Localizer(""),
	}
	a.Jobs.Register(jobs.Job{Name: "send_digest", Interval: time.Minute, Run: mailer.SendDue})
}
