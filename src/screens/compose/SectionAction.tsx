import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

interface SectionActionProps {
  label: string;
  onPress: () => unknown;
}

/** A button beside a section title, whose touch target does not make that line higher. */
export function SectionAction(props: SectionActionProps): ReactElement {
  return <TextButton {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { marginVertical: -spacing.sm },
});
