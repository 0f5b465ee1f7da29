error.blocked: Das Rathaus hat Ihr Konto für Beiträge gesperrt. Bei Fragen wenden Sie sich bitte an das Rathaus.
error.invalid_code: Dieser Code stimmt nicht. Bitte prüfen Sie ihn und versuchen Sie es noch einmal.
error.code_expired: Dieser Code ist nicht mehr gültig. Bitte fordern Sie einen neuen an.
error.mail_unavailable: Wir können gerade keine E-Mails versenden. Bitte versuchen Sie es in einigen Minuten erneut.
error.blocked_rename: Solange Ihr Konto gesperrt ist, können Sie Ihren Namen nicht ändern. Bei Fragen wenden Sie sich bitte an das Rathaus.
error.last_maintainer: Dies ist die einzige Person mit der Rolle „Portalpflege“. Bitte geben Sie diese Rolle zuerst jemand anderem.
error.staff_not_blockable: Wer eine Rolle im Rathaus hat, kann nicht gesperrt werden. Die Rolle muss zuerst entzogen werden.
error.blocked_not_grantable: Diese Person ist gesperrt. Bitte heben Sie die Sperre auf, bevor Sie ihr eine Rolle geben.

field.invalid_code: Dieser Code stimmt nicht. Bitte prüfen Sie ihn und versuchen Sie es noch einmal.
field.code_expired: Dieser Code ist nicht mehr gültig. Bitte fordern Sie einen neuen an.

account.deleted: Gelöschtes Konto

legal.rules: Regeln der Pinnwand
legal.privacy: Datenschutz
legal.imprint: Impressum
legal.accessibility: Erklärung zur Barrierefreiheit
legal.account-deletion: Konto löschen

mail.code.subject: '{{.Code}} ist Ihr Anmeldecode für Belfry'
mail.code.body: |
  Guten Tag,

  geben Sie diesen Code in der Belfry-App ein, um sich anzumelden:

  {{.Code}}

  Er gilt {{.Minutes}} Minuten lang. Geben Sie ihn nicht weiter: Niemand aus dem Rathaus wird Sie danach fragen.

  Wenn Sie keinen Code angefordert haben, können Sie diese E-Mail ignorieren.

  {{.Municipality}}
