import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useContainer } from './useContainer';

/** Keeps toasts above the floating button while the calling screen has the focus. */
export function useRaisedToasts(): void {
  const { setIsRaised } = useContainer().toasts.getState();
  useFocusEffect(
    useCallback(() => {
      setIsRaised(true);
      return () => setIsRaised(false);
    }, [setIsRaised]),
  );
}
