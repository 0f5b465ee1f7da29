package app

import (
	"time"

	"belfry/server/internal/jobs"
	"belfry/server/internal/media"
)

func (a *App) wireMedia() error {
	h := a.Handlers
	transcodeTrigger := jobs.NewTrigger()
	settings := media.Settings{Directory: h.Config.MediaDirectory, PublicURL: h.Config.PublicURL, Secret: h.Config.TokenSecret}

	var err error
	if h.Media, err = media.NewService(a.DB, h.Now, settings, transcodeTrigger.Fire); err != nil {
		return err
	}
	h.PersonalData.Exporters = append(h.PersonalData.Exporters, h.Media)

	a.Jobs.Register(jobs.Job{
		Name:     "transcode_videos",
		Interval: 15 * time.Second,
		Timeout:  time.Hour,
		Trigger:  transcodeTrigger,
		Run:      h.Media.TranscodeDue,
	})
	a.Jobs.Register(jobs.Job{Name: "remove_unused_media", Interval: 5 * time.Second, Run: h.Media.RemoveUnused})
	return nil
}
