import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s of the variant `muted`. */
  actions?: ReactNode;
  /** Filters that stay in view. With them, the header is a surface with a line beneath it. */
  children?: ReactNode;
}

/** The large title of a tab that has no banner. */
export function TabHeader({ title, subtitle, actions, children }: TabHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[children ? styles.surface : null, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  texts: { flex: 1 },
}));
