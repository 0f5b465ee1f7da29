import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { FieldScrollerContext } from './FormScrollView';

/** What react-hook-form calls on the first invalid field. */
export interface FieldHandle {
  focus(): void;
}

export interface FieldLabelProps {
  label: string;
  /** `section` is the striped title of a long form; `hidden` leaves the label to screen readers. */
  labelVariant?: 'plain' | 'section' | 'hidden';
  hint?: string;
}

interface FieldProps extends FieldLabelProps {
  children: ReactNode;
  error?: string;
  /** Keeps the field in view as it grows or the keyboard opens. */
  isFocused?: boolean;
  /** Called after `FieldHandle.focus` has scrolled the field into view. */
  onFocusRequest?: () => void;
  /** Pass the `field.ref` of `useController`. */
  ref?: Ref<FieldHandle>;
}

/** The label, hint and error around any control of a form. */
export function Field({
  label,
  labelVariant = 'plain',
  hint,
  error,
  isFocused = false,
  onFocusRequest,
  children,
  ref,
}: FieldProps): ReactElement {
  const scroller = useContext(FieldScrollerContext);
  const viewRef = useRef<View>(null);
  const [height, setHeight] = useState(0);

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) {
        scroller?.revealField(viewRef.current);
      }
      onFocusRequest?.();
    },
  }));

  useEffect(() => {
    const view = viewRef.current;
    if (!view) {
      return;
    }
    if (isFocused) {
      scroller?.revealField(view);
    }
    return () => scroller?.releaseField(view);
  }, [scroller, isFocused, height]);

  return (
    <View
      ref={viewRef}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.field}
    >
      {labelVariant === 'section' && <SectionTitle title={label} />}
      {labelVariant === 'plain' && <Text variant="label">{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
