import type { news as english } from '../en/news';

export const news: typeof english = {
  title: 'Aktuelles',
  subtitle: 'Neues aus Ihrem Rathaus',
  search: 'Meldungen suchen',
  latest: 'Neueste',
  saved: 'Gemerkt',
  savedTitle: 'Gemerkte Meldungen',
  save: 'Merken',
  savedToast: 'Gemerkt. Sie können die Meldung auch ohne Empfang lesen.',
  unsavedToast: 'Aus Ihren gemerkten Meldungen entfernt.',
  unread: 'Neu',
  pinned: 'Angeheftet',
  urgentUntil: 'Dringend · bis {{time}}',
  villages: 'Ortsteile',
  allVillages: 'Alle Ortsteile',
  offline: 'Die Meldungen wurden {{moment}} gespeichert',
  offlineSearch: 'Gesucht wird nur in den Meldungen auf Ihrem Handy',
  notCached: 'Die Meldungen erscheinen hier, sobald Sie wieder verbunden sind.',
  pictures: 'Bilder',
  enlargePicture: 'Bild vergrößern',
  enlargeDescribedPicture: 'Bild vergrößern: {{description}}',
  attachments: 'Anhänge',
  attachment: {
    details: 'PDF · {{size}}',
    storedDetails: 'PDF · {{size}} · offline verfügbar',
    downloading: 'Wird geladen …',
    failed:
      'Diese Datei ist noch nicht auf Ihrem Handy. Bitte versuchen Sie es mit Empfang erneut.',
  },
  empty: {
    title: 'Noch keine Meldungen',
    message: 'Sobald das Rathaus etwas veröffentlicht, finden Sie es hier.',
    action: 'Erneut prüfen',
  },
  noResults: {
    title: 'Nichts gefunden',
    message:
      '„{{search}}“ kommt in keiner Meldung vor. Versuchen Sie ein kürzeres oder anderes Wort.',
    action: 'Alle Meldungen zeigen',
  },
  nothingSaved: {
    title: 'Noch nichts gemerkt',
    message: 'Tippen Sie in einer Meldung auf „Merken“, um sie hier auch ohne Empfang zu finden.',
    action: 'Zurück zu den Meldungen',
  },
};
