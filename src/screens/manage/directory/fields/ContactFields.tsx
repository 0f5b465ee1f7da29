import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/Form/TextField';
import { SectionTitle } from '../../../../components/SectionTitle';
import type { EntryFieldProps } from './EntryFieldProps';

export function ContactFields({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('directoryEditor.entry.contact')} />
      <TextField
        control={control}
        name="phone"
        label={t('directoryEditor.fields.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label={t('directoryEditor.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="website"
        label={t('directoryEditor.fields.website')}
        placeholder="www.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('directoryEditor.fields.address')} />
    </>
  );
}
