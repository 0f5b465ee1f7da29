import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { OfflineBanner } from '../../components/OfflineBanner';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';

export function NewsOfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatMoment } = useTime();
  const syncedAt = useStore(useContainer().news.store, state => state.syncedAt);

  return (
    <OfflineBanner message={syncedAt && t('news.offline', { moment: formatMoment(syncedAt) })} />
  );
}
