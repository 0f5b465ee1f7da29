import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChoiceInput } from '../../../components/Form/ChoiceInput';
import { useContainer } from '../../../hooks/useContainer';
import { toCategoryOption } from '../curation/toCategoryOption';
import { useFullDirectory } from '../curation/useFullDirectory';
import { ColumnMappings } from './ColumnMappings';
import { ImportScreen } from './ImportScreen';

export function DirectoryImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { categories } = useFullDirectory();
  const [store] = useState(useContainer().curation.createDirectoryImport);
  const { options, preview, updatePreview } = useStore(store);

  return (
    <ImportScreen
      kind="directory"
      store={store}
      target={
        <ChoiceInput
          label={t('curation.fields.category')}
          labelVariant="section"
          hint={t('curation.import.directory.categoryHint')}
          placeholder={t('curation.categories.choose')}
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
