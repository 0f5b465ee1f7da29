import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { useMunicipality } from '../hooks/useMunicipality';
import { Notice } from './Notice';
import type { Option } from './Option';
import { RadioGroup } from './RadioGroup';
import { Text } from './Text';

interface VillagePickerProps {
  /** Adds an option that clears the choice. */
  isClearable?: boolean;
  /** Called after `settings.villageId` has been set, to close a `Sheet`. */
  onChoose?: () => void;
}

/** Says what the village changes, and sets `settings.villageId`. Its parent spaces the two parts. */
export function VillagePicker({ isClearable = false, onChoose }: VillagePickerProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useContainer();
  const villageId = useStore(settings, state => state.villageId);
  const villages = useMunicipality()?.villages;

  if (!villages) {
    return <Notice icon="cloud-off-outline" message={t('waste.village.notCached')} />;
  }

  const options: Option<string | null>[] = [
    ...villages.map(({ id, name }) => ({ value: id, label: name })),
    ...(isClearable ? [{ value: null, label: t('waste.village.none') }] : []),
  ];

  function chooseVillage(chosenId: string | null): void {
    settings.setState({ villageId: chosenId });
    onChoose?.();
  }

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('waste.village.effect')}
      </Text>
      <RadioGroup
        label={t('waste.village.question')}
        options={options}
        value={villageId}
        onChange={chooseVillage}
      />
    </>
  );
}
