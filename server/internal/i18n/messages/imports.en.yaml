import.date_layout: 2 Jan 2006

error.import_too_large: The file is larger than {{.Limit}} MB.
error.invalid_encoding: The accented letters in this file cannot be read. It may be Windows text.
error.import_not_text: This kind of file cannot be read. Please use .ics for waste dates, and .xlsx or CSV for entries.
error.calendar_unreadable: This is not a readable calendar file (.ics).
error.calendar_truncated: The calendar file is incomplete. Please download it again.
error.calendar_empty: The calendar file contains no dates.
error.calendar_event_invalid: The dates of “{{.Summary}}” cannot be read ({{.Property}}). Please ask the waste company for a corrected file.
error.too_many_occurrences: The calendar has more than {{.Limit}} dates.
error.spreadsheet_unreadable: The spreadsheet is damaged or too large to open. Please save it again as .xlsx or CSV.
error.spreadsheet_invalid_csv: Line {{.Line}} has a misplaced quotation mark. Please correct it, or save the file as .xlsx.
error.spreadsheet_empty: The file has no rows below its column headings.
error.too_many_rows: The file has more than {{.Limit}} rows.
error.too_many_columns: The file has more than {{.Limit}} columns.
