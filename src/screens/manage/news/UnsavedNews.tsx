import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useContainer } from '../../../hooks/useContainer';
import { NEW_ITEM_KEY } from '../../../stores/manage/createNewsDraftStore';
import { spacing } from '../../../theme';

/** Leads back to work that is on this phone only, also offline or after its item was deleted. */
export function UnsavedNews(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = Object.entries(useStore(useContainer().manage.news.drafts, state => state.drafts));
  if (drafts.length === 0) {
    return null;
  }

  return (
    <View style={styles.group}>
      <ListGroup>
        {drafts.map(([key, { form }]) => (
          <ListRow
            key={key}
            icon="content-save-edit-outline"
            tone="amber"
            title={form.title.trim() || t('manage.news.untitled')}
            subtitle={t('manage.news.unsaved')}
            onPress={() =>
              navigation.navigate('NewsEditor', key === NEW_ITEM_KEY ? undefined : { id: key })
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: spacing.md },
});
