import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureState } from '../../components/FailureState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { SyncStatus } from '../../stores/directory/createSnapshotCache';
import { useRefreshPortal } from './useRefreshPortal';

interface SyncPlaceholderProps {
  status: SyncStatus;
  skeleton?: ReactElement;
}

/** Stands in for content while `status.syncedAt` is undefined: loading, offline or failed. */
export function SyncPlaceholder({
  status,
  skeleton = <SkeletonRows />,
}: SyncPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const refreshPortal = useRefreshPortal();
  const isOnline = useIsOnline();
  // Offline, the state appears at once instead of after the request's retries.
  const error = status.error ?? (isOnline ? undefined : ({ kind: 'unavailable' } as const));

  return status.isRestored && error ? (
    <FailureState error={error} offlineMessage={t('service.notCached')} onRetry={refreshPortal} />
  ) : (
    skeleton
  );
}
