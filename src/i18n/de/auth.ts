import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  title: 'Anmelden',
  email: {
    heading: 'Machen Sie mit',
    message:
      'Melden Sie sich an, um Beiträge zu schreiben und Herzen zu geben. Sie erhalten einen Code per E-Mail und brauchen kein Passwort.',
    label: 'E-Mail-Adresse',
    placeholder: 'name@example.org',
    hint: 'Neu hier? Damit legen Sie auch Ihr Konto an. Ihre Adresse erscheint nie auf der Pinnwand.',
    submit: 'Code senden',
    privacy: 'So nutzen wir Ihre Daten',
  },
  code: {
    heading: 'Schauen Sie in Ihre E-Mails',
    message: 'Wir haben einen sechsstelligen Code an <email/> geschickt. Er gilt 10 Minuten.',
    label: '6-stelliger Code',
    incomplete: 'Geben Sie alle 6 Ziffern aus der E-Mail ein.',
    submit: 'Anmelden',
    resendIn: 'Neuen Code senden in {{time}}',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs. Bitte schauen Sie auch in Ihren Spam-Ordner.',
    changeAddress: 'Andere Adresse verwenden',
  },
  profile: {
    heading: 'Wie dürfen wir Sie nennen?',
    message: 'Ihre Nachbarn sehen diesen Namen bei Ihren Beiträgen.',
    label: 'Anzeigename',
    placeholder: 'Anna K.',
    hint: 'Sie können ihn später im Profil ändern.',
    readRules: 'Regeln der Pinnwand lesen',
    acceptRules: 'Ich akzeptiere die Regeln',
    rulesRequired: 'Bitte akzeptieren Sie die Regeln, um fortzufahren.',
    submit: 'Weiter',
  },
};
