import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { wasteStyles } from '../../../components/wasteStyles';
import { countDays } from '../../../domain/wallClock';
import type { CollectionDay } from '../../../domain/waste';
import { useTime } from '../../../hooks/useTime';
import { createStyles, spacing } from '../../../theme';
import { useWallClock } from '../useWallClock';

export function NextCollectionCard({ day }: { day: CollectionDay }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useTime();
  const styles = useStyles();
  const dayCount = countDays(useWallClock().date, day.date);

  return (
    <Card contentStyle={styles.card}>
      <View style={styles.texts}>
        <Text variant="captionBold" color="textMuted">
          {t('waste.nextCollection')}
        </Text>
        <Text variant="title">
          {dayCount > 1 ? t('waste.inDays', { count: dayCount }) : formatDay(day.date)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatDate(day.date, 'weekdayAndDate')}
        </Text>
      </View>
      <View style={styles.types}>
        {day.types.map(type => (
          <View key={type} style={styles.type}>
            <IconCircle size={56} {...wasteStyles[type]} />
            <Text variant="captionBold" color={wasteStyles[type].tone}>
              {t(`waste.types.${type}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  texts: { maxWidth: '100%', gap: 2 },
  types: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  type: {
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.md,
  },
}));
