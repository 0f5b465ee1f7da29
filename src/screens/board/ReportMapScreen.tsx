import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { FailureState } from '../../components/FailureState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { openReportsQuery } from '../../domain/postQuery';
import { useContainer } from '../../hooks/useContainer';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { useOpenReports } from '../../hooks/useOpenReports';
import { isLocated, ReportMap } from './map/ReportMap';

export function ReportMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { posts, refreshList } = useContainer().board;
  const openCompose = useOpenCompose();
  const list = useStore(posts, state => state.getList(openReportsQuery));
  const reports = useOpenReports().filter(isLocated);

  function renderPlaceholder(): ReactElement {
    if (list.syncedAt) {
      return (
        <EmptyState
          icon="map-check-outline"
          tone="green"
          title={t('board.map.emptyTitle')}
          message={t('board.map.emptyMessage')}
          action={{ label: t('board.writePost'), onPress: () => openCompose() }}
        />
      );
    }
    if (list.error) {
      return <FailureState error={list.error} onRetry={() => refreshList(openReportsQuery)} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock aspectRatio={2 / 3} />
      </Skeleton>
    );
  }

  return (
    <Screen testID="report-map">
      <ScreenHeader title={t('board.map.title')} />
      {reports.length > 0 ? (
        <ReportMap reports={reports} />
      ) : (
        <ScreenContent>{renderPlaceholder()}</ScreenContent>
      )}
    </Screen>
  );
}
