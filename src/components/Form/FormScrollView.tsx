import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '../../theme';
import { ScreenContent } from '../ScreenContent';

interface FieldScroller {
  /** Scrolls `field` into view, and again whenever the keyboard shrinks the viewport. */
  revealField(field: View): void;
  releaseField(field: View): void;
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/** A `ScreenContent` that keeps the focused or invalid field visible. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scroller = useMemo<FieldScroller>(
    () => ({
      revealField(field) {
        activeFieldRef.current = field;
        if (contentRef.current) {
          field.measureLayout(contentRef.current, (_x, top, _width, height) => {
            const viewport = viewportRef.current;
            // The bottom edge wins in a field that is too high, because the error stands there.
            const minOffset = top + height + spacing.xxl - viewport.height;
            const y = Math.max(minOffset, Math.min(viewport.offset, top));
            scrollRef.current?.scrollTo({ y });
          });
        }
      },
      releaseField(field) {
        if (activeFieldRef.current === field) {
          activeFieldRef.current = null;
        }
      },
    }),
    [],
  );

  return (
    <ScreenContent
      ref={scrollRef}
      scrollEventThrottle={32}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        if (activeFieldRef.current) {
          scroller.revealField(activeFieldRef.current);
        }
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
