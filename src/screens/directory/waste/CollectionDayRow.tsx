import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { wasteStyles } from '../../../components/wasteStyles';
import type { CollectionDay } from '../../../domain/waste';
import { useTime } from '../../../hooks/useTime';
import { sizes, spacing } from '../../../theme';

export function CollectionDayRow({ day }: { day: CollectionDay }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTime();
  return (
    <View accessible style={styles.row}>
      <Text variant="label">{formatDay(day.date)}</Text>
      <View style={styles.types}>
        {day.types.map(type => (
          <Badge key={type} label={t(`waste.types.${type}`)} {...wasteStyles[type]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  types: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
