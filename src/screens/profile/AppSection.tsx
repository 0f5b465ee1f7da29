import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useContainer } from '../../hooks/useContainer';
import { zLanguage } from '../../services/api/generated/zod.gen';

const languages = ['system', ...zLanguage.options] as const;

export function AppSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLanguage, settings } = useContainer();
  const language = useStore(settings, state => state.language);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <SectionTitle title={t('profile.sections.app')} />
      <ListGroup>
        <ListRow
          icon="format-size"
          tone="slate"
          title={t('profile.appearance.title')}
          onPress={() => navigation.navigate('Appearance')}
        />
        <ListRow
          icon="translate"
          tone="slate"
          title={t('profile.language.title')}
          subtitle={t(`profile.language.options.${getLanguage()}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </ListGroup>
      <ChoiceSheet
        isOpen={isChoosingLanguage}
        title={t('profile.language.title')}
        message={t('profile.language.message')}
        options={languages.map(value => ({ value, label: t(`profile.language.options.${value}`) }))}
        value={language}
        onChange={value => settings.setState({ language: value })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}
