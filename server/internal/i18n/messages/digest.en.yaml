digest.subject: 'Belfry: residents of {{.Municipality}} are waiting for an answer'
digest.body: |
  Good morning,

  {{.Lines}}

  You will find everything in the Belfry app, under Manage.

  You can turn this e-mail off in the app, under Profile.
digest.reports:
  one: 1 new report is waiting.
  other: '{{.Count}} new reports are waiting.'
digest.oldest_report:
  one: The longest wait is 1 day.
  other: The longest wait is {{.Count}} days.
digest.flagged_posts:
  one: 1 flagged post needs a review.
  other: '{{.Count}} flagged posts need a review.'
