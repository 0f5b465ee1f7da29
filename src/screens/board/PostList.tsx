import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { encodePostQuery, type PostQuery } from '../../domain/postQuery';
import { useContainer } from '../../hooks/useContainer';
import type { PagedListState } from '../../stores/collection/pagedList';
import { spacing } from '../../theme';
import { PostCard } from './PostCard';
import { PostListSkeleton } from './PostListSkeleton';
import { PostsOfflineBanner } from './PostsOfflineBanner';

/** Lets the last card scroll clear of the floating button and the home bar. */
const END_PADDING = 60;

interface PostListProps extends Pick<ScrollViewProps, 'onScroll'> {
  query: PostQuery;
  list: PagedListState;
  header?: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<string>>;
}

function renderPost({ item }: ListRenderItemInfo<string>): ReactElement {
  return <PostCard id={item} />;
}

export function PostList({
  query,
  list,
  header,
  emptyState,
  ...props
}: PostListProps): ReactElement {
  const { posts, refreshList } = useContainer().board;
  const listKey = encodePostQuery(query);
  // FlashList holds the first visible key in place, which must not carry over to another list.
  const getKey = useCallback((id: string) => listKey + id, [listKey]);

  return (
    <PagedList
      // A hardware keyboard can scroll only what it can focus, and the skeleton has no control.
      tabIndex={0}
      list={list}
      data={list.ids}
      keyExtractor={getKey}
      renderItem={renderPost}
      ListHeaderComponent={
        <>
          <PostsOfflineBanner list={list} />
          {header}
        </>
      }
      skeleton={<PostListSkeleton />}
      emptyState={emptyState}
      contentContainerStyle={styles.content}
      onRefresh={() => refreshList(query)}
      onLoadMore={() => posts.getState().loadMore(query)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: END_PADDING },
});
