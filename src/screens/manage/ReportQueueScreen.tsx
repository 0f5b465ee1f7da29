import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { statusStyles } from '../../components/Post/postStyles';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import type { Post } from '../../services/api/generated';
import { zReportStatus } from '../../services/api/generated/zod.gen';
import type { ReportQuery } from '../../stores/manage/createReportQueue';
import { FilterChips } from './FilterChips';
import { ManagedList } from './ManagedList';
import { OrderButton } from './reports/OrderButton';
import { ReportCard } from './reports/ReportCard';
import { StatusSheet } from './reports/StatusSheet';

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone } = useTime();
  const { reports, summary } = useContainer().manage;
  const counts = useStore(summary, state => state.summary?.reportCounts);
  const [query, setQuery] = useState<ReportQuery>({ status: 'received', order: 'oldest' });
  const [selectedPost, setSelectedPost] = useState<Post>();
  const { status, order } = query;
  const exporting = useAction(() =>
    reports.exportReports(
      t('manage.reports.exportFileName', { date: timeZone.toWallClock(now).date }),
    ),
  );

  return (
    <Screen testID="report-queue">
      <ScreenHeader
        title={t('manage.reports.title')}
        actions={
          <TextButton
            label={t('manage.reports.export')}
            disabled={exporting.isRunning}
            onPress={exporting.run}
          />
        }
      />
      <FilterChips
        label={t('manage.reports.filter')}
        options={zReportStatus.options.map(value => ({
          value,
          label: t(`board.statuses.${value}`),
          count: counts?.[value],
        }))}
        value={status}
        onChange={value => setQuery({ status: value, order })}
      />
      <OrderButton value={order} onChange={value => setQuery({ status, order: value })} />
      <ManagedList
        store={reports.list}
        query={query}
        getId={post => post.id}
        renderItem={post => <ReportCard post={post} onUpdate={() => setSelectedPost(post)} />}
        emptyState={
          <EmptyState
            {...statusStyles[status]}
            title={t(`manage.reports.empty.${status}.title`)}
            message={t(`manage.reports.empty.${status}.message`)}
          />
        }
      />
      {selectedPost?.report && (
        <StatusSheet
          postId={selectedPost.id}
          report={selectedPost.report}
          onClose={() => setSelectedPost(undefined)}
        />
      )}
    </Screen>
  );
}
