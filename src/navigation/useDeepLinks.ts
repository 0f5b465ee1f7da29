import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useContainer } from '../hooks/useContainer';
import { features } from './features';
import { parseDeepLink } from './parseDeepLink';
import type { RootParamList } from './types';

/** Pushes the screen of each deep link, so the tabs lie beneath it after a cold start too. */
export function useDeepLinks(navigation: NavigationContainerRef<RootParamList>): void {
  const { links } = useContainer().adapters;

  useEffect(() => {
    function openDeepLink(url: string | null): void {
      const route = url ? parseDeepLink(url, features) : undefined;
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    }

    void links.getInitialUrl().then(openDeepLink);
    return links.subscribe(openDeepLink);
  }, [links, navigation]);
}
