import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChoiceInput } from '../../../components/Form/ChoiceInput';
import { useContainer } from '../../../hooks/useContainer';
import { toCategoryOption } from '../portal/toCategoryOption';
import { useFullDirectory } from '../portal/useFullDirectory';
import { ColumnMappings } from './ColumnMappings';
import { ImportScreen } from './ImportScreen';

export function DirectoryImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { categories } = useFullDirectory();
  const [store] = useState(useContainer().portalEditing.createDirectoryImport);
  const { options, preview, updatePreview } = useStore(store);

  return (
    <ImportScreen
      kind="directory"
      store={store}
      target={
        <ChoiceInput
          label={t('directoryEditor.fields.category')}
          labelVariant="section"
          hint={t('imports.directory.categoryHint')}
          placeholder={t('directoryEditor.categories.choose')}
          options={categories.map(toCategoryOption)}
          value={options.categoryId}
          onChange={categoryId => void updatePreview({ options: { ...options, categoryId } })}
        />
      }
      mapping={
        <ColumnMappings
          columns={preview?.columns ?? []}
          mappings={options.columns ?? []}
          onChange={columns => void updatePreview({ options: { ...options, columns } })}
        />
      }
    />
  );
}
