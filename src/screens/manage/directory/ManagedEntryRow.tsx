import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { hasEnded } from '../../../domain/events';
import { getWebHost } from '../../../domain/links';
import { useTime } from '../../../hooks/useTime';
import type { Category, DirectoryEntry } from '../../../services/api/generated';

interface ManagedEntryRowProps {
  entry: DirectoryEntry;
  category: Category | undefined;
  onPress: () => void;
}

export function ManagedEntryRow({ entry, category, onPress }: ManagedEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone, formatDay } = useTime();
  const { event } = entry;
  const eventDay = event && formatDay(timeZone.toWallClock(event.start).date);
  const contact = entry.address ?? entry.phone ?? entry.email ?? getWebHost(entry.website ?? '');

  return (
    <ListRow
      icon={category?.icon}
      tone={category?.color}
      title={entry.name}
      subtitle={[eventDay, contact].filter(Boolean).join(' · ')}
      detail={
        event &&
        hasEnded(event, now, timeZone) && (
          <Badge icon="eye-off-outline" label={t('directoryEditor.directory.pastEvent')} />
        )
      }
      onPress={onPress}
    />
  );
}
