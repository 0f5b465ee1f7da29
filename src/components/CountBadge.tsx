import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count on the top right corner of its parent, whose label must state it too. */
export function CountBadge({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="captionBold" color="onDanger" style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 22,
    height: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  // The badge must not outgrow the icon beneath it.
  count: { fontSize: 13, lineHeight: 16 },
}));
