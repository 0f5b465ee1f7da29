field.in_the_past: Please choose a time in the future.
field.before_publication: Please choose an end after the time of publication.
field.file_unavailable: This file is no longer available. Please remove it and add it again.

page.news.feed_title: 'News from {{.Name}}'
page.news.urgent: Urgent
page.news.all_villages: All villages
page.news.pictures: Pictures
page.news.picture: Picture
page.news.attachments: Attachments
