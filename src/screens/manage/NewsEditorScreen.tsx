import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FailureState } from '../../components/FailureState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { useContainer } from '../../hooks/useContainer';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRemoteData } from '../../hooks/useRemoteData';
import type { ScreenProps } from '../../navigation/types';
import { NEW_ITEM_KEY } from '../../stores/manage/createNewsDraftStore';
import { radii } from '../../theme';
import { NewsEditor } from './editor/NewsEditor';

export function NewsEditorScreen({ route }: ScreenProps<'NewsEditor'>): ReactElement {
  const id = route.params?.id;
  return id ? <StoredItemEditor key={id} id={id} /> : <NewsEditor draftKey={NEW_ITEM_KEY} />;
}

/** Opens unsaved work at once. Otherwise it loads the latest version first, if it can. */
function StoredItemEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { news } = useContainer().manage;
  const isOnline = useIsOnline();
  const listedItem = useStore(news.list, state => state.items[id]);
  const { data, error, reload } = useRemoteData(useCallback(() => news.fetchItem(id), [news, id]));
  const item = data ?? (isOnline ? undefined : listedItem);
  const [isReady, setIsReady] = useState(() => id in news.drafts.getState().drafts);
  if (item && !isReady) {
    setIsReady(true);
  }

  if (isReady) {
    return <NewsEditor draftKey={id} item={item} />;
  }
  return (
    <Screen>
      <ScreenHeader leading="close" title={t('newsEditor.editTitle')} />
      <ScreenContent>
        {error ? (
          <FailureState error={error} offlineMessage={t('manage.offline')} onRetry={reload} />
        ) : (
          <Skeleton>
            <SkeletonLine variant="display" width={80} />
            <SkeletonBlock height={52} radius={radii.input} />
            <SkeletonLine variant="display" width={80} />
            <SkeletonBlock height={160} radius={radii.input} />
          </Skeleton>
        )}
      </ScreenContent>
    </Screen>
  );
}
