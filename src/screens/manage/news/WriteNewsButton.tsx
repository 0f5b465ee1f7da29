import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { useContainer } from '../../../hooks/useContainer';
import { NEW_ITEM_KEY } from '../../../stores/manage/createNewsDraftStore';

export function WriteNewsButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useStore(
    useContainer().manage.news.drafts,
    state => NEW_ITEM_KEY in state.drafts,
  );

  return (
    <Button
      icon="pencil-plus-outline"
      label={t(hasDraft ? 'manage.continueWriting' : 'manage.writeNews')}
      onPress={() => navigation.navigate('NewsEditor')}
    />
  );
}
