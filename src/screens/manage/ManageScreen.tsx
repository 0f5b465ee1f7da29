import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { TabHeader } from '../../components/TabHeader';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import { spacing, useTheme } from '../../theme';
import { ManageMenu } from './home/ManageMenu';
import { SummaryOverview } from './home/SummaryOverview';
import { WriteNewsButton } from './news/WriteNewsButton';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { now, timeZone, formatDate } = useTime();
  const { summary, refresh } = useStore(useContainer().manage.summary);
  const [isPulled, setIsPulled] = useState(false);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  function refreshOnPull(): void {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  }

  return (
    <Screen testID="manage">
      <TabHeader
        title={t('common.tabs.manage')}
        subtitle={formatDate(timeZone.toWallClock(now).date, 'weekdayAndDate')}
      />
      <ScreenContent
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refreshOnPull}
            tintColor={colors.textMuted}
          />
        }
      >
        <SummaryOverview />
        <WriteNewsButton />
        <ManageMenu summary={summary} />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
