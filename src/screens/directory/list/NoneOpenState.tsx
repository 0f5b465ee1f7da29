import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';

export function NoneOpenState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="clock-remove-outline"
      tone="slate"
      title={t('service.list.noneOpen.title')}
      message={t('service.list.noneOpen.message')}
      action={{ label: t('service.list.noneOpen.action'), onPress: onShowAll }}
    />
  );
}
