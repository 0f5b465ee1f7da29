import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionTitle } from '../../components/SectionTitle';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme';

export function FeedHeading(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SectionTitle
      title={t('news.latest')}
      style={styles.heading}
      trailing={
        <TextButton
          icon="bookmark-outline"
          label={t('news.saved')}
          onPress={() => navigation.navigate('SavedNews')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
