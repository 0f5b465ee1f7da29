import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { useEnableNotifications } from '../../hooks/useEnableNotifications';
import { spacing, useTheme } from '../../theme';

/** Offers notifications once a first item has been read, until the resident has answered. */
export function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { news, notifications } = useContainer();
  const enableNotifications = useEnableNotifications();
  const hasReadNews = useStore(news.store, state => state.readIds.length > 0);
  const isUnanswered = useStore(
    notifications.preferences,
    state => state.permission === 'undetermined' && !state.isOfferDismissed,
  );

  if (!hasReadNews || !isUnanswered) {
    return null;
  }
  return (
    <Card contentStyle={styles.content}>
      <View style={styles.row}>
        {!isLargeText && <IconCircle icon="bell-ring-outline" tone="amber" />}
        <View style={styles.texts}>
          <Text variant="heading">{t('notifications.offer.title')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('notifications.offer.message')}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('notifications.offer.dismiss')}
          onPress={() => notifications.preferences.setState({ isOfferDismissed: true })}
        />
        <Button isCompact label={t('notifications.offer.accept')} onPress={enableNotifications} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
