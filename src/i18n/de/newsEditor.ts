import type { newsEditor as english } from '../en/newsEditor';

export const newsEditor: typeof english = {
  editTitle: 'Nachricht ändern',
  preview: 'Vorschau',
  previewHint: 'So wird es für alle aussehen',
  title: 'Titel',
  body: 'Text',
  bodyHint: 'Eine Leerzeile beginnt einen Absatz, „- “ eine Liste.',
  villages: 'Ortsteile',
  restored: 'Ihre ungespeicherte Arbeit ist auf diesem Handy erhalten geblieben.',
  discard: 'Änderungen verwerfen',
  offline: 'Sie sind offline. Ihre Arbeit bleibt auf diesem Handy.',
  uploading: 'Dateien werden hochgeladen',
  saveDraft: 'Als Entwurf',
  saveChanges: 'Änderungen speichern',
  publish: 'Veröffentlichen',
  schedule: 'Planen',
  saved: {
    draft: 'Als Entwurf gespeichert und nicht öffentlich.',
    scheduled: 'Geplant: {{time}}',
    published: 'Die Nachricht ist veröffentlicht',
    changes: 'Ihre Änderungen sind veröffentlicht',
  },
  files: {
    title: 'Bilder und Dateien',
    image: 'Bild',
    attachment: 'Datei',
    add: { image: 'Bild hinzufügen', attachment: 'PDF-Datei hinzufügen' },
    pickImage: 'Aus der Galerie wählen',
    takePhoto: 'Foto aufnehmen',
    imageHint:
      'Tippen Sie auf ein Bild, um es zu beschreiben oder zu verschieben. Das erste ist das Titelbild.',
    invalidImage: 'Eine Bildbeschreibung ist zu lang. Tippen Sie auf das Bild, um sie zu kürzen.',
    invalidAttachment:
      'Ein Dateiname fehlt oder ist zu lang. Tippen Sie auf die Datei, um ihn zu ändern.',
    denied:
      'Dafür braucht Belfry Zugriff auf die Kamera oder Ihre Fotos. Erlauben Sie ihn in den Einstellungen.',
    openSettings: 'Einstellungen öffnen',
    unavailable: 'Das ließ sich nicht öffnen. Bitte versuchen Sie eine andere Datei.',
    tooLarge: 'Diese Datei ist zu groß. Erlaubt sind {{megabytes}} MB.',
  },
  image: {
    title: 'Bild {{position}} von {{total}}',
    edit: 'Bild {{position}} bearbeiten',
    description: 'Beschreibung',
    descriptionHint: 'Wird Menschen vorgelesen, die das Bild nicht sehen können.',
    moveEarlier: 'Nach vorn',
    moveLater: 'Nach hinten',
    remove: 'Bild entfernen',
  },
  attachment: {
    rename: 'Datei umbenennen',
    name: 'Angezeigter Name',
    remove: '{{name}} entfernen',
  },
  pin: { title: 'Oben anheften', lastDay: 'Letzter Tag (freiwillig)' },
  alert: {
    title: 'Dringende Warnung',
    description: 'Rot, ganz oben, in allen Ortsteilen',
    date: 'Endet am',
    time: 'Endet um',
  },
  later: {
    title: 'Später ver\u00ADöffentlichen',
    date: 'Tag',
    time: 'Uhrzeit',
    timeZone: 'Ortszeit in {{name}}',
  },
  problems: {
    incomplete: 'Wählen Sie einen Tag und eine Uhrzeit.',
    inThePast: 'Wählen Sie einen Zeitpunkt in der Zukunft.',
    beforePublication: 'Wählen Sie ein Ende nach dem Erscheinen.',
  },
  push: {
    title: 'Mitteilung senden',
    sent: 'Die Mitteilung wurde gesendet',
    allVillages: 'allen Ortsteilen',
    audience_one: 'An {{count}} Handy in {{villages}}',
    audience_other: 'An {{count}} Handys in {{villages}}',
    unknownAudience: 'An die Handys in {{villages}}',
    now: { title: 'Die Mitteilung jetzt senden?', action: 'Veröffentlichen und senden' },
    scheduled: { title: 'Mit Mitteilung planen?', action: 'Mit Mitteilung planen' },
    once: 'Eine Mitteilung wird einmal gesendet und lässt sich nicht zurückholen.',
    lateDelivery:
      'Handys mit geschlossener App erhalten sie verspätet: bestenfalls nach 15 Minuten, manchmal nach Stunden. Warnen Sie im Notfall auch auf anderen Wegen.',
  },
  conflict: {
    changed: {
      title: 'Die Nachricht wurde inzwischen geändert',
      message:
        'Jemand aus dem Rathaus hat sie gespeichert, oder sie ist wie geplant erschienen. Ihr Text ist noch da, und nichts wurde überschrieben.',
    },
    deleted: {
      title: 'Die Nachricht wurde inzwischen gelöscht',
      message: 'Ihr Text ist noch da. Die bisherigen Bilder und Dateien wurden mit ihr gelöscht.',
    },
    savedAt: 'Gespeichert {{time}}',
    merge: 'Beide Fassungen verbinden',
    detach: 'Meine getrennt behalten',
    separator: '––– Die andere Fassung –––',
    merged: 'Beide Fassungen sind verbunden. Prüfen Sie den Text und speichern Sie.',
    detached: 'Dies ist jetzt eine eigene Nachricht. Prüfen und speichern Sie sie.',
  },
  unpublish: {
    action: 'Zurückziehen',
    title: 'Diese Nachricht zurückziehen?',
    message: 'Sie ist dann nicht mehr öffentlich und liegt mit Ihren Änderungen bei den Entwürfen.',
  },
  delete: {
    action: 'Nachricht löschen',
    title: 'Diese Nachricht löschen?',
    message:
      'Text, Bilder und Dateien werden für alle entfernt. Das lässt sich nicht rückgängig machen.',
    done: 'Die Nachricht wurde gelöscht',
  },
};
