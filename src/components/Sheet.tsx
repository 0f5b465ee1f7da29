import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../hooks/useBottomInset';
import { useSlideInStyle } from '../hooks/useSlideInStyle';
import { createStyles, radii, spacing } from '../theme';
import { FormScrollView } from './Form/FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Scrolls when it is too high, and is mounted only while the sheet is open. */
  children: ReactNode;
  /** Buttons, which stay visible above the keyboard. */
  footer?: ReactNode;
  /** Called on iOS once the closed sheet has left the screen, and another modal can open. */
  onDismiss?: () => void;
}

/** It covers toasts, so show a failure inside it with a `Notice`. */
export function Sheet({ isOpen, onDismiss, ...props }: SheetProps): ReactElement | null {
  // A modal would also cover a screen that opens above its own, such as sign-in.
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused || (!isOpen && !onDismiss)) {
    return null;
  }
  return (
    // The modal has no animation of its own: iOS presents nothing while a dismissal animates.
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
      onDismiss={onDismiss}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
}: Omit<SheetProps, 'isOpen' | 'onDismiss'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const slideIn = useSlideInStyle(240);
  const styles = useStyles();

  // `KeyboardAvoidingView` does not notice a keyboard that is already open.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: Math.max(bottomInset, spacing.lg) }, slideIn]}
      >
        <FormScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </FormScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  scroll: { flexGrow: 0 },
  content: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.sm },
  title: { flex: 1, paddingTop: 10 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
}));
