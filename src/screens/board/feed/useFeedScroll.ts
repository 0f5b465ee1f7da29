import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isAuthor } from '../../../domain/posts';
import { useContainer } from '../../../hooks/useContainer';

/** A reader who has scrolled less than this, in points, is at the top. */
const TOP_THRESHOLD = 80;

/** A post at the upper edge and the distance by which it is scrolled out. */
interface ScrollAnchor {
  id: string;
  viewOffset: number;
}

interface FeedScroll {
  listRef: RefObject<FlashListRef<string> | null>;
  hasNewPosts: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToTop: () => void;
}

/**
 * Keeps a scroll position for each `listKey`. When a post arrives above `ids`, it scrolls up for a
 * reader at the top or for the post's author, and otherwise reports `hasNewPosts`.
 */
export function useFeedScroll(listKey: string, ids: string[]): FeedScroll {
  const { board, session } = useContainer();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<string>>(null);
  /** A list that is at its top has no entry. */
  const anchors = useRef(new Map<string, ScrollAnchor>());
  const previous = useRef({ listKey, ids });
  const [listKeyWithNewPosts, setListKeyWithNewPosts] = useState<string>();

  useLayoutEffect(() => {
    const anchor = anchors.current.get(listKey);
    const index = anchor ? ids.indexOf(anchor.id) : -1;
    if (listKey === previous.current.listKey) {
      return;
    }
    if (anchor && index >= 0) {
      void listRef.current?.scrollToIndex({
        index,
        viewOffset: anchor.viewOffset,
        animated: false,
      });
    } else {
      anchors.current.delete(listKey);
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [listKey, ids]);

  useEffect(() => {
    const { listKey: previousKey, ids: previousIds } = previous.current;
    previous.current = { listKey, ids };
    const topPost = board.posts.getState().items[ids[0] ?? ''];
    if (listKey !== previousKey || !topPost || topPost.id === previousIds[0]) {
      return;
    }
    const isNew = !previousIds.includes(topPost.id);
    if (
      !anchors.current.has(listKey) ||
      (isNew && isAuthor(topPost, session.getState().user?.id))
    ) {
      listRef.current?.scrollToTop({ animated: false });
    } else if (isNew) {
      setListKeyWithNewPosts(listKey);
    }
  }, [listKey, ids, board, session]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    const offset = nativeEvent.contentOffset.y;
    if (!list || offset < TOP_THRESHOLD) {
      anchors.current.delete(listKey);
      setListKeyWithNewPosts(undefined);
      return;
    }
    const index = list.getFirstVisibleIndex();
    const id = ids[index];
    const layout = list.getLayout(index);
    if (id && layout) {
      anchors.current.set(listKey, {
        id,
        viewOffset: offset - list.getFirstItemOffset() - layout.y,
      });
    }
  }

  return {
    listRef,
    handleScroll,
    hasNewPosts: listKeyWithNewPosts === listKey,
    scrollToTop: () => listRef.current?.scrollToTop({ animated: !isMotionReduced }),
  };
}
