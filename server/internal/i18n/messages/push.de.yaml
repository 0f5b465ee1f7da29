error.unknown_device: Dieses Handy ist noch nicht für Mitteilungen eingerichtet.
error.wrong_device_secret: Diese Mitteilungen gehören zu einem anderen Handy.

push.news.title: '{{.Title}}'
push.news.body: '{{.Teaser}}'
push.alert.title: 'Dringend: {{.Title}}'
push.alert.body: '{{.Teaser}}'
push.report_in_progress.title: Ihre Meldung Nr. {{.Number}} ist in Arbeit
push.report_in_progress.body: '{{.Excerpt}}'
push.report_done.title: Ihre Meldung Nr. {{.Number}} ist erledigt
push.report_done.body: '{{.Excerpt}}'
push.report_rejected.title: Ihre Meldung Nr. {{.Number}} wurde abgelehnt
push.report_rejected.body: '{{.Excerpt}}'
push.report_reply.title: Das Rathaus hat auf Ihre Meldung Nr. {{.Number}} geantwortet
push.report_reply.body: '{{.Excerpt}}'
push.new_report.title: Neue Meldung Nr. {{.Number}}
push.new_report.body: '{{.Excerpt}}'
push.post_hidden.title: Ein Beitrag wurde automatisch ausgeblendet
push.post_hidden.body: Mehrere Personen haben ihn beanstandet. Bitte prüfen Sie ihn.
