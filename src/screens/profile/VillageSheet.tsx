import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type SheetProps } from '../../components/Sheet';
import { VillagePicker } from '../../components/VillagePicker';

export function VillageSheet(sheet: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('profile.village.title')}>
      <VillagePicker isClearable onChoose={sheet.onClose} />
    </Sheet>
  );
}
