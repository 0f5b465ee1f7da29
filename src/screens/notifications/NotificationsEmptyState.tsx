import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { useContainer } from '../../hooks/useContainer';
import { useEnableNotifications } from '../../hooks/useEnableNotifications';

export function NotificationsEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enableNotifications = useEnableNotifications();
  const { preferences } = useContainer().notifications;
  const permission = useStore(preferences, state => state.permission);

  if (permission === 'undetermined') {
    return (
      <EmptyState
        icon="bell-ring-outline"
        title={t('notifications.offer.title')}
        message={t('notifications.offer.message')}
        action={{
          variant: 'primary',
          label: t('notifications.offer.accept'),
          onPress: enableNotifications,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="bell-outline"
      title={t('notifications.empty.title')}
      message={t('notifications.empty.message')}
      action={{
        label: t('notifications.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true }),
      }}
    />
  );
}
