package app

import (
	"time"

	"belfry/server/internal/jobs"
	"belfry/server/internal/push"
)

func (a *App) wirePush() {
	h := a.Handlers
	h.Push = push.NewService(a.DB, h.Now, h.Catalog)
	h.PushSender = push.NewSender(a.DB, h.Catalog, h, h.Logger)
	h.PersonalData.Exporters = append(h.PersonalData.Exporters, h.Push)
	h.PersonalData.Deleters = append(h.PersonalData.Deleters, h.Push)

	a.Jobs.Register(jobs.Job{Name: "emit_notifications", Interval: 5 * time.Second, Run: h.PushSender.RunDue})
	a.Jobs.Register(jobs.Job{Name: "delete_inactive_devices", Interval: time.Hour, Run: h.Push.DeleteInactiveDevices})
}
