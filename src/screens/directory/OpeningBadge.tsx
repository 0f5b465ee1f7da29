import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { getOpeningStatus, type Schedule } from '../../domain/openingHours';
import { useTime } from '../../hooks/useTime';
import { spacing } from '../../theme';
import { describeOpeningStatus } from './describeOpeningStatus';
import { useWallClock } from './useWallClock';

export function OpeningBadge({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useTime();
  const now = useWallClock();
  const status = getOpeningStatus(schedule, now);
  if (!status) {
    return null;
  }
  return (
    <Badge
      label={describeOpeningStatus(status, { t, now, formatDate, formatDay })}
      icon={status.isOpen ? 'clock-outline' : 'clock-remove-outline'}
      tone={status.isOpen ? 'green' : 'slate'}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
