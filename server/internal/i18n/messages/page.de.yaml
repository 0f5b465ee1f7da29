page.feed: Nachrichten-Feed
page.app.hint: Die Belfry-App bringt Nachrichten aus dem Rathaus, die Pinnwand und Angebote vor Ort auf Ihr Handy.
page.app.open: In der App öffnen
page.not_found.title: Das ist nicht mehr verfügbar
page.not_found.text: Vielleicht wurde es entfernt, oder der Link ist unvollständig.
page.not_found.action: Nachrichten in der App lesen
page.date: '{{.Day}}. {{.Month}} {{.Year}}'
page.month.1: Januar
page.month.2: Februar
page.month.3: März
page.month.4: April
page.month.5: Mai
page.month.6: Juni
page.month.7: Juli
page.month.8: August
page.month.9: September
page.month.10: Oktober
page.month.11: November
page.month.12: Dezember
