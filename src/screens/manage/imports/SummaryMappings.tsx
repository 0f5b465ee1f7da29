import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { ListGroup } from '../../../components/ListGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { wasteStyles } from '../../../components/wasteStyles';
import { groupSummaries, type SummaryGroup } from '../../../domain/imports';
import type { WasteMapping, WasteSummary, WasteType } from '../../../services/api/generated';
import { zWasteType } from '../../../services/api/generated/zod.gen';
import { setIncluded } from '../../../utils/setIncluded';
import { CappedListGroup } from './CappedListGroup';
import { SummaryRow } from './SummaryRow';

interface SummaryMappingsProps {
  summaries: WasteSummary[];
  /** The maintainer's corrections, which show before the next preview confirms them. */
  mappings: WasteMapping[];
  onChange: (mappings: WasteMapping[]) => void;
}

export function SummaryMappings({
  summaries,
  mappings,
  onChange,
}: SummaryMappingsProps): ReactElement {
  const { t } = useTranslation();
  const [editedGroup, setEditedGroup] = useState<SummaryGroup>();

  const getTypes = (group: SummaryGroup): WasteType[] =>
    mappings.find(({ text }) => text === group.title)?.types ?? group.types;

  function selectType(group: SummaryGroup, type: WasteType, isSelected: boolean): void {
    const types = setIncluded(getTypes(group), type, isSelected);
    const texts = new Set(group.texts);
    onChange([
      ...mappings.filter(({ text }) => !texts.has(text)),
      ...group.texts.map(text => ({ text, types })),
    ]);
  }

  const closeSheet = (): void => setEditedGroup(undefined);

  return (
    <>
      <SectionTitle title={t('imports.waste.summaries')} />
      <Text variant="secondary" color="textSecondary">
        {t('imports.waste.summariesHint')}
      </Text>
      <CappedListGroup
        items={groupSummaries(summaries)}
        renderRow={group => (
          <SummaryRow group={group} types={getTypes(group)} onPress={() => setEditedGroup(group)} />
        )}
      />
      {editedGroup && (
        <Sheet
          isOpen
          title={t('imports.waste.typeQuestion')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <Text color="textSecondary">
            {t('imports.waste.typeHint', { text: editedGroup.title })}
          </Text>
          <ListGroup>
            {zWasteType.options.map(type => (
              <CheckboxRow
                key={type}
                {...wasteStyles[type]}
                title={t(`waste.types.${type}`)}
                value={getTypes(editedGroup).includes(type)}
                onChange={isSelected => selectType(editedGroup, type, isSelected)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
