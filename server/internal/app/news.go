package app

import (
	"time"

	"belfry/server/internal/jobs"
	"belfry/server/internal/news"
	"belfry/server/internal/responsecache"
)

func (a *App) wireNews() {
	h := a.Handlers
	h.News = news.NewService(a.DB, h.Now, h.Municipality, h.PushSender)
	h.NewsCache = responsecache.New(h.Now)
	h.PersonalData.Exporters = append(h.PersonalData.Exporters, h.News)

	a.Jobs.Register(jobs.Job{Name: "publish_scheduled_news", Interval: time.Second, Run: h.News.PublishDue})
}
