import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useOwnVillageName } from '../../hooks/useOwnVillageName';
import { VillageSheet } from './VillageSheet';

export function VillageRow(): ReactElement {
  const { t } = useTranslation();
  const villageName = useOwnVillageName();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="home-map-marker"
        tone="teal"
        title={t('profile.village.title')}
        subtitle={villageName || t('profile.village.none')}
        onPress={() => setIsChoosing(true)}
      />
      <VillageSheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
