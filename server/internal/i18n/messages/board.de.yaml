error.profile_incomplete: Bitte wählen Sie zuerst einen Anzeigenamen und stimmen Sie den Regeln der Pinnwand zu.
error.not_author: Nur wer den Beitrag verfasst hat, kann ihn ändern.
error.edit_window_closed: Ein Beitrag lässt sich nur in den ersten {{.Hours}} Stunden bearbeiten.
error.post_withdrawn: Diese Meldung wurde zurückgezogen.
error.own_post_flagged: Ihren eigenen Beitrag können Sie nicht beanstanden. Sie können ihn stattdessen löschen.
error.self_muted: Sie können sich nicht selbst stummschalten.
error.not_a_report: Nur Ideen und Mängel haben einen Status.
error.invalid_status_transition: Die Meldung kann von ihrem jetzigen Status nicht in diesen wechseln.
error.status_unchanged: Die Meldung hat diesen Status bereits. Wählen Sie einen anderen oder schreiben Sie eine Antwort.

field.reports_only: Nur Ideen und Mängel können einen Ort haben.
field.rejection_reply_required: Bitte begründen Sie die Ablehnung in einer Antwort.
field.hiding_reason_required: Bitte nennen Sie einen Grund. Wer den Beitrag verfasst hat, sieht ihn.

board.category.help: Nachbarschaftshilfe
board.category.jobs: Jobs
board.category.projects: Projekte
board.category.leisure: Freizeit
board.category.events: Veranstaltungen
board.category.idea: Idee
board.category.defect: Mangel/Schaden

board.status.received: Eingegangen
board.status.in_progress: In Arbeit
board.status.done: Erledigt
board.status.rejected: Abgelehnt

board.withdrawn: Zurückgezogen
board.hidden: Ausgeblendet

board.csv.number: Nr.
board.csv.created_at: Eingegangen am
board.csv.category: Thema
board.csv.status: Status
board.csv.text: Text
board.csv.author: Von
board.csv.hearts: Herzen
board.csv.latitude: Breitengrad
board.csv.longitude: Längengrad
board.csv.official_reply: Offizielle Antwort
board.csv.remark: Vermerk
board.csv.link: Link

board.page.report_title: 'Meldung Nr. {{.Number}}: {{.Category}}'
board.page.picture: Das Foto zu diesem Beitrag
board.page.video_processing: Das Video wird vorbereitet.
board.page.video_unplayable: Dieses Video konnte nicht vorbereitet werden und lässt sich nicht abspielen.
board.page.hearts: Herzen
board.page.location: Den Ort auf OpenStreetMap zeigen
board.page.history: Verlauf
board.page.official_reply: Offizielle Antwort
