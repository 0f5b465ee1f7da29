import type { post as englishPost } from '../en/post';

export const post: typeof englishPost = {
  title: 'Beitrag',
  reportTitle: 'Meldung Nr. {{number}}',
  offline: 'Der Beitrag kann sich inzwischen geändert haben.',
  formerAuthor: 'Jemand aus der Gemeinde',
  edited: '{{time}} · bearbeitet',
  heart: {
    label: 'Herz, bisher {{count}}',
    give: 'Herz geben',
    support: 'Unterstützen',
    likes_one: '{{count}} Herz',
    likes_other: '{{count}} Herzen',
    supports_one: '{{count}} ist dafür',
    supports_other: '{{count}} sind dafür',
  },
  media: {
    enlarge: 'Foto vergrößern',
    video: 'Video',
    play: 'Video abspielen',
    preparing: 'Das Video wird vorbereitet',
    unplayable: 'Dieses Video lässt sich nicht abspielen',
    offline: 'Videos brauchen Internet',
    failed: 'Das Video startet nicht. Tippen Sie für einen neuen Versuch.',
  },
  location: {
    title: 'Ort',
    map: 'Karte des gemeldeten Orts',
    pin: 'Gemeldeter Ort',
    enlarge: 'Karte vergrößern',
  },
  timeline: {
    title: 'Verlauf',
    officialReply: 'Offizielle Antwort',
  },
  withdrawn: {
    badge: 'Zurückgezogen',
    title: 'Vom Verfasser zurückgezogen',
    message:
      'Text und Foto oder Video wurden entfernt. Die Antworten aus dem Rathaus bleiben öffentlich.',
  },
  hidden: {
    badge: 'Ausgeblendet',
    title: 'Dieser Beitrag ist ausgeblendet',
    automatic:
      'Mehrere Personen haben ihn beanstandet. Er wurde automatisch ausgeblendet, bis das Rathaus ihn geprüft hat.',
    byEditor: 'Das Rathaus hat ihn ausgeblendet.',
    reason: 'Grund: {{reason}}',
    audience: 'Nur der Verfasser und das Rathaus sehen ihn.',
    contact: 'Fragen? Wenden Sie sich an: {{name}}.',
    call: 'Anrufen',
    email: 'E-Mail',
  },
  edit: {
    title: 'Beitrag bearbeiten',
    label: 'Ihr Text',
    hint: 'Sie können den Text 24 Stunden lang ändern.',
    saved: 'Ihr Beitrag wurde geändert',
  },
  delete: {
    title: 'Beitrag löschen?',
    message:
      'Text, Foto oder Video und Herzen werden für alle entfernt. Das lässt sich nicht rückgängig machen.',
    confirm: 'Beitrag löschen',
    done: 'Ihr Beitrag wurde gelöscht',
  },
  withdraw: {
    title: 'Meldung zurückziehen?',
    message:
      'Das Rathaus hat schon geantwortet, daher bleiben seine Antworten öffentlich. Ihr Name, Text, Foto oder Video und Ort werden entfernt. Das lässt sich nicht rückgängig machen.',
    confirm: 'Zurückziehen',
    done: 'Ihre Meldung wurde zurückgezogen',
  },
  flag: {
    title: 'Beanstanden',
    question: 'Was stimmt mit diesem Beitrag nicht?',
    reasonRequired: 'Bitte wählen Sie einen Grund.',
    reasons: {
      spam: 'Spam oder Werbung',
      offensive: 'Beleidigend oder verletzend',
      personal_data: 'Zeigt persönliche Daten',
      other: 'Etwas anderes',
    },
    note: 'Anmerkung (freiwillig)',
    anonymous: 'Der Verfasser erfährt nicht, wer den Beitrag beanstandet hat.',
    submit: 'Ans Rathaus senden',
    done: 'Danke. Das Rathaus sieht sich den Beitrag an.',
  },
  mute: {
    action: 'Stummschalten',
    option: '{{name}} stummschalten',
    description: 'Sie sehen keine Beiträge dieser Person mehr',
    title: '{{name}} stummschalten?',
    message:
      'Sie sehen keine Beiträge dieser Person mehr. Sie erfährt nichts davon, und Sie können es im Profil rückgängig machen.',
    confirm: 'Stummschalten',
    done: '{{name}} ist stummgeschaltet',
  },
};
