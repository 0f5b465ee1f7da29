import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { tileManifest } from '../../config/tileManifest';
import { clampToBounds } from '../../domain/geography';
import { offsetCoordinates } from '../../domain/mapCamera';
import type { MovablePin } from '../../platform/MapProps';

/** In points at the highest zoom level. */
const STEP = 24;

const DIRECTIONS = [
  { name: 'north', x: 0, y: -STEP },
  { name: 'east', x: STEP, y: 0 },
  { name: 'south', x: 0, y: STEP },
  { name: 'west', x: -STEP, y: 0 },
] as const;

/** Returns the props that let a screen reader move `pin` step by step. */
export function useMovablePinAccessibility(pin: MovablePin): AccessibilityProps {
  const { t } = useTranslation();
  return {
    accessible: true,
    role: 'img',
    'aria-label': pin.label,
    accessibilityHint: t('map.movePinHint'),
    accessibilityActions: DIRECTIONS.map(({ name }) => ({ name, label: t(`map.movePin.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (!direction) return;
      const position = offsetCoordinates(pin.position, direction, tileManifest.maxZoom);
      pin.onChange(clampToBounds(position, tileManifest.bounds));
    },
  };
}
