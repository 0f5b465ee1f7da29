import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SearchField } from '../../../components/SearchField';
import { useContainer } from '../../../hooks/useContainer';
import { zSearchText } from '../../../services/api/generated/zod.gen';
import { spacing } from '../../../theme';

export function FeedSearch(): ReactElement {
  const { t } = useTranslation();
  const { feed } = useContainer().board;
  const value = useStore(feed, state => state.search ?? '');

  return (
    <View style={styles.field}>
      <SearchField
        autoFocus
        variant="inline"
        label={t('board.search.label')}
        maxLength={zSearchText.maxLength ?? undefined}
        value={value}
        onChangeText={search => feed.getState().refineFilter({ search })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
