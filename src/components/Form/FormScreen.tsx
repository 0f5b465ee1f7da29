import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { BottomBar } from '../BottomBar';
import { Screen } from '../Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { FormScrollView } from './FormScrollView';

interface FormScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The submit button, which stays above the keyboard. */
  footer?: ReactNode;
  testID?: string;
}

export function FormScreen({ children, footer, testID, ...header }: FormScreenProps): ReactElement {
  return (
    <Screen testID={testID}>
      {/* Android draws edge to edge, so neither platform resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader {...header} />
        <FormScrollView>{children}</FormScrollView>
        {footer ? <BottomBar>{footer}</BottomBar> : null}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
