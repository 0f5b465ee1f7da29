import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { hasOverlappingSlots } from '../../../../domain/openingSlots';
import type { OpeningSlot } from '../../../../services/api/generated';
import { sizes, spacing } from '../../../../theme';

interface DayRowProps {
  dayName: string;
  daySlots: OpeningSlot[];
  emptyText: string;
  onPress: () => void;
}

export function DayRow({ dayName, daySlots, emptyText, onPress }: DayRowProps): ReactElement {
  const hasOverlap = hasOverlappingSlots(daySlots);
  const times = daySlots.map(({ open, close }) => `${open}–${close}`).join('\n');

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{dayName}</Text>
        <Text variant="secondary" color={times ? 'text' : 'textMuted'}>
          {times || emptyText}
        </Text>
      </View>
      {hasOverlap ? (
        <Icon name="alert-circle-outline" color="red" />
      ) : (
        <Icon name="chevron-right" color="textMuted" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
