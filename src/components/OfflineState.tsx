import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry: () => unknown;
}

/** For content that is neither reachable nor cached. Cached content gets the `OfflineBanner`. */
export function OfflineState({ message, onRetry }: OfflineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.offlineState.title')}
      message={message ?? t('common.offlineState.message')}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
