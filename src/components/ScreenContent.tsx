import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

interface ScreenContentProps extends ScrollViewProps {
  /** Removes the gutter and the gaps, for content that starts with a banner or a picture. */
  isFlush?: boolean;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen. It spaces its children and ends clear of the home bar. */
export function ScreenContent({
  isFlush = false,
  contentContainerStyle,
  ...props
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // A hardware keyboard can scroll only what it can focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        !isFlush && styles.padded,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
