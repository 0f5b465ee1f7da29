import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../../../components/Notice';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { TextButton } from '../../../components/TextButton';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { radii, spacing, useTheme } from '../../../theme';
import { StaleDataNotice } from '../StaleDataNotice';
import { CountTile } from './CountTile';

/** The counts of what waits, or the reason why they are missing. */
export function SummaryOverview(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { summary, syncedAt, error, refresh } = useStore(useContainer().manage.summary);

  if (!summary && !isOnline) {
    return <OfflineBanner message={t('manage.home.offline')} />;
  }
  if (!summary && error) {
    return (
      <Notice isAlert tone="red" message={getErrorMessage(t, error)}>
        <TextButton color="red" label={t('common.tryAgain')} onPress={refresh} />
      </Notice>
    );
  }
  if (!summary) {
    return (
      <Skeleton style={styles.row}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.cell}>
            <SkeletonBlock height={124} radius={radii.card} />
          </View>
        ))}
      </Skeleton>
    );
  }
  return (
    <>
      <StaleDataNotice syncedAt={syncedAt} error={error} />
      <View style={isLargeText ? styles.column : styles.row}>
        <CountTile
          icon="inbox-arrow-down"
          tone="blue"
          count={summary.reportCounts.received}
          label={t('manage.home.newReports', { count: summary.reportCounts.received })}
          onPress={() => navigation.navigate('ReportQueue')}
        />
        <CountTile
          icon="flag-outline"
          tone="red"
          count={summary.flaggedPostCount}
          label={t('manage.home.flaggedPosts', { count: summary.flaggedPostCount })}
          onPress={() => navigation.navigate('FlaggedPosts')}
        />
        <CountTile
          icon="clock-outline"
          tone="amber"
          count={summary.scheduledCount}
          label={t('manage.home.scheduled')}
          onPress={() => navigation.navigate('ManagedNews', { status: 'scheduled' })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  cell: { flex: 1 },
});
