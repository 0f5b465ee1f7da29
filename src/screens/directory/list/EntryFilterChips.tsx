import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../components/ChipRow';
import type { ChoiceProps } from '../../../components/Option';
import type { EntryFilter } from './useCategoryRows';

export function EntryFilterChips(
  props: Pick<ChoiceProps<EntryFilter>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow<EntryFilter>
      wraps
      label={t('service.list.filter')}
      options={[
        { value: 'all', label: t('service.list.all') },
        {
          value: 'openNow',
          label: t('service.list.openNow'),
          icon: 'clock-outline',
          tone: 'green',
        },
      ]}
      {...props}
    />
  );
}
