import { useScrollToTop } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { encodePostQuery } from '../../../domain/postQuery';
import { floatingShadow, radii, spacing } from '../../../theme';
import { PostList } from '../PostList';
import { FeedEmptyState } from './FeedEmptyState';
import { TopicHeader } from './TopicHeader';
import { useFeed } from './useFeed';
import { useFeedScroll } from './useFeedScroll';

export function Feed(): ReactElement {
  const { t } = useTranslation();
  const { query, list } = useFeed();
  const { listRef, hasNewPosts, handleScroll, scrollToTop } = useFeedScroll(
    encodePostQuery(query),
    list.ids,
  );
  const { category, status, order } = query;
  useScrollToTop(listRef);

  return (
    <View style={styles.feed}>
      <PostList
        ref={listRef}
        query={query}
        list={list}
        header={category && <TopicHeader category={category} status={status} order={order} />}
        emptyState={<FeedEmptyState filter={query} />}
        onScroll={handleScroll}
      />
      {hasNewPosts && (
        <Button
          isCompact
          icon="arrow-up"
          label={t('board.newPosts')}
          onPress={scrollToTop}
          style={styles.newPosts}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1 },
  newPosts: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: floatingShadow,
  },
});
