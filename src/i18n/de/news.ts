import type { news as english } from '../en/news';

export const news: typeof english = {
  title: 'Aktuelles',
  subtitle: 'Neues aus Ihrem Rathaus',
  search: 'Nachrichten suchen',
  latest: 'Neueste',
  saved: 'Gemerkt',
  savedTitle: 'Gemerkte Nachrichten',
  save: 'Merken',
  savedToast: 'Gemerkt. Sie können die Nachricht auch ohne Empfang lesen.',
  unsavedToast: 'Aus Ihren gemerkten Nachrichten entfernt.',
  unread: 'Neu',
  pinned: 'Angeheftet',
  urgentUntil: 'Dringend · bis {{time}}',
  villages: 'Ortsteile',
  allVillages: 'Alle Ortsteile',
  offline: 'Die Nachrichten wurden {{moment}} gespeichert',
  offlineSearch: 'Gesucht wird nur in den Nachrichten auf Ihrem Handy',
  notCached: 'Die Nachrichten erscheinen hier, sobald Sie wieder verbunden sind.',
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
    title: 'Noch keine Nachrichten',
    message: 'Sobald das Rathaus etwas veröffentlicht, finden Sie es hier.',
    action: 'Erneut prüfen',
  },
  noResults: {
    title: 'Nichts gefunden',
    message:
      '„{{search}}“ kommt in keiner Nachricht vor. Versuchen Sie ein kürzeres oder anderes Wort.',
    action: 'Alle Nachrichten zeigen',
  },
  nothingSaved: {
    title: 'Noch nichts gemerkt',
    message: 'Tippen Sie in einer Nachricht auf „Merken“, um sie hier auch ohne Empfang zu finden.',
    action: 'Zurück zu den Nachrichten',
  },
};
