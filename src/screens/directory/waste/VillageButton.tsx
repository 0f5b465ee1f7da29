import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { VillagePicker } from '../../../components/VillagePicker';
import type { Village } from '../../../services/api/generated';

/** Names the chosen village, and lets the resident choose another. */
export function VillageButton({ village }: { village: Village }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <TextButton
        icon="pencil-outline"
        label={village.name}
        aria-label={t('waste.changeVillage', { village: village.name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('waste.village.question')} onClose={closeSheet}>
        <VillagePicker onChoose={closeSheet} />
      </Sheet>
    </>
  );
}
