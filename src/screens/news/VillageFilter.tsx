import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChipRow } from '../../components/ChipRow';
import { useContainer } from '../../hooks/useContainer';
import { useOwnVillageName } from '../../hooks/useOwnVillageName';

/** Switches between the resident's village and all. Renders nothing until a village is chosen. */
export function VillageFilter(): ReactElement | null {
  const { t } = useTranslation();
  const { news } = useContainer();
  const showsAllVillages = useStore(news.store, state => state.showsAllVillages);
  const villageName = useOwnVillageName();

  if (!villageName) {
    return null;
  }
  return (
    <ChipRow
      wraps
      label={t('news.villages')}
      options={[
        { value: false, label: villageName, icon: 'map-marker-outline' },
        { value: true, label: t('news.allVillages') },
      ]}
      value={showsAllVillages}
      onChange={value => news.store.setState({ showsAllVillages: value })}
    />
  );
}
