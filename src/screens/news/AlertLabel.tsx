import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTime } from '../../hooks/useTime';
import { spacing, type ColorName } from '../../theme';

interface AlertLabelProps {
  urgentUntil: string;
  color: ColorName;
}

export function AlertLabel({ urgentUntil, color }: AlertLabelProps): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone, formatDate } = useTime();
  const { date, time } = timeZone.toWallClock(urgentUntil);
  const endsToday = date === timeZone.toWallClock(now).date;

  return (
    <View style={styles.row}>
      <Icon name="alert" size={20} color={color} />
      <Text variant="label" color={color}>
        {t('news.urgentUntil', { time: endsToday ? time : `${formatDate(date, 'day')}, ${time}` })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
