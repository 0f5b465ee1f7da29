import type { wasteEditor as english } from '../en/wasteEditor';

export const wasteEditor: typeof english = {
  title: 'Abfuhr\u00ADkalender',
  villages: 'Ortsteile',
  empty: {
    title: 'Keine kommenden Termine',
    message:
      'Importieren Sie die Kalenderdatei Ihres Entsorgers oder tragen Sie einzelne Termine ein.',
  },
  add: 'Neuer Termin',
  addTitle: 'Neuer Termin in {{village}}',
  editTitle: 'Termin in {{village}} ändern',
  date: 'Datum',
  type: 'Was wird abgeholt',
  saved: 'Termin gespeichert',
  remove: 'Termin entfernen',
  removeQuestion: 'Diesen Termin entfernen?',
  removeMessage: '{{type}} am {{date}} steht dann nicht mehr im Kalender von {{village}}.',
  removed: 'Termin entfernt',
  home: {
    datesUntil: 'Termine bis {{date}}',
    noDates: 'Noch keine Termine',
    expiring: 'Der Abfuhrkalender läuft bald aus',
    expired: 'Der Abfuhrkalender ist abgelaufen',
    lastDate: 'Mindestens ein Ortsteil hat nach dem {{date}} keine Termine mehr.',
    addDates: 'Neue Termine eintragen',
  },
};
