import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useContainer } from '../../../hooks/useContainer';
import { useRemoteData } from '../../../hooks/useRemoteData';
import { useVillageNames } from '../../../hooks/useVillageNames';
import type { NewsControl } from './useDraftForm';

/** "To 412 phones in Millfield", without the number until it is known. */
export function useAudienceText(control: NewsControl): string {
  const { t } = useTranslation();
  const { news } = useContainer().manage;
  const [isUrgent, chosenIds] = useWatch({ control, name: ['isUrgent', 'villageIds'] });
  // An alert goes to every village.
  const villageIds = isUrgent ? [] : chosenIds;
  const villages = useVillageNames(villageIds) || t('newsEditor.push.allVillages');
  const audienceKey = villageIds.join();

  const { data } = useRemoteData(
    useCallback(async () => {
      const count = await news.fetchAudienceSize(audienceKey.split(',').filter(Boolean));
      return { audienceKey, count };
    }, [news, audienceKey]),
  );

  return data?.audienceKey === audienceKey
    ? t('newsEditor.push.audience', { count: data.count, villages })
    : t('newsEditor.push.unknownAudience', { villages });
}
