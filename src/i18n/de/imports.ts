import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  open: 'Importieren',
  pick: 'Datei wählen',
  replace: 'Ändern',
  pickAnother: 'Andere Datei wählen',
  safety:
    'Sie sehen eine Vorschau, bevor sich etwas ändert. Ein Import entfernt nie, was in der Datei fehlt.',
  unreadable: 'Die Datei ließ sich nicht öffnen. Bitte wählen Sie sie noch einmal.',
  tooLarge: 'Die Datei ist größer als {{limit}} MB.',
  checking: 'Datei wird geprüft',
  previewFailed: 'Keine Vorschau für diese Datei',
  encoding: {
    title: 'Einige Zeichen sind nicht lesbar',
    message:
      'Die Datei stammt wohl aus einem älteren Windows-Programm. Lesen Sie sie als Windows-Text und prüfen Sie die Umlaute in der Vorschau.',
  },
  readAsWindowsText: 'Als Windows-Text lesen',
  windowsText: 'Windows-Text',
  preview: 'Vorschau',
  outcomes: {
    added: 'Neu',
    changed: 'Geändert',
    unchanged: 'Unverändert',
    skipped: 'Ausgelassen',
  },
  rows: 'Im Einzelnen',
  rowOutcome: '{{outcome}} · Zeile {{number}}',
  unnamedRow: 'Ohne Namen',
  showMore: 'Mehr zeigen (noch {{count}})',
  overwrite: {
    title_one: '{{count}} Korrektur von Hand ginge verloren',
    title_other: '{{count}} Korrekturen von Hand gingen verloren',
    message: 'Siehe die ersten Zeilen unter „Im Einzelnen“.',
    badge: 'Überschreibt eine Korrektur',
    question_one: '{{count}} Korrektur überschreiben?',
    question_other: '{{count}} Korrekturen überschreiben?',
    consequence:
      'Die Datei ersetzt, was in der App von Hand geändert wurde. Das lässt sich nicht rückgängig machen.',
    confirm: 'Überschreiben und importieren',
  },
  nothingToApply: 'Nichts zu importieren',
  applying: 'Eine große Datei kann ein bis zwei Minuten dauern.',
  retryIsSafe: 'Ein erneuter Import legt nichts doppelt an.',
  finished: {
    title: 'Import abgeschlossen',
    message: 'Die Änderungen erscheinen beim nächsten Öffnen der App.',
  },
  directory: {
    title: 'Einträge importieren',
    introTitle: 'Mit einer Tabelle beginnen',
    introMessage:
      'Wählen Sie eine Excel- (.xlsx) oder CSV-Datei mit einem Eintrag je Zeile und Überschriften wie Name, Adresse und Telefon.',
    categoryHint: 'Für Zeilen, die selbst keine Kategorie nennen.',
    columns: 'Spalten',
    columnsHint: 'Tippen Sie auf eine Spalte, um ihre Zuordnung zu ändern.',
    columnQuestion: 'Was steht in dieser Spalte?',
    unnamedColumn: 'Spalte {{number}}',
    apply_one: '{{count}} Eintrag importieren',
    apply_other: '{{count}} Einträge importieren',
  },
  waste: {
    title: 'Termine importieren',
    introTitle: 'Ein ganzes Jahr auf einmal',
    introMessage:
      'Laden Sie die Kalenderdatei (.ics) von der Website Ihres Entsorgers und wählen Sie sie hier aus.',
    villages: 'Für diese Ortsteile',
    noVillage: 'Wählen Sie mindestens einen Ortsteil.',
    summaries: 'Abfuhren in der Datei',
    summariesHint: 'Tippen Sie auf eine Abfuhr, um die Abfallart zu ändern.',
    similarCount: 'Und {{count}} ähnliche',
    dateCount_one: 'Am {{date}}',
    dateCount_other: '{{count}} Termine ab {{date}}',
    typeQuestion: 'Was wird abgeholt?',
    typeHint:
      'Wählen Sie alles, wofür „{{text}}“ steht. Ohne Auswahl werden diese Termine nicht importiert.',
    apply_one: '{{count}} Termin importieren',
    apply_other: '{{count}} Termine importieren',
  },
};
