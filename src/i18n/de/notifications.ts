import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  unread: 'Neu',
  markAllRead: 'Alle gelesen',
  offline: 'Neue Mitteilungen kommen an, sobald Sie wieder verbunden sind.',
  summary: '{{count}} neue Mitteilungen',
  empty: {
    title: 'Nichts Neues',
    message: 'Hier erscheinen Nachrichten aus dem Rathaus und Antworten auf Ihre Meldungen.',
    action: 'Themen wählen',
  },
  offer: {
    title: 'Immer informiert',
    message: 'Erhalten Sie Aktuelles, Warnungen und eine Erinnerung an die Müllabfuhr.',
    reportMessage:
      'Erhalten Sie eine Mitteilung, wenn das Rathaus antwortet, und bei Nachrichten und Warnungen.',
    accept: 'Einschalten',
    dismiss: 'Nicht jetzt',
    enabled: 'Mitteilungen sind eingeschaltet. Themen wählen Sie im Profil.',
    declined: 'Sie können Mitteilungen später im Profil einschalten.',
  },
  denied: {
    title: 'Mitteilungen sind ausgeschaltet',
    message:
      'Ihr Handy erlaubt Belfry keine Mitteilungen. Erlauben Sie sie in den Einstellungen, um Warnungen und Erinnerungen zu erhalten.',
    action: 'Einstellungen öffnen',
  },
  channels: {
    news: 'Aktuelles',
    alerts: 'Warnungen',
    waste: 'Abfuhrtermine',
    replies: 'Antworten auf meine Beiträge',
    editors: 'Aufgaben der Redaktion',
  },
  wasteReminder: {
    title: 'Morgen: {{types}}',
    body: 'Abfuhr in {{village}}. Bitte heute Abend bereitstellen.',
  },
};
