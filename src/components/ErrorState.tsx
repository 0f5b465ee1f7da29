import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const shownMessage = message ?? t('common.errorState.message');
  useAnnouncement(shownMessage);

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title ?? t('common.errorState.title')}
      message={shownMessage}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
