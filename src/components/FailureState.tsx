import type { ReactElement } from 'react';

import { hasStatus, type ApiError } from '../services/api/ApiError';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';
import { OfflineState } from './OfflineState';
import { SignedOutState } from './SignedOutState';

interface FailureStateProps {
  error: ApiError;
  offlineMessage?: string;
  onRetry: () => unknown;
}

/** The state for content that failed to load and is not cached. */
export function FailureState({ error, offlineMessage, onRetry }: FailureStateProps): ReactElement {
  if (error.kind !== 'rejected') {
    return <OfflineState message={offlineMessage} onRetry={onRetry} />;
  }
  if (hasStatus(error, 401)) {
    return <SignedOutState onSignedIn={onRetry} />;
  }
  if (hasStatus(error, 404)) {
    return <NotFoundState />;
  }
  return <ErrorState message={error.message} onRetry={onRetry} />;
}
