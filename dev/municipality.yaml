# The demo municipality. It is fictional; docs/configuration.md describes each key.
name: Ammerbrook
language: en
timeZone: Europe/Berlin
centre: { lat: 49.62, lng: 10.42 }
villages:
  - { id: ammerbrook, name: Ammerbrook }
  - { id: millfield, name: Millfield }
  - { id: ashgrove, name: Ashgrove }
  - { id: upper-linden, name: Upper Linden }
contact:
  name: Ammerbrook Town Hall
  address: 1 Market Square, 91000 Ammerbrook
  phone: +49 9999 1000
  email: townhall@ammerbrook.example.org
  website: https://www.ammerbrook.example.org

# Plain text. A blank line ends a paragraph; "- " or "1. " starts a list item.
legalPages:
  rules:
    en: |
      The board is for everyone in Ammerbrook.

      - Be kind, and stick to the facts.
      - Show no faces, number plates or private details without permission.
      - No advertising.
    de: |
      Die Pinnwand ist für alle in Ammerbrook da.

      - Bleiben Sie freundlich und sachlich.
      - Zeigen Sie keine Gesichter, Kennzeichen oder privaten Angaben ohne Erlaubnis.
      - Keine Werbung.
  privacy:
    en: |
      You can read everything without an account, and nothing tracks you. An account stores your e-mail address, your display name, and what you post, heart, flag and mute.

      If a blocked account is deleted, a keyed hash of its address is kept for one year, so that the block still applies.
    de: |
      Sie können alles ohne Konto lesen, und es gibt kein Tracking. Ein Konto speichert Ihre E-Mail-Adresse, Ihren Anzeigenamen sowie Ihre Beiträge, Herzen, Meldungen und Stummschaltungen.

      Wird ein gesperrtes Konto gelöscht, bleibt ein Hashwert der Adresse ein Jahr lang gespeichert, damit die Sperre weiter gilt.
  imprint:
    en: |
      Municipality of Ammerbrook, represented by the mayor

      1 Market Square, 91000 Ammerbrook
    de: |
      Gemeinde Ammerbrook, vertreten durch die Bürgermeisterin

      1 Market Square, 91000 Ammerbrook
  accessibility:
    en: |
      If something in this app is hard to read or use, please tell us: townhall@ammerbrook.example.org
    de: |
      Wenn etwas in dieser App schwer zu lesen oder zu bedienen ist, schreiben Sie uns bitte: townhall@ammerbrook.example.org
  account-deletion:
    en: |
      In the app, open Profile and choose "Delete account". Without the app, write to townhall@ammerbrook.example.org from the address of your account.
    de: |
      Öffnen Sie in der App das Profil und wählen Sie „Konto löschen“. Ohne die App schreiben Sie von der Adresse Ihres Kontos an townhall@ammerbrook.example.org.
