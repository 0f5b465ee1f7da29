import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useMunicipality } from '../../../hooks/useMunicipality';
import { useVillageNames } from '../../../hooks/useVillageNames';
import { setIncluded } from '../../../utils/setIncluded';
import type { NewsControl } from './useDraftForm';

export function VillagesRow({ control }: { control: NewsControl }): ReactElement {
  const { t } = useTranslation();
  const villages = useMunicipality()?.villages ?? [];
  const { value: villageIds, onChange } = useController({ control, name: 'villageIds' }).field;
  const villageNames = useVillageNames(villageIds);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeSheet = (): void => setIsChoosing(false);

  function selectVillage(id: string, isSelected: boolean): void {
    onChange(setIncluded(villageIds, id, isSelected).sort());
  }

  return (
    <>
      <ListRow
        icon="map-marker-outline"
        tone="green"
        title={t('newsEditor.villages')}
        subtitle={villageNames || t('news.allVillages')}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        isOpen={isChoosing}
        title={t('newsEditor.villages')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <ListGroup>
          <CheckboxRow
            title={t('news.allVillages')}
            value={villageIds.length === 0}
            onChange={() => onChange([])}
          />
          {villages.map(({ id, name }) => (
            <CheckboxRow
              key={id}
              title={name}
              value={villageIds.includes(id)}
              onChange={isSelected => selectVillage(id, isSelected)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
