import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceInput } from '../../../../components/Form/ChoiceInput';
import { toCategoryOption } from '../../curation/toCategoryOption';
import { useFullDirectory } from '../../curation/useFullDirectory';
import type { EntryFieldProps } from './EntryFieldProps';

export function CategoryField({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();
  const { categories } = useFullDirectory();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'categoryId' });

  return (
    <ChoiceInput
      ref={ref}
      label={t('curation.fields.category')}
      placeholder={t('curation.categories.choose')}
      options={categories.map(toCategoryOption)}
      value={value}
      error={error?.message}
      onChange={onChange}
    />
  );
}
