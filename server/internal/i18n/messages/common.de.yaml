error.internal: Bei uns ist etwas schiefgegangen. Bitte versuchen Sie es gleich noch einmal.
error.unauthenticated: Bitte melden Sie sich an, um fortzufahren.
error.forbidden: Ihr Konto ist dazu nicht berechtigt.
error.not_found: Dieser Inhalt ist nicht mehr verfügbar.
error.version_conflict: Jemand anderes hat dies inzwischen geändert.
error.too_large: Das ist zu groß zum Senden.
error.validation_failed: Bitte prüfen Sie Ihre Eingaben.
error.rate_limited: Das waren zu viele Versuche in kurzer Zeit. Bitte versuchen Sie es später erneut.
error.unavailable: Der Dienst ist gerade nicht erreichbar. Bitte versuchen Sie es gleich noch einmal.
error.upload_too_large: Die Datei ist größer als {{.Megabytes}} MB.
error.upload_interrupted: Das Hochladen wurde unterbrochen. Bitte versuchen Sie es noch einmal.

field.required: Bitte füllen Sie dieses Feld aus.
field.invalid: Dieser Wert ist ungültig.
field.too_short: Bitte geben Sie mindestens {{.Limit}} Zeichen ein.
field.too_long: Bitte geben Sie höchstens {{.Limit}} Zeichen ein.
field.too_few: Bitte wählen Sie mindestens {{.Limit}} aus.
field.too_many: Bitte wählen Sie höchstens {{.Limit}} aus.
field.too_small: Der Wert muss mindestens {{.Limit}} sein.
field.too_big: Der Wert darf höchstens {{.Limit}} sein.
field.invalid_characters: Der Text enthält Zeichen, die nicht gespeichert werden können.
field.invalid_email: Bitte geben Sie eine gültige E-Mail-Adresse ein.
field.invalid_url: Bitte geben Sie eine gültige Internetadresse ein.
field.unknown_village: Bitte wählen Sie einen Ortsteil aus der Liste.
