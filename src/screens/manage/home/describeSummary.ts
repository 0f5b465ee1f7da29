import { differenceInHours } from 'date-fns/differenceInHours';
import type { TFunction } from 'i18next';

import type { ManageSummary } from '../../../services/api/generated';

export function describeNews(t: TFunction, { draftCount, scheduledCount }: ManageSummary): string {
  const parts = [
    draftCount > 0 && t('manage.home.draftCount', { count: draftCount }),
    scheduledCount > 0 && t('manage.home.scheduledCount', { count: scheduledCount }),
  ];
  return parts.filter(Boolean).join(' · ') || t('manage.home.noUnpublishedNews');
}

export function describeReports(t: TFunction, summary: ManageSummary, now: Date): string {
  if (!summary.oldestReceivedAt) {
    return t('manage.home.noNewReports');
  }
  const hourCount = differenceInHours(now, summary.oldestReceivedAt);
  if (hourCount < 1) {
    return t('manage.home.waitedMinutes');
  }
  return hourCount < 24
    ? t('manage.home.waitedHours', { count: hourCount })
    : t('manage.home.waitedDays', { count: Math.floor(hourCount / 24) });
}

export function describeFlags(t: TFunction, { flaggedPostCount }: ManageSummary): string {
  return flaggedPostCount > 0
    ? t('manage.home.toReview', { count: flaggedPostCount })
    : t('manage.home.nothingToReview');
}
