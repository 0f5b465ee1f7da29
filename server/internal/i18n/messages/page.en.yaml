page.feed: News feed
page.app.hint: The Belfry app brings news from the town hall, the community board and local services to your phone.
page.app.open: Open in the app
page.not_found.title: This is no longer available
page.not_found.text: It may have been removed, or the link may be incomplete.
page.not_found.action: Read the news in the app
page.date: '{{.Day}} {{.Month}} {{.Year}}'
page.month.1: January
page.month.2: February
page.month.3: March
page.month.4: April
page.month.5: May
page.month.6: June
page.month.7: July
page.month.8: August
page.month.9: September
page.month.10: October
page.month.11: November
page.month.12: December
