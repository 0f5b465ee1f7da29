import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { hasCompletedSignIn } from '../domain/hasCompletedSignIn';
import { useContainer } from './useContainer';

/**
 * Returns a function that runs `action` at once for a signed-in resident. Anyone else gets the
 * sign-in screen first; `action` runs on the return from it, unless they left without signing in.
 */
export function useRequireSignIn(): (action: () => unknown) => void {
  const navigation = useNavigation();
  const { session } = useContainer();

  return useCallback(
    action => {
      const isSignedIn = (): boolean => hasCompletedSignIn(session.getState().user);
      if (isSignedIn()) {
        action();
        return;
      }
      // The second tap of a double tap must not queue the action again.
      if (!navigation.isFocused()) {
        return;
      }
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isSignedIn()) {
          action();
        }
      });
      navigation.navigate('SignIn');
    },
    [navigation, session],
  );
}
