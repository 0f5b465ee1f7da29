import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** Lies in the middle of a video's thumbnail. */
export function VideoLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.label}>
        <Icon name={icon} size={28} color="onMedia" />
        <Text variant="label" color="onMedia">
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: 18,
    borderRadius: radii.sheet,
    backgroundColor: colors.mediaScrim,
  },
}));
