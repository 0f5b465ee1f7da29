import type { status as english } from '../en/status';

export const status: typeof english = {
  unavailable: 'Gerade keine Verbindung. Bitte versuchen Sie es gleich noch einmal.',
  storageFailed: 'Belfry konnte auf diesem Handy nicht speichern. Bitte geben Sie Speicher frei.',
  loadMore: 'Mehr anzeigen',
  loadMoreFailed: 'Weiteres konnte nicht geladen werden.',
};
