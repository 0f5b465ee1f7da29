import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing, useTheme } from '../theme';
import { Chip } from './Chip';
import { EdgeFade } from './EdgeFade';
import type { ChoiceProps } from './Option';

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** Wraps to further lines, for a form. Otherwise the row scrolls and brings its own gutter. */
  wraps?: boolean;
  /** The colour behind a scrolling row, into which its edges fade. */
  background?: 'background' | 'surface';
}

export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  wraps = false,
  background = 'background',
}: ChipRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const [chipLayouts, setChipLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = chipLayouts[String(value)];
  const selectedCenter = selectedLayout ? selectedLayout.x + selectedLayout.width / 2 : 0;

  useEffect(() => {
    const x = Math.max(0, selectedCenter - rowWidth / 2);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, rowWidth, isMotionReduced]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={wraps ? styles.wrapping : styles.scrolling}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          tone={option.tone}
          isNew={option.isNew}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipLayouts(layouts => ({ ...layouts, [String(option.value)]: layout }))
          }
        />
      ))}
    </View>
  );

  if (wraps) {
    return chips;
  }
  return (
    <View onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={event => setOffset(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={setContentWidth}
      >
        {chips}
      </ScrollView>
      {offset > spacing.gutter && <EdgeFade edge="left" color={colors[background]} />}
      {offset + rowWidth < contentWidth - spacing.gutter && (
        <EdgeFade edge="right" color={colors[background]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrolling: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});
