import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../domain/geography';

export interface MapPin {
  id: string;
  position: Coordinates;
  /** The accessibility label. */
  label: string;
  color: string;
  onPress?: () => void;
}

/** A pin that follows a drag on itself and a tap on the map. */
export interface MovablePin extends Omit<MapPin, 'id' | 'onPress'> {
  onChange: (position: Coordinates) => void;
}

export interface MapProps {
  accessibilityLabel: string;
  /** The camera moves here on mount and whenever the value changes. */
  center: Coordinates;
  /** The initial Web Mercator zoom level, clamped to the bundled levels. */
  zoom: number;
  /** When false, the map is a still picture that leaves all gestures to its parent. */
  isInteractive: boolean;
  /** Overlapping pins become one marker with their count, which zooms in when pressed. */
  pins?: readonly MapPin[];
  /** Called in place of zooming when the pressed pins overlap even at the highest level. */
  onInseparablePinsPress?: (pinIds: string[]) => void;
  movablePin?: MovablePin;
  /** Must give the map its size. */
  style?: StyleProp<ViewStyle>;
}
