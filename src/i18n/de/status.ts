import type { status as english } from '../en/status';

export const status: typeof english = {
  unavailable: 'Gerade keine Verbindung. Bitte versuchen Sie es gleich noch einmal.',
  storageFailed: 'Belfry konnte auf diesem Handy nicht speichern. Bitte geben Sie Speicher frei.',
  sessionExpired: 'Sie wurden abgemeldet. Bitte melden Sie sich erneut an.',
  signedOut: {
    title: 'Bitte melden Sie sich erneut an',
    message: 'Um das zu sehen, brauchen Sie Ihr Konto.',
  },
  loadMore: 'Mehr anzeigen',
  loadMoreFailed: 'Weiteres konnte nicht geladen werden.',
};
