import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii } from '../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count of unseen items on the top right corner of its parent. Zero shows nothing. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View role="img" aria-label={t('common.newCount', { count })} style={styles.badge}>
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
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  // The badge must not outgrow the icon beneath it.
  count: { fontSize: 13, lineHeight: 16 },
}));
