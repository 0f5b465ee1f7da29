export const status = {
  unavailable: 'No connection right now. Please try again in a moment.',
  storageFailed: 'Belfry could not save to this phone. Please free up some space.',
  sessionExpired: 'You were signed out. Please sign in again.',
  signedOut: { title: 'Please sign in again', message: 'You need your account to see this.' },
  loadMore: 'Show more',
  loadMoreFailed: 'More could not be loaded.',
};
