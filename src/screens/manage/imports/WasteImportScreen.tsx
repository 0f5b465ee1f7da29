import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Form/Field';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { setIncluded } from '../../../utils/setIncluded';
import { ImportScreen } from './ImportScreen';
import { SummaryMappings } from './SummaryMappings';

export function WasteImportScreen({ route }: ScreenProps<'WasteImport'>): ReactElement {
  const { t } = useTranslation();
  const { portalEditing } = useContainer();
  const villages = useMunicipality()?.villages ?? [];
  const [store] = useState(() => portalEditing.createWasteImport(route.params.villageId));
  const { options, preview, updatePreview } = useStore(store);

  function selectVillage(id: string, isSelected: boolean): void {
    const villageIds = setIncluded(options.villageIds, id, isSelected);
    void updatePreview({ options: { ...options, villageIds } });
  }

  return (
    <ImportScreen
      kind="waste"
      store={store}
      target={
        <Field
          label={t('imports.waste.villages')}
          labelVariant="section"
          error={options.villageIds.length === 0 ? t('imports.waste.noVillage') : undefined}
        >
          <View style={styles.villages}>
            {villages.map(({ id, name }) => {
              const isSelected = options.villageIds.includes(id);
              return (
                <Chip
                  key={id}
                  icon={isSelected ? 'check' : 'plus'}
                  label={name}
                  isSelected={isSelected}
                  onPress={() => selectVillage(id, !isSelected)}
                />
              );
            })}
          </View>
        </Field>
      }
      mapping={
        <SummaryMappings
          summaries={preview?.summaries ?? []}
          mappings={options.mappings ?? []}
          onChange={mappings => void updatePreview({ options: { ...options, mappings } })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  villages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
