import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  sections: { app: 'App', information: 'Informationen', account: 'Konto' },
  roles: { editor: 'Redaktion', maintainer: 'Portalpflege' },
  postCount_zero: 'Noch keine Beiträge',
  postCount_one: '1 Beitrag',
  postCount_other: '{{count}} Beiträge',
  signIn: {
    title: 'Machen Sie mit',
    message:
      'Melden Sie sich an, um Beiträge zu schreiben, Mängel zu melden und Herzen zu geben. Lesen geht ohne Konto.',
    action: 'Anmelden oder registrieren',
  },
  name: { edit: 'Namen ändern', missing: 'Noch kein Name', saved: 'Ihr Name ist gespeichert' },
  blocked: {
    title: 'Ihr Konto ist gesperrt',
    message: 'Sie können alles lesen, aber zurzeit keine Beiträge schreiben.',
    reason: 'Grund: {{reason}}',
    action: 'Kontakt zum Rathaus',
  },
  village: { title: 'Mein Ortsteil', none: 'Nicht gewählt' },
  topics: {
    news: 'Auch dringende Warnungen',
    waste: 'Am Abend vorher',
    repliesSignedOut: 'Sobald Sie angemeldet sind',
  },
  reminder: {
    title: 'Uhrzeit der Erinnerung',
    time: '{{time}} Uhr am Vortag',
    chooseVillage: 'Ortsteil wählen',
    needsVillage: 'Die Termine hängen vom Ortsteil ab',
  },
  digest: {
    title: 'E-Mail am Morgen',
    subtitle: 'Solange Meldungen oder beanstandete Beiträge warten',
  },
  appearance: {
    title: 'Schrift und Darstellung',
    textSize: 'Schriftgröße',
    textSizes: { standard: 'Standard', large: 'Groß', larger: 'Größer', largest: 'Am größten' },
    sampleTitle: 'Gut zu lesen?',
    sampleBody: 'So sehen Nachrichten und Beiträge aus.',
    colours: 'Darstellung',
    options: { system: 'Wie das Handy', light: 'Hell', dark: 'Dunkel' },
  },
  language: {
    title: 'Sprache',
    message: 'Nachrichten und Beiträge bleiben in der Sprache, in der sie geschrieben wurden.',
    options: { system: 'Wie das Handy', en: 'English', de: 'Deutsch' },
  },
  contact: { title: 'Kontakt', call: 'Anrufen', email: 'E-Mail schreiben', website: 'Website' },
  legal: {
    rules: 'Regeln der Pinnwand',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
    accessibility: 'Barrierefreiheit',
  },
  muted: {
    title: 'Stumm\u00ADgeschaltete Personen',
    message: 'Sie sehen keine Beiträge dieser Personen. Die Personen erfahren nichts davon.',
    action: 'Aufheben',
    actionLabel: 'Stummschaltung von {{name}} aufheben',
    done: 'Sie sehen wieder Beiträge von {{name}}',
    emptyTitle: 'Niemand ist stumm\u00ADgeschaltet',
    emptyMessage:
      'Sie möchten von jemandem nichts mehr sehen? Öffnen Sie einen Beitrag der Person und wählen Sie „Stummschalten“.',
  },
  download: { title: 'Meine Daten herunterladen', subtitle: 'Alles über Sie als Datei' },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Ihre Beiträge bleiben auf der Pinnwand. Entwürfe und Mitteilungen zu Ihren Beiträgen werden von diesem Handy entfernt.',
    done: 'Sie sind abgemeldet',
  },
  delete: {
    action: 'Konto löschen',
    title: 'Ihr Konto löschen?',
    message:
      'Name, E-Mail-Adresse, Beiträge, Fotos, Videos und Herzen werden endgültig gelöscht. Das lässt sich nicht rückgängig machen.',
    reports: 'Von einer Meldung mit offizieller Antwort bleiben nur Nummer, Status und Antworten.',
    editor: 'Ihre Nachrichten und Antworten bleiben ohne Ihren Namen erhalten.',
    blocked: 'Die Sperre gilt ein Jahr weiter, auch wenn Sie sich neu registrieren.',
    confirm: 'Endgültig löschen',
    cancel: 'Konto behalten',
    done: 'Ihr Konto ist gelöscht',
  },
};
