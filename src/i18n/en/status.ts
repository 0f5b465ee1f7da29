export const status = {
  unavailable: 'No connection right now. Please try again in a moment.',
  storageFailed: 'Belfry could not save to this phone. Please free up some space.',
  loadMore: 'Show more',
  loadMoreFailed: 'More could not be loaded.',
};
