import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles, floatingShadow, radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `floating` lies on a `BannerHeader`; `inline` stands in a header or a list. */
  variant?: 'floating' | 'inline';
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({
  label,
  placeholder = label,
  variant = 'floating',
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, styles[variant], isFocused && styles.focused]}>
      <Icon name="magnify" color="link" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, typography }) => ({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.border, boxShadow: floatingShadow },
  inline: { borderColor: colors.inputBorder },
  focused: { borderColor: colors.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    // A single line cannot wrap, so it stops growing while a short phrase still fits.
    fontSize: Math.min(typography.body.fontSize, 24),
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
