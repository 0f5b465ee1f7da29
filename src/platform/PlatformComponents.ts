import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapProps } from './MapProps';

/** Plays from mount to unmount, with the system's controls. */
export interface VideoProps {
  uri: string;
  posterUri?: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  onError: () => void;
}

export interface WebViewHandle {
  goBack: () => void;
}

/** Fills its parent. Change its `key` to reload. */
export interface WebViewProps {
  /** An http or https URL that the caller has validated, or a URI from `Files.getUri`. */
  uri: string;
  accessibilityLabel: string;
  ref?: Ref<WebViewHandle>;
  /** Decides on each main-frame navigation away from `uri`. */
  shouldLoad: (url: string) => boolean;
  onNavigate: (page: { url: string; canGoBack: boolean }) => void;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  /** The main frame failed to load, or answered with an HTTP error. */
  onError: () => void;
}

/** A top-to-bottom overlay without children, which ignores touches. */
export interface GradientProps {
  colors: string[];
  /** The position of each colour, from 0 to 1. Default: evenly spaced. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}

/**
 * A modal picker that is open while mounted. Values are wall-clock strings without a time zone:
 * `YYYY-MM-DD` in mode `date`, and 24-hour `HH:MM` in mode `time`.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: string;
  /** `YYYY-MM-DD`. */
  minimumDate?: string;
  /** A BCP 47 tag. Android's dialog uses the system language instead. */
  language: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PlatformComponents {
  Map: ComponentType<MapProps>;
  Video: ComponentType<VideoProps>;
  WebView: ComponentType<WebViewProps>;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
