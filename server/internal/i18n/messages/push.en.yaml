error.unknown_device: This phone is not set up for notifications yet.
error.wrong_device_secret: These notifications belong to another phone.

push.news.title: '{{.Title}}'
push.news.body: '{{.Teaser}}'
push.alert.title: 'Urgent: {{.Title}}'
push.alert.body: '{{.Teaser}}'
push.report_in_progress.title: Your report no. {{.Number}} is in progress
push.report_in_progress.body: '{{.Excerpt}}'
push.report_done.title: Your report no. {{.Number}} is done
push.report_done.body: '{{.Excerpt}}'
push.report_rejected.title: Your report no. {{.Number}} was rejected
push.report_rejected.body: '{{.Excerpt}}'
push.report_reply.title: The town hall replied to your report no. {{.Number}}
push.report_reply.body: '{{.Excerpt}}'
push.new_report.title: New report no. {{.Number}}
push.new_report.body: '{{.Excerpt}}'
push.post_hidden.title: A post was hidden automatically
push.post_hidden.body: Several residents have flagged it. Please review it.
