import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import type { ChoiceProps, Option } from '../../components/Option';
import { spacing } from '../../theme';

interface FilterChipsProps<Value> extends Omit<ChoiceProps<Value>, 'options'> {
  /** A `count` above zero follows the label. */
  options: (Option<Value> & { count?: number })[];
}

/** The chips between a screen's header and its list. */
export function FilterChips<Value>({ options, ...props }: FilterChipsProps<Value>): ReactElement {
  return (
    <View style={styles.bar}>
      <ChipRow
        options={options.map(({ count, label, value }) => ({
          value,
          label: count ? `${label} ${count}` : label,
        }))}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm },
});
