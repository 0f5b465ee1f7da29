import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/Form/TextField';
import { SectionTitle } from '../../../../components/SectionTitle';
import type { EntryFieldProps } from './EntryFieldProps';

export function ContactFields({ control }: EntryFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('curation.entry.contact')} />
      <TextField
        control={control}
        name="phone"
        label={t('curation.fields.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="email"
        label={t('curation.fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="website"
        label={t('curation.fields.website')}
        placeholder="www.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={control} name="address" label={t('curation.fields.address')} />
    </>
  );
}
