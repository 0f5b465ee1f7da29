import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { RowContent, type RowProps } from './RowContent';
import { Touchable } from './Touchable';

interface ListRowProps extends RowProps {
  onPress?: () => unknown;
  /** Replaces the chevron of a pressable row; `null` removes it. It must not be a control. */
  trailing?: ReactNode;
  /** A second control at the end of the row, outside the row's own button. */
  control?: ReactNode;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  control,
  trailing = onPress && !control && <Icon name="chevron-right" color="textMuted" />,
  disabled,
  'aria-label': label,
  ...row
}: ListRowProps): ReactElement {
  const content = <RowContent {...row}>{trailing}</RowContent>;

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={label}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
});
