import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-search-outline"
      tone="slate"
      title={t('common.notFoundState.title')}
      message={t('common.notFoundState.message')}
      action={{
        label: t('common.notFoundState.action'),
        icon: 'arrow-left',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
