import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';

import { NotificationsDeniedNotice } from '../../components/NotificationsDeniedNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectUnreadCount } from '../../stores/notifications/createInboxStore';
import { useTheme } from '../../theme';
import { NotificationCard } from './NotificationCard';
import { NotificationsEmptyState } from './NotificationsEmptyState';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  const { inbox, refresh } = useContainer().notifications;
  const { run: refreshOnPull, isRunning: isPulled } = useAction(refresh);
  const { entries, markAllRead } = useStore(inbox);
  const unreadCount = useStore(inbox, selectUnreadCount);

  return (
    <Screen testID="notifications">
      <ScreenHeader title={t('notifications.title')} />
      <ScreenContent
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refreshOnPull}
            tintColor={colors.textMuted}
          />
        }
      >
        {!isOnline && <OfflineBanner message={t('notifications.offline')} />}
        <NotificationsDeniedNotice />
        {entries.length === 0 && <NotificationsEmptyState />}
        {unreadCount > 0 && (
          <SectionTitle
            title={t('common.newCount', { count: unreadCount })}
            trailing={
              <TextButton
                icon="check-all"
                label={t('notifications.markAllRead')}
                onPress={markAllRead}
              />
            }
          />
        )}
        {entries.map(entry => (
          <NotificationCard key={entry.id} entry={entry} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
