digest.subject: 'Belfry: In {{.Municipality}} warten Anliegen auf Antwort'
digest.body: |
  Guten Morgen,

  {{.Lines}}

  Sie finden alles in der Belfry-App unter „Verwalten“.

  Sie können diese E-Mail in der App unter „Profil“ abschalten.
digest.reports:
  one: 1 neue Meldung wartet.
  other: '{{.Count}} neue Meldungen warten.'
digest.oldest_report:
  one: Die längste Wartezeit beträgt 1 Tag.
  other: Die längste Wartezeit beträgt {{.Count}} Tage.
digest.flagged_posts:
  one: 1 beanstandeter Beitrag muss geprüft werden.
  other: '{{.Count}} beanstandete Beiträge müssen geprüft werden.'
