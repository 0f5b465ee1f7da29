import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import type { ChoiceProps, Option } from '../../../components/Option';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, radii, spacing } from '../../../theme';

interface IconGridProps<Value> extends ChoiceProps<Value> {
  options: (Option<Value> & { icon: IconName })[];
}

/** A radio group of tinted icons. The heading names the selected one. */
export function IconGrid<Value extends string>({
  label,
  options,
  value,
  onChange,
}: IconGridProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <>
      <SectionTitle
        title={label}
        trailing={
          <Text variant="secondary" color="textMuted">
            {options.find(option => option.value === value)?.label}
          </Text>
        }
      />
      <Card isFlush>
        <View role="radiogroup" aria-label={label} style={styles.grid}>
          {options.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.cell}
            >
              <View style={[styles.ring, option.value === value && styles.selected]}>
                <IconCircle icon={option.icon} tone={option.tone} size={48} />
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  cell: { width: '25%', alignItems: 'center', paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.surface },
  selected: { borderColor: colors.text },
}));
