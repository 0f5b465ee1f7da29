import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useHeart } from '../../hooks/useHeart';
import type { Post } from '../../services/api/generated';
import { createStyles, radii, sizes, spacing, transitionDuration } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface HeartButtonProps {
  post: Post;
  /** `compact` shows the count alone; `wide` is a screen's main action. */
  variant?: 'compact' | 'wide';
}

export function HeartButton({ post, variant = 'compact' }: HeartButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hearted, heartCount: count, toggleHeart } = useHeart(post);
  const scale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isWide = variant === 'wide';

  function handlePress(): void {
    const step = { duration: transitionDuration / 2 };
    scale.set(withSequence(withTiming(hearted ? 0.8 : 1.35, step), withTiming(1, step)));
    toggleHeart();
  }

  function getWideLabel(): string {
    if (count === 0) {
      return t(post.report ? 'post.heart.support' : 'post.heart.give');
    }
    return t(post.report ? 'post.heart.supports' : 'post.heart.likes', { count });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={hearted}
      aria-label={isWide ? getWideLabel() : t('post.heart.label', { count })}
      onPress={handlePress}
      style={[styles.button, styles[variant], hearted && styles.hearted]}
    >
      <Animated.View style={iconStyle}>
        <Icon
          name={hearted ? 'heart' : 'heart-outline'}
          size={22}
          color={hearted || isWide ? 'pink' : 'text'}
        />
      </Animated.View>
      <Text variant={isWide ? 'heading' : 'label'} color={hearted ? 'pink' : 'text'}>
        {isWide ? getWideLabel() : count}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.pill },
  wide: {
    flex: 1,
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  hearted: { borderColor: tones.pink.fill, backgroundColor: tones.pink.fill },
}));
