import type { waste as english } from '../en/waste';

export const waste: typeof english = {
  types: {
    residual: 'Restmüll',
    organic: 'Biotonne',
    paper: 'Papiertonne',
    packaging: 'Gelbe Tonne',
    glass: 'Altglas',
    garden: 'Grünschnitt',
    bulky: 'Sperrmüll',
    hazardous: 'Schadstoffe',
    christmas_tree: 'Weihnachts\u00ADbäume',
    other: 'Sonstige Abfuhr',
  },
  village: {
    question: 'Wo wohnen Sie?',
    effect:
      'Sie erhalten die Abfuhrtermine Ihres Ortsteils, und unter „Aktuelles“ entfällt, was nur die anderen Ortsteile betrifft. Sie können das jederzeit ändern.',
    none: 'Kein bestimmter Ortsteil',
    notCached: 'Die Ortsteile werden geladen, sobald Sie verbunden sind.',
  },
  title: 'Entsorgung',
  calendar: 'Abfuhrkalender',
  chooseVillage: 'Wählen Sie Ihren Ortsteil für die Termine',
  changeVillage: 'Ortsteil ändern, derzeit {{village}}',
  nextCollection: 'Nächste Abfuhr',
  dayAndTypes: '{{day}}: {{types}}',
  inDays: 'In {{count}} Tagen',
  allDates: 'Alle Termine',
  places: 'Anlaufstellen',
  reminder: {
    title: 'Erinnerung',
    eveningBefore: 'Am Vorabend',
    eveningBeforeAt: 'Am Vorabend um {{time}}',
    denied:
      'Erinnerungen brauchen Mitteilungen. Erlauben Sie diese für Belfry in den Einstellungen.',
    tonight: 'Erinnerung heute um {{time}}',
  },
  feed: {
    title: 'In Ihren Kalender',
    subtitle: 'Alle Termine für {{village}}',
    open: 'Termine öffnen',
    openHint: 'Ihr Handy bietet an, sie in den Kalender zu übernehmen',
    share: 'Adresse des Kalenders teilen',
    shareHint: 'Abonnieren Sie ihn in einer Kalender-App, dann kommen Änderungen von selbst',
    shareTitle: 'Abfuhrtermine für {{village}}',
  },
  empty: {
    title: 'Noch keine Termine',
    message: 'Das Rathaus hat für {{village}} keine kommenden Termine veröffentlicht.',
  },
};
