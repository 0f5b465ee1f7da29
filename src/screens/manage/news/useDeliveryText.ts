import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useContainer } from '../../../hooks/useContainer';
import { useRemoteData } from '../../../hooks/useRemoteData';

const REFRESH_INTERVAL_MS = 30_000;

/** "Delivered to 3 of 412" for an item whose push was sent. Undefined until it has loaded. */
export function useDeliveryText(id: string): string | undefined {
  const { t } = useTranslation();
  const { news } = useContainer().manage;
  const { data, reload } = useRemoteData(useCallback(() => news.fetchDelivery(id), [news, id]));
  const isPending = data !== undefined && data.deliveredCount < data.deviceCount;

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const timer = setInterval(() => void reload(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPending, reload]);

  return data && t('manage.news.delivered', data);
}
