import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';

export function DirectoryActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        isCompact
        variant="secondary"
        icon="shape-outline"
        label={t('directoryEditor.categories.title')}
        onPress={() => navigation.navigate('ManagedCategories')}
      />
      <Button
        isCompact
        variant="secondary"
        icon="file-upload-outline"
        label={t('imports.open')}
        onPress={() => navigation.navigate('DirectoryImport')}
      />
    </ButtonRow>
  );
}
