import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceInput } from '../../../../components/Form/ChoiceInput';
import { toCategoryOption } from '../../portal/toCategoryOption';
import { useFullDirectory } from '../../portal/useFullDirectory';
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
      label={t('directoryEditor.fields.category')}
      placeholder={t('directoryEditor.categories.choose')}
      options={categories.map(toCategoryOption)}
      value={value}
      error={error?.message}
      onChange={onChange}
    />
  );
}
