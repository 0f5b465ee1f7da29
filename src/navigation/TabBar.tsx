import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, radii, sizes, spacing, useTheme } from '../theme';
import { tabAppearances } from './tabs';
import type { TabDefinition } from './types';

const MIN_FONT_SIZE = 13;
/** The width that a tab needs for a label of nine letters, in multiples of the font size. */
const LABEL_WIDTH_EM = 5.4;

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { typography } = useTheme();
  const styles = useStyles();
  const fittingFontSize = Math.floor(width / tabs.length / LABEL_WIDTH_EM);
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(typography.captionBold.fontSize, fittingFontSize),
  );

  function pressTab(index: number, name: string): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, badge: Badge }, index) => {
        const { labelKey, icon, selectedIcon } = tabAppearances[name];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => pressTab(index, name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'onAccent' : 'textMuted'}
                size={22}
              />
            </View>
            <Text
              variant="captionBold"
              color={isSelected ? 'text' : 'textMuted'}
              style={{ fontSize, lineHeight: fontSize + 5 }}
            >
              {t(labelKey)}
            </Text>
            {Badge && (
              <View style={styles.badge}>
                <Badge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    gap: 2,
    paddingVertical: spacing.sm,
  },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 7, width: 54, height: 30 },
}));
