import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupEvents, isEvent, omitEndedEvents } from '../../../domain/events';
import { getOpeningStatus } from '../../../domain/openingHours';
import { useTime } from '../../../hooks/useTime';
import type { Category, DirectoryEntry } from '../../../services/api/generated';
import { useDirectory } from '../useDirectory';
import { useWallClock } from '../useWallClock';
import type { PortalRow } from './PortalList';

export type EntryFilter = 'all' | 'openNow';

interface CategoryRows {
  /** The events by date, then the other entries by name. */
  rows: PortalRow[];
  /** Whether any entry of the category has opening hours, whatever the filter. */
  hasOpeningHours: boolean;
}

export function useCategoryRows(category: Category | undefined, filter: EntryFilter): CategoryRows {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { now, timeZone } = useTime();
  const wallClock = useWallClock();
  const { entries } = useDirectory();

  const sortedEntries = useMemo(() => {
    const collator = new Intl.Collator(language);
    return entries
      .filter(entry => entry.categoryId === category?.id)
      .sort((first, second) => collator.compare(first.name, second.name));
  }, [entries, category, language]);

  const rows = useMemo(() => {
    const buildHeading = (title: string): PortalRow => ({ type: 'heading', id: title, title });
    const buildRow = (entry: DirectoryEntry): PortalRow => ({
      type: 'entry',
      id: entry.id,
      entry,
      category,
    });

    const shownEntries = omitEndedEvents(sortedEntries, now, timeZone).filter(
      entry => filter === 'all' || getOpeningStatus(entry, wallClock)?.isOpen,
    );
    const eventGroups = groupEvents(shownEntries.filter(isEvent), wallClock.date, timeZone);
    const eventRows = [...eventGroups].flatMap(([period, events]) => [
      buildHeading(t(`service.events.periods.${period}`)),
      ...events.map(buildRow),
    ]);
    const otherRows = shownEntries.filter(entry => !entry.event).map(buildRow);
    const hasBothKinds = eventRows.length > 0 && otherRows.length > 0;
    return [
      ...eventRows,
      ...(hasBothKinds ? [buildHeading(t('service.list.undated'))] : []),
      ...otherRows,
    ];
  }, [sortedEntries, category, filter, now, timeZone, wallClock, t]);

  return { rows, hasOpeningHours: sortedEntries.some(entry => entry.openingHours.length > 0) };
}
