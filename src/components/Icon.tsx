import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { resolveColor, useTheme, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the text or control around it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />
  );
}
