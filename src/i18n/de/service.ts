import type { service as english } from '../en/service';

export const service: typeof english = {
  title: 'Service',
  subtitle: 'Was suchen Sie?',
  search: 'Service durchsuchen',
  searchPlaceholder: 'Bäcker, Ausweis, Arzt …',
  shortSearchPlaceholder: 'Suchen',
  resultCount_one: '{{count}} Treffer',
  resultCount_other: '{{count}} Treffer',
  offline: 'Gespeichert {{moment}}',
  notCached: 'Nach der ersten Verbindung sind alle Adressen und Termine auch ohne Empfang da.',
  noResults: {
    title: 'Nichts gefunden',
    message:
      'Zu „{{search}}“ gibt es keinen Treffer. Versuchen Sie ein anderes Wort oder die Kategorien.',
    action: 'Kategorien anzeigen',
  },
  noCategories: {
    title: 'Noch keine Einträge',
    message: 'Das Rathaus hat bisher keine Angebote eingetragen.',
    action: 'Erneut prüfen',
  },
  list: {
    filter: 'Filter',
    all: 'Alle',
    openNow: 'Jetzt geöffnet',
    undated: 'Ohne festen Termin',
    empty: {
      title: 'Noch keine Einträge',
      message: 'Das Rathaus hat in dieser Kategorie bisher nichts eingetragen.',
      action: 'Alle Kategorien anzeigen',
    },
    noneOpen: {
      title: 'Gerade ist nichts geöffnet',
      message: 'In der ganzen Liste sehen Sie, wann wieder geöffnet wird.',
      action: 'Alle anzeigen',
    },
  },
  status: {
    openUntil: 'Geöffnet · bis {{moment}}',
    alwaysOpen: 'Geöffnet · rund um die Uhr',
    opensAt: 'Geschlossen · öffnet {{moment}}',
    closed: 'Geschlossen',
    midnight: 'Mitternacht',
  },
  hours: {
    title: 'Öffnungszeiten',
    today: '{{weekday}} (heute)',
    allDay: 'Rund um die Uhr',
    closedOn: 'Geschlossen am {{day}}',
    closedBetween: 'Geschlossen vom {{firstDay}} bis {{lastDay}}',
  },
  events: {
    periods: {
      today: 'Heute',
      thisWeek: 'Diese Woche',
      nextWeek: 'Nächste Woche',
      later: 'Später',
    },
    allDay: 'Ganztägig',
    until: 'Bis {{day}}',
    addToCalendar: 'In den Kalender',
    downloadFailed:
      'Der Termin konnte nicht übernommen werden. Bitte prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  entry: {
    call: 'Anrufen',
    email: 'E-Mail',
    website: 'Website',
    openOnline: 'Online öffnen',
    opensHost: 'Öffnet {{host}} in der App',
    contact: 'Kontakt',
    address: 'Adresse',
    map: 'Karte: {{name}}',
    enlargeMap: 'Karte vergrößern',
  },
};
