import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollState {
  isScrolled: boolean;
  /** Spread these onto the scroll view or list. */
  scrollProps: Required<Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>>;
}

/** Whether the content has scrolled further than `threshold` points. */
export function useIsScrolled(threshold: number): ScrollState {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    scrollProps: {
      onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > threshold),
      scrollEventThrottle: 16,
    },
  };
}
