import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { resolveColor, useTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      // The theme's typography already includes the system's font scale.
      allowFontScaling={false}
      android_hyphenationFrequency={theme.isLargeText ? 'normal' : 'none'}
      style={[
        theme.typography[variant],
        { color: resolveColor(theme, color), textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
