import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import type { NotificationKind } from '../../services/api/generated';
import { getPushTarget } from '../../services/push/presentation';
import type { InboxEntry } from '../../stores/notifications/createInboxStore';
import { spacing, useTheme, type ToneName } from '../../theme';

const kindStyles: Record<NotificationKind, { icon: IconName; tone: ToneName }> = {
  news: { icon: 'newspaper-variant-outline', tone: 'amber' },
  alert: { icon: 'alert-outline', tone: 'red' },
  report_status: { icon: 'message-reply-text-outline', tone: 'blue' },
  new_report: { icon: 'clipboard-text-outline', tone: 'violet' },
  post_hidden: { icon: 'eye-off-outline', tone: 'slate' },
};

export function NotificationCard({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { formatAge } = useTime();
  const { inbox } = useContainer().notifications;

  function openEntry(): void {
    inbox.getState().markRead(getPushTarget(entry));
    if (entry.newsId) {
      navigation.navigate('NewsDetail', { id: entry.newsId });
    } else if (entry.postId) {
      navigation.navigate('PostDetail', { id: entry.postId });
    }
  }

  return (
    <Card onPress={openEntry} contentStyle={styles.content}>
      {!isLargeText && <IconCircle {...kindStyles[entry.kind]} />}
      <View style={styles.texts}>
        <Text variant="label" color={entry.isRead ? 'textSecondary' : 'text'}>
          {entry.title}
        </Text>
        {entry.body ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
            {entry.body}
          </Text>
        ) : null}
        <View style={styles.footer}>
          {!entry.isRead && <Badge tone="accent" label={t('notifications.unread')} />}
          <Text variant="caption" color="textMuted">
            {formatAge(entry.createdAt)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
