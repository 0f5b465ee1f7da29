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
  address: Market Square 1, Ammerbrook
  phone: '0555 0100'
  email: townhall@ammerbrook.example.org
  website: https://www.ammerbrook.example.org

# Plain text. A blank line ends a paragraph; "- " or "1. " starts a list item.
legalPages:
  rules:
    en: |
      The board is for everyone in Ammerbrook. Anyone can read it, also without an account.

      1. Be kind, and stick to the facts.
      2. Show no faces, number plates or private details without permission.
      3. Post only pictures and videos that you made or may use.
      4. No advertising. Local jobs and club events are welcome.
      5. If a problem is already reported, give that report a heart instead of writing another.

      The board is not for emergencies. If someone is in danger, call 112.

      A post that three people report is hidden until the town hall has looked at it. The town hall can hide posts and block accounts that break these rules. If you disagree, write to townhall@ammerbrook.example.org.
    de: |
      Die Pinnwand ist für alle in Ammerbrook da. Jeder kann sie lesen, auch ohne Konto.

      1. Bleiben Sie freundlich und sachlich.
      2. Zeigen Sie keine Gesichter, Kennzeichen oder privaten Angaben ohne Erlaubnis.
      3. Verwenden Sie nur Bilder und Videos, die von Ihnen stammen oder die Sie nutzen dürfen.
      4. Keine Werbung. Stellenangebote und Vereinstermine aus der Gemeinde sind willkommen.
      5. Ist ein Mangel schon gemeldet, geben Sie der Meldung ein Herz, statt eine weitere zu schreiben.

      Die Pinnwand ist nicht für Notfälle gedacht. Bei Gefahr wählen Sie den Notruf 112.

      Ein Beitrag, den drei Personen melden, wird ausgeblendet, bis das Rathaus ihn geprüft hat. Bei Verstößen kann das Rathaus Beiträge ausblenden und Konten sperren. Wenn Sie nicht einverstanden sind, schreiben Sie an townhall@ammerbrook.example.org.
  privacy:
    en: |
      The Municipality of Ammerbrook runs this app on its own server and is responsible for your data. You can read everything without an account. There is no tracking and no advertising, and the app contacts nobody else unless you open a link.

      When you read, the server sees your IP address. It uses the address for up to six hours to limit abuse, and does not write it to its log.

      Once a notification topic is on or you sign in, we store for your phone:

      - a random identifier, and whether it runs iOS or Android
      - your topics, village and language, and the account that is signed in
      - when it last contacted us, and the notifications it has not yet fetched

      This is deleted after 180 days without contact. Waste reminders are created on your phone.

      When you request a sign-in code, we keep your e-mail address for about an hour, and a hash of the code for 10 minutes. With an account, we store:

      - your e-mail address, display name and role, the day you registered, and that you accepted the board rules
      - your sign-ins, each until you sign out or for 180 days after its last use
      - for 7 days, a random key for each thing you send, so that a retry does not post it twice
      - your posts with their picture or video, and a report's location if you add one
      - your hearts, the posts you reported to us with your reason, and the authors you muted
      - whether you are blocked and why, and a log of the town hall's decisions on your posts and account

      Posts are public, with your display name. Your e-mail address is seen only by the town hall's editors. Location tags are removed from pictures and videos, and an upload that you do not post is deleted after a day.

      In Profile you can download all of this and delete your account. Of a report with an official reply, only the number, status and replies then remain. An editor's news and replies, and the log of decisions, remain without the name.

      If an account is deleted while it is blocked, we keep a keyed hash of its e-mail address for one year, so that the block applies to a new account too. The address cannot be read from the hash. We keep no such hash for anyone else.

      You have the right to access, correct and delete your data, to object to its use, and to complain to the data protection authority. Write to townhall@ammerbrook.example.org.
    de: |
      Die Gemeinde Ammerbrook betreibt diese App auf ihrem eigenen Server und ist für Ihre Daten verantwortlich. Sie können alles ohne Konto lesen. Es gibt kein Tracking und keine Werbung, und die App nimmt zu niemandem sonst Kontakt auf, solange Sie keinen Link öffnen.

      Beim Lesen sieht der Server Ihre IP-Adresse. Er verwendet sie bis zu sechs Stunden, um Missbrauch zu begrenzen, und schreibt sie nicht in sein Protokoll.

      Sobald ein Thema für Mitteilungen eingeschaltet ist oder Sie sich anmelden, speichern wir zu Ihrem Handy:

      - eine zufällige Kennung und ob es mit iOS oder Android läuft
      - Ihre Themen, Ihren Ortsteil, Ihre Sprache und das angemeldete Konto
      - den letzten Kontakt und die noch nicht abgerufenen Mitteilungen

      Nach 180 Tagen ohne Kontakt wird das gelöscht. Erinnerungen an die Müllabfuhr entstehen auf Ihrem Handy.

      Wenn Sie einen Anmeldecode anfordern, speichern wir Ihre E-Mail-Adresse etwa eine Stunde und einen Hashwert des Codes 10 Minuten lang. Zu einem Konto speichern wir:

      - E-Mail-Adresse, Anzeigename, Rolle, den Tag der Registrierung und Ihre Zustimmung zu den Regeln
      - Ihre Anmeldungen, jeweils bis zum Abmelden oder bis 180 Tage nach der letzten Nutzung
      - 7 Tage lang eine zufällige Kennung zu allem, was Sie senden, damit nichts doppelt erscheint
      - Ihre Beiträge mit Bild oder Video und den Ort einer Meldung, wenn Sie ihn angeben
      - Ihre Herzen, die von Ihnen beanstandeten Beiträge mit Begründung und Ihre Stummschaltungen
      - ob und warum Sie gesperrt sind, und ein Protokoll der Entscheidungen des Rathauses zu Ihren Beiträgen und Ihrem Konto

      Beiträge sind mit Ihrem Anzeigenamen öffentlich. Ihre E-Mail-Adresse sieht nur die Redaktion im Rathaus. Ortsangaben werden aus Bildern und Videos entfernt, und eine Datei, die Sie nicht veröffentlichen, wird nach einem Tag gelöscht.

      Im Profil können Sie all das herunterladen und Ihr Konto löschen. Von einer Meldung mit offizieller Antwort bleiben dann nur Nummer, Status und Antworten. Nachrichten und Antworten der Redaktion sowie das Protokoll bleiben ohne Namen erhalten.

      Wird ein gesperrtes Konto gelöscht, speichern wir ein Jahr lang einen mit einem geheimen Schlüssel gebildeten Hashwert der E-Mail-Adresse, damit die Sperre auch für ein neues Konto gilt. Die Adresse lässt sich daraus nicht ablesen. Für alle anderen speichern wir keinen solchen Wert.

      Sie haben das Recht auf Auskunft, Berichtigung, Löschung und Widerspruch und können sich bei der Datenschutzaufsicht beschweren. Schreiben Sie an townhall@ammerbrook.example.org.
  imprint:
    en: |
      Municipality of Ammerbrook, a public body represented by its mayor

      Market Square 1, Ammerbrook

      Phone: 0555 0100

      E-mail: townhall@ammerbrook.example.org

      The municipality is responsible for the news and the service directory. Posts on the board are their authors' own.
    de: |
      Gemeinde Ammerbrook, Körperschaft des öffentlichen Rechts, vertreten durch die Bürgermeisterin

      Market Square 1, Ammerbrook

      Telefon: 0555 0100

      E-Mail: townhall@ammerbrook.example.org

      Die Gemeinde verantwortet die Nachrichten und das Serviceverzeichnis. Beiträge auf der Pinnwand verantworten ihre Verfasser.
  accessibility:
    en: |
      We want everyone in Ammerbrook to be able to use this app. It follows your phone's settings for text size, dark mode and reduced motion, and its controls are labelled for screen readers. You can enlarge the text further in Profile.

      The app has been checked with automated tools only. These parts are not fully accessible:

      - Residents' pictures have no description, and their videos have no captions.
      - Maps are pictures.
      - Attached PDF files and linked websites may have barriers of their own.

      If something is hard to read or use, please tell us, and we will get you the information in another way: townhall@ammerbrook.example.org or 0555 0100.
    de: |
      Alle in Ammerbrook sollen diese App nutzen können. Sie folgt den Einstellungen Ihres Handys für Schriftgröße, dunkle Darstellung und reduzierte Bewegung, und ihre Bedienelemente sind für Screenreader beschriftet. Im Profil können Sie die Schrift weiter vergrößern.

      Die App wurde nur mit automatischen Werkzeugen geprüft. Diese Teile sind nicht vollständig barrierefrei:

      - Bilder auf der Pinnwand haben keine Beschreibung, Videos keine Untertitel.
      - Karten sind Bilder.
      - Angehängte PDF-Dateien und verlinkte Websites können eigene Barrieren haben.

      Wenn etwas schwer zu lesen oder zu bedienen ist, sagen Sie es uns bitte. Sie erhalten die Information dann auf anderem Weg: townhall@ammerbrook.example.org oder 0555 0100.
  account-deletion:
    en: |
      To delete your Belfry account in the app:

      1. Open Profile.
      2. Under Account, choose "Delete account".
      3. Confirm with "Delete for good".

      Without the app, write to townhall@ammerbrook.example.org from the address of your account.

      This deletes your e-mail address, display name, posts, pictures, videos, hearts, content reports and muted authors, and signs you out on every phone. Of a report with an official reply, only the number, status and replies remain. If your account is blocked, a keyed hash of its address is kept for one year.
    de: |
      So löschen Sie Ihr Belfry-Konto in der App:

      1. Öffnen Sie das Profil.
      2. Wählen Sie unter Konto „Konto löschen“.
      3. Bestätigen Sie mit „Endgültig löschen“.

      Ohne die App schreiben Sie von der Adresse Ihres Kontos an townhall@ammerbrook.example.org.

      Gelöscht werden E-Mail-Adresse, Anzeigename, Beiträge, Bilder, Videos, Herzen, Beanstandungen und Stummschaltungen, und Sie werden auf allen Handys abgemeldet. Von einer Meldung mit offizieller Antwort bleiben nur Nummer, Status und Antworten. Ist Ihr Konto gesperrt, bleibt ein Hashwert der Adresse ein Jahr lang gespeichert.
