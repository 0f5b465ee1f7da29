import.date_layout: '02.01.2006'

error.import_too_large: Die Datei ist größer als {{.Limit}} MB.
error.invalid_encoding: Die Umlaute in dieser Datei sind nicht lesbar. Möglicherweise ist es Windows-Text.
error.import_not_text: Diese Art von Datei ist nicht lesbar. Bitte verwenden Sie .ics für Abfuhrtermine und .xlsx oder CSV für Einträge.
error.calendar_unreadable: Das ist keine lesbare Kalenderdatei (.ics).
error.calendar_truncated: Die Kalenderdatei ist unvollständig. Bitte laden Sie sie erneut herunter.
error.calendar_empty: Die Kalenderdatei enthält keine Termine.
error.calendar_event_invalid: Die Termine von „{{.Summary}}“ sind nicht lesbar ({{.Property}}). Bitte fragen Sie den Entsorger nach einer korrigierten Datei.
error.too_many_occurrences: Der Kalender enthält mehr als {{.Limit}} Termine.
error.spreadsheet_unreadable: Die Tabelle ist beschädigt oder zu groß zum Öffnen. Bitte speichern Sie sie erneut als .xlsx oder CSV.
error.spreadsheet_invalid_csv: In Zeile {{.Line}} steht ein Anführungszeichen an falscher Stelle. Bitte korrigieren Sie es oder speichern Sie die Datei als .xlsx.
error.spreadsheet_empty: Die Datei enthält keine Zeilen unter den Spaltenüberschriften.
error.too_many_rows: Die Datei hat mehr als {{.Limit}} Zeilen.
error.too_many_columns: Die Datei hat mehr als {{.Limit}} Spalten.
