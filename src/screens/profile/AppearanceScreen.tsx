import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { RadioGroup } from '../../components/RadioGroup';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { spacing } from '../../theme';

const textSizes = [
  { value: 1, key: 'standard' },
  { value: 1.15, key: 'large' },
  { value: 1.3, key: 'larger' },
  { value: 1.6, key: 'largest' },
] as const;

const appearances = [
  { value: 'system', icon: 'cellphone', tone: 'slate' },
  { value: 'light', icon: 'white-balance-sunny', tone: 'amber' },
  { value: 'dark', icon: 'weather-night', tone: 'violet' },
] as const;

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useContainer();
  const { appearance, textScale } = useStore(settings);

  return (
    <Screen testID="appearance">
      <ScreenHeader title={t('profile.appearance.title')} />
      <ScreenContent>
        <SectionTitle title={t('profile.appearance.textSize')} />
        <RadioGroup
          label={t('profile.appearance.textSize')}
          options={textSizes.map(({ value, key }) => ({
            value,
            label: t(`profile.appearance.textSizes.${key}`),
          }))}
          value={textScale}
          onChange={value => settings.setState({ textScale: value })}
        />
        <Card contentStyle={styles.sample}>
          <Text variant="heading">{t('profile.appearance.sampleTitle')}</Text>
          <Text color="textSecondary">{t('profile.appearance.sampleBody')}</Text>
        </Card>
        <SectionTitle title={t('profile.appearance.colours')} />
        <RadioGroup
          label={t('profile.appearance.colours')}
          options={appearances.map(option => ({
            ...option,
            label: t(`profile.appearance.options.${option.value}`),
          }))}
          value={appearance}
          onChange={value => settings.setState({ appearance: value })}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sample: { gap: spacing.xs },
});
