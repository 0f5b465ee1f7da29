import type { compose as english } from '../en/compose';

export const compose: typeof english = {
  submit: 'Veröffentlichen',
  openSettings: 'Einstellungen öffnen',
  category: {
    heading: 'Worum geht es?',
    townHall: 'An das Rathaus',
    neighbours: 'An die Nachbarn',
    isPublic: 'Alle können diesen Beitrag sehen',
    change: 'Ändern',
  },
  message: {
    label: 'Ihr Text',
    contactHint:
      'Schreiben Sie dazu, wie man Sie erreicht, etwa eine Telefonnummer, die alle sehen dürfen.',
    empty: 'Bitte schreiben Sie ein paar Worte.',
    tooLong: 'Bitte kürzen Sie Ihren Text auf {{limit}} Zeichen.',
    placeholders: {
      help: 'Was brauchen Sie, oder was bieten Sie an?',
      jobs: 'Welche Arbeit, und ab wann?',
      projects: 'Was planen Sie, und wer kann mitmachen?',
      leisure: 'Was möchten Sie tun, und wann?',
      events: 'Was findet wann und wo statt?',
      idea: 'Was möchten Sie verbessern?',
      defect: 'Was ist kaputt, und seit wann?',
    },
  },
  media: {
    label: 'Foto oder Video',
    required: 'Gehört immer dazu',
    hint: 'Ein Video darf bis zu {{seconds}} Sekunden lang sein.',
    missing: 'Bitte fügen Sie ein Foto oder Video hinzu. Es gehört zu jedem Beitrag.',
    remove: 'Entfernen',
    image: 'Ihr Foto',
    video: 'Ihr Video',
    play: 'Ihr Video ist angehängt. Tippen Sie zum Ansehen.',
    playFailed: 'Ihr Video ist angehängt, lässt sich auf diesem Handy aber nicht abspielen.',
    sources: { photo: 'Foto', video: 'Video', gallery: 'Galerie' },
    problems: {
      videoTooLong:
        'Videos dürfen höchstens {{seconds}} Sekunden lang sein. Bitte kürzen Sie es oder wählen Sie ein anderes.',
      videoTooLarge:
        'Videos dürfen höchstens {{videoMegabytes}} MB groß sein. Bitte kürzen Sie es oder wählen Sie ein anderes.',
      imageTooLarge:
        'Fotos dürfen höchstens {{imageMegabytes}} MB groß sein. Bitte wählen Sie ein anderes.',
      unavailable:
        'Die Kamera oder diese Datei ließ sich nicht öffnen. Bitte versuchen Sie ein anderes Foto oder Video.',
      notStored:
        'Das ließ sich nicht auf Ihrem Handy speichern. Bitte schaffen Sie Platz und versuchen Sie es erneut.',
    },
    denied: {
      camera: 'Belfry darf Ihre Kamera nicht nutzen',
      microphone: 'Belfry darf Ihr Mikrofon nicht nutzen, das ein Video braucht',
      gallery: 'Belfry darf Ihre Galerie nicht öffnen',
      message:
        'Zu jedem Beitrag gehört ein Foto oder Video, Text allein lässt sich nicht senden. Sie können den Zugriff in den Einstellungen Ihres Handys erlauben.',
    },
  },
  location: {
    label: 'Wo ist es?',
    omit: 'Ohne Ort',
    omitted: 'Diese Meldung hat keinen Ort',
    add: 'Ort hinzufügen',
    placed: 'Alle können diese Markierung sehen.',
    unplaced: 'Markieren Sie die Stelle, um Ihrer Meldung einen Ort zu geben.',
    locate: 'Mein Standort',
    move: 'Markieren',
    openMap: 'Große Karte öffnen',
    map: 'Karte zum Setzen der Markierung',
    mapHint: 'Tippen Sie auf die Stelle, oder ziehen Sie die Markierung dorthin.',
    usesCentre: 'Die Markierung steht zunächst in der Ortsmitte. Sie können sie selbst setzen.',
    keepsPin: 'Die Markierung bleibt, wo Sie sie gesetzt haben.',
    problems: {
      denied: 'Belfry darf Ihren Standort nicht nutzen',
      unavailable: 'Ihr Standort wurde nicht gefunden',
      outsideMap: 'Sie sind außerhalb der Karte der Gemeinde',
    },
  },
  similar: {
    title: 'Ähnliche Meldungen',
    hint: 'Ist Ihre schon dabei? Dann genügt ein Herz.',
    count_one: '{{count}} ähnliche Meldung',
    count_other: '{{count}} ähnliche Meldungen',
    distance: '{{distance}} entfernt',
    matchingWords: 'Ähnlicher Text',
    showMore: 'Mehr anzeigen',
  },
  draft: {
    resume: 'Entwurf fortsetzen',
    resumed: 'Sie setzen Ihren gespeicherten Entwurf fort.',
    discard: 'Entwurf verwerfen',
    discardTitle: 'Diesen Entwurf verwerfen?',
    discardMessage: 'Text, Foto oder Video und Markierung werden aus Belfry entfernt.',
  },
  offline: {
    title: 'Sie sind offline',
    message: 'Ihr Entwurf ist gespeichert. Senden Sie ihn, sobald Sie verbunden sind.',
  },
  sending: {
    image: 'Foto wird gesendet',
    video: 'Video wird gesendet',
    publishing: 'Beitrag wird veröffentlicht',
    percent: '{{percent}}\u00A0%',
    hint: 'Sie können Belfry währenddessen weiter nutzen.',
    cancel: 'Senden abbrechen',
  },
  sent: {
    post: 'Ihr Beitrag ist veröffentlicht.',
    report: 'Danke. Meldung Nr. {{number}} ist im Rathaus angekommen.',
  },
  failure: {
    title: 'Ihr Beitrag wurde nicht gesendet',
    toast: 'Senden fehlgeschlagen. Ihr Entwurf ist gespeichert.',
  },
  earlierVersion: {
    title: 'Dieser Beitrag ist schon veröffentlicht',
    message:
      'Er kam vor Ihren letzten Änderungen an. Sie können diesen Entwurf verwerfen oder als neuen Beitrag senden.',
  },
  signedOut: {
    title: 'Bitte melden Sie sich erneut an',
    message: 'Ihr Entwurf ist auf diesem Handy gespeichert und wartet auf Sie.',
    action: 'Anmelden',
  },
  blocked: {
    title: 'Sie können zurzeit nichts schreiben',
    message:
      'Das Rathaus hat Ihr Konto für Beiträge gesperrt. Bei Fragen melden Sie sich bitte dort.',
    call: 'Rathaus anrufen',
  },
};
