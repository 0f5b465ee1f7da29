import type { ReactElement, ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import bannerDay from '../assets/images/banner-day.png';
import bannerNight from '../assets/images/banner-night.png';
import { createStyles, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';

const BANNER_ASPECT_RATIO = 3 / 2;
/** Heights in the drawing, as fractions of its width. */
const ROOFTOP_HEIGHT = 0.24;
const MOON_HEIGHT = 0.44;

interface BannerHeaderProps {
  title: string;
  subtitle: string;
  /** An `IconButton` of the variant `floating`. */
  action?: ReactNode;
  /** A `SearchField`, which floats over the lower edge. */
  children?: ReactNode;
}

/** The village by day or night. It runs from edge to edge and under the status bar. */
export function BannerHeader({
  title,
  subtitle,
  action,
  children,
}: BannerHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isDark, isLargeText } = useTheme();
  const styles = useStyles();
  // Large text spans the whole width, so it has to stand above the tower and the moon.
  const sceneryHeight = width * (isLargeText ? MOON_HEIGHT : ROOFTOP_HEIGHT);

  return (
    <View>
      <View
        style={[
          styles.banner,
          { paddingTop: insets.top + spacing.md, paddingBottom: sceneryHeight },
        ]}
      >
        <Image
          aria-hidden
          source={isDark ? bannerNight : bannerDay}
          style={[styles.image, { width, height: width / BANNER_ASPECT_RATIO }]}
        />
        <View style={styles.row}>
          <Text role="heading" variant="display" style={styles.title}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </View>
        <Text variant="label" style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
      {children ? <View style={styles.floating}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  banner: {
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.bannerSky,
  },
  image: { position: 'absolute', left: 0, bottom: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, zIndex: 1 },
  title: { flex: 1 },
  action: { marginBottom: isLargeText ? 0 : -spacing.lg },
  subtitle: { maxWidth: isLargeText ? undefined : '64%' },
  floating: { marginTop: -sizes.button / 2, paddingHorizontal: spacing.gutter },
}));
