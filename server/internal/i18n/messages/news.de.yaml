field.in_the_past: Bitte wählen Sie einen Zeitpunkt in der Zukunft.
field.before_publication: Bitte wählen Sie ein Ende nach dem Zeitpunkt der Veröffentlichung.
field.file_unavailable: Diese Datei ist nicht mehr verfügbar. Bitte entfernen Sie sie und fügen Sie sie erneut hinzu.

page.news.feed_title: 'Nachrichten aus {{.Name}}'
page.news.urgent: Dringend
page.news.all_villages: Alle Ortsteile
page.news.pictures: Bilder
page.news.picture: Bild
page.news.attachments: Anhänge
