import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { selectUnreadCount } from '../stores/notifications/createInboxStore';
import { IconButton } from './IconButton';

/** The `action` of a `BannerHeader`. It opens the list of notifications. */
export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useStore(useContainer().notifications.inbox, selectUnreadCount);

  return (
    <IconButton
      variant="floating"
      icon="bell-outline"
      label={t('notifications.title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
