import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapProps } from '../../src/platform/MapProps';
import type {
  DatePickerProps,
  GradientProps,
  PlatformComponents,
  VideoProps,
  WebViewProps,
} from '../../src/platform/PlatformComponents';

function FakeMap({ pins = [], movablePin, ...props }: MapProps): ReactElement {
  return (
    <View {...props}>
      {pins.map(({ id, label, ...pin }) => (
        <Pressable key={id} role="button" aria-label={label} {...pin} />
      ))}
      {movablePin && <View aria-label={movablePin.label} {...movablePin} />}
    </View>
  );
}

function FakeVideo(props: VideoProps): ReactElement {
  return <View {...props} />;
}

function FakeWebView(props: WebViewProps): ReactElement {
  return <View {...props} ref={null} />;
}

function FakeGradient({ style }: GradientProps): ReactElement {
  return <View style={style} />;
}

function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <View aria-label={props.title} {...props} />;
}

/**
 * Each fake is a labelled view that carries its props. Find it by label, and call a handler with
 * `fireEvent(element, 'confirm', '2027-01-31')`; the movable pin takes `change`.
 */
export const fakeComponents: PlatformComponents = {
  Map: FakeMap,
  Video: FakeVideo,
  WebView: FakeWebView,
  Gradient: FakeGradient,
  DatePicker: FakeDatePicker,
};
