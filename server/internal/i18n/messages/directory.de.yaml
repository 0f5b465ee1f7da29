category.offices: Ämter
category.contacts: Kontakte
category.online_services: Online-Dienste
category.events: Veranstaltungen
category.voucher: Dorfgutschein
category.gastronomy: Gastronomie
category.shopping: Einkaufen
category.health: Gesundheit
category.crafts: Service & Handwerk
category.waste: Entsorgung
category.leisure: Freizeit & Sport
category.mobility: Mobilität
category.tourism: Tourismus
category.volunteering: Ehrenamt

error.category_not_empty: Diese Kategorie enthält noch Einträge. Bitte wählen Sie, wohin sie verschoben werden.
error.category_order_outdated: Die Kategorien wurden inzwischen geändert. Bitte laden Sie sie neu und versuchen Sie es noch einmal.

field.unknown_category: Bitte wählen Sie eine Kategorie aus der Liste.
field.invalid_phone: Bitte geben Sie eine einzelne Telefonnummer in Ziffern ein.
field.ends_before_start: Das Ende darf nicht vor dem Beginn liegen.

directory.field.name: Name
directory.field.category: Kategorie
directory.field.description: Beschreibung
directory.field.phone: Telefon
directory.field.email: E-Mail
directory.field.website: Website
directory.field.address: Adresse
directory.field.coordinates: Standort
directory.field.opening_hours: Öffnungszeiten
directory.field.event_start: Termin

directory.import.no_name: Die Zeile enthält keinen Namen.
directory.import.name_too_long: Der Name ist länger als {{.Limit}} Zeichen.
directory.import.repeated_header: Die Zeile wiederholt die Spaltenüberschriften.
directory.import.total: Die Zeile ist eine Summe, kein Eintrag.
directory.import.no_category: Die Zeile nennt keine Kategorie. Bitte wählen Sie eine für diese Datei.
directory.import.unknown_category: Die Kategorie „{{.Value}}“ gibt es nicht. Legen Sie sie zuerst an oder ignorieren Sie diese Spalte.
directory.import.duplicate: Zeile {{.Row}} hat denselben Namen und dieselbe Kategorie.
directory.import.several_matches: Mehrere Einträge dieser Kategorie tragen diesen Namen. Bitte bearbeiten Sie sie von Hand.
directory.import.no_start: Die Zeile hat ein Ende, aber keinen Beginn.
directory.import.ends_before_start: Das Ende ({{.End}}) liegt vor dem Beginn ({{.Start}}).
directory.import.unreadable_date: „{{.Value}}“ ist kein Datum. Bitte schreiben Sie es wie 31.12.2027 18:00.
directory.import.ambiguous_date: Bei „{{.Value}}“ ist unklar, was Tag und was Monat ist. Bitte schreiben Sie es wie 31.12.2027.
directory.import.unreadable: '{{.Field}}: „{{.Value}}“ ist nicht lesbar und wird ausgelassen.'
directory.import.too_long: '{{.Field}}: länger als {{.Limit}} Zeichen und wird ausgelassen.'
directory.import.hours_as_text: Die Öffnungszeiten „{{.Value}}“ sind nicht lesbar und werden als Text übernommen.
directory.import.past_event: Die Veranstaltung ist vorbei und wird nicht angezeigt.
directory.import.value_added: '{{.Field}}: wird ergänzt.'
directory.import.value_changed: '{{.Field}}: aus „{{.Old}}“ wird „{{.New}}“.'
directory.import.value_replaced: '{{.Field}}: wird ersetzt.'
directory.import.edited_by_hand: Das überschreibt eine Änderung von Hand.
directory.import.deleted_by_hand: Dieser Eintrag wurde von Hand gelöscht. Der Import legt ihn wieder an.
