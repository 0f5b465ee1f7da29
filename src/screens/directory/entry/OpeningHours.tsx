import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { listHoursRows, type HoursRow } from '../../../domain/weeklyHours';
import { useTime } from '../../../hooks/useTime';
import type { DirectoryEntry } from '../../../services/api/generated';
import { createStyles, radii, spacing } from '../../../theme';
import { useWallClock } from '../useWallClock';

export function OpeningHours({ entry }: { entry: DirectoryEntry }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useWallClock().date;
  const rows = entry.openingHours.length > 0 ? listHoursRows(entry, today) : [];
  if (rows.length === 0 && !entry.openingHoursText) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('service.hours.title')} />
      <Card contentStyle={styles.table}>
        {rows.map(row => (
          <DayRow key={row.firstDate} row={row} isToday={row.firstDate === today} />
        ))}
        {entry.openingHoursText ? (
          <Text variant="secondary" color="textSecondary" style={styles.note}>
            {entry.openingHoursText}
          </Text>
        ) : null}
      </Card>
    </>
  );
}

function DayRow({ row, isToday }: { row: HoursRow; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTime();
  const styles = useStyles();
  const variant = isToday ? 'label' : 'secondary';
  const weekday = [...new Set([row.firstDate, row.lastDate])]
    .map(date => formatDate(date, 'weekday'))
    .join('–');
  const hours = row.slots.map(({ open, close }) =>
    open === '00:00' && close === '00:00' ? t('service.hours.allDay') : `${open}–${close}`,
  );

  return (
    <View accessible style={[styles.row, isToday && styles.today]}>
      <Text variant={variant}>{isToday ? t('service.hours.today', { weekday }) : weekday}</Text>
      <Text variant={variant} style={styles.hours}>
        {hours.join('\n') || t('service.status.closed')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones, isLargeText }) => ({
  table: { padding: 6 },
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: 10,
    borderRadius: radii.badge + 2,
  },
  today: { backgroundColor: tones.amber.fill },
  hours: { textAlign: isLargeText ? 'left' : 'right', fontVariant: ['tabular-nums'] },
  note: { padding: 10 },
}));
