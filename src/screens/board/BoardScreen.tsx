import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useBoardSync } from '../../hooks/useBoardSync';
import { useContainer } from '../../hooks/useContainer';
import { useRaisedToasts } from '../../hooks/useRaisedToasts';
import { ComposeButton } from './ComposeButton';
import { Feed } from './feed/Feed';
import { FeedSearch } from './feed/FeedSearch';
import { TopicChips } from './feed/TopicChips';

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feed, syncTopics } = useContainer().board;
  const isSearchOpen = useStore(feed, state => state.search !== undefined);
  useBoardSync(syncTopics);
  useRaisedToasts();

  return (
    <Screen testID="board">
      <TabHeader
        title={t('board.title')}
        actions={
          <>
            <IconButton
              variant="muted"
              icon={isSearchOpen ? 'close' : 'magnify'}
              label={t(isSearchOpen ? 'board.search.close' : 'board.search.open')}
              onPress={() =>
                feed.getState().refineFilter({ search: isSearchOpen ? undefined : '' })
              }
            />
            <IconButton
              variant="muted"
              icon="map-outline"
              label={t('board.map.open')}
              showsLabel
              onPress={() => navigation.navigate('ReportMap')}
            />
          </>
        }
      >
        {isSearchOpen && <FeedSearch />}
        <TopicChips />
      </TabHeader>
      <Feed />
      <ComposeButton />
    </Screen>
  );
}
