category.offices: Offices
category.contacts: Contacts
category.online_services: Online services
category.events: Events
category.voucher: Village voucher
category.gastronomy: Gastronomy
category.shopping: Shopping
category.health: Health
category.crafts: Services & crafts
category.waste: Waste disposal
category.leisure: Leisure & sport
category.mobility: Mobility
category.tourism: Tourism
category.volunteering: Volunteering

error.category_not_empty: This category still has entries. Please choose where they should go.
error.category_order_outdated: The categories have changed in the meantime. Please reload them and try again.

field.unknown_category: Please choose a category from the list.
field.invalid_phone: Please enter one phone number, in digits.
field.ends_before_start: The end must not be before the start.

directory.field.name: Name
directory.field.category: Category
directory.field.description: Description
directory.field.phone: Phone
directory.field.email: E-mail
directory.field.website: Website
directory.field.address: Address
directory.field.coordinates: Map pin
directory.field.opening_hours: Opening hours
directory.field.event_start: Event date

directory.import.no_name: The row has no name.
directory.import.name_too_long: The name is longer than {{.Limit}} characters.
directory.import.repeated_header: The row repeats the column headings.
directory.import.total: The row is a total, not an entry.
directory.import.no_category: The row names no category. Please choose one for this file.
directory.import.unknown_category: There is no category “{{.Value}}”. Create it first, or ignore this column.
directory.import.duplicate: Row {{.Row}} has the same name and category.
directory.import.several_matches: Several entries in this category have this name. Please edit them by hand.
directory.import.no_start: The row has an end but no start.
directory.import.ends_before_start: The end ({{.End}}) is before the start ({{.Start}}).
directory.import.unreadable_date: “{{.Value}}” is not a date. Please write it like 2027-12-31 18:00.
directory.import.ambiguous_date: In “{{.Value}}” it is unclear which is the day and which the month. Please write it like 2027-12-31.
directory.import.unreadable: '{{.Field}}: “{{.Value}}” could not be read and is left out.'
directory.import.too_long: '{{.Field}}: longer than {{.Limit}} characters and left out.'
directory.import.hours_as_text: The opening hours “{{.Value}}” could not be read and are kept as text.
directory.import.past_event: The event is over, so residents will not see it.
directory.import.value_added: '{{.Field}}: added.'
directory.import.value_changed: '{{.Field}}: “{{.Old}}” becomes “{{.New}}”.'
directory.import.value_replaced: '{{.Field}}: replaced.'
directory.import.edited_by_hand: This overwrites a change made by hand.
directory.import.deleted_by_hand: This entry was deleted by hand. The import brings it back.
