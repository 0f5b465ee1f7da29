import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useTime } from '../../hooks/useTime';
import { createStyles, radii, spacing } from '../../theme';

const TILE_SIZE = 54;

/** `date` is `YYYY-MM-DD`. */
export function DateTile({ date }: { date: string }): ReactElement {
  const { formatDate } = useTime();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="title" color="amber">
        {Number(date.slice(-2))}
      </Text>
      <Text variant="captionBold" color="amber" style={styles.month}>
        {formatDate(date, 'shortMonth')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.image,
    backgroundColor: tones.amber.fill,
  },
  month: { marginTop: -2 },
}));
