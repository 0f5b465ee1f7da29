digest.subject: 'Belfry: In {{.Municipality}} warten Anliegen auf Antwort'
digest.body: |
  Guten Morgen,

  {{.Lines}}

  Sie finden alles in der Belfry-App unter „Verwalten“.

  Sie können diese E-Mail in den Einstellungen der App abschalten.
digest.reports:
  one: 1 neue Meldung wartet.
  other: '{{.Count}} neue Meldungen warten.'
digest.oldest_report:
  one: Die längste Wartezeit beträgt 1 Tag.
  other: Die längste Wartezeit beträgt {{.Count}} Tage.
digest.flagged_posts:
  one: 1 gemeldeter Beitrag muss geprüft werden.
  other: '{{.Count}} gemeldete Beiträge müssen geprüft werden.'
