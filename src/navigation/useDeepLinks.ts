import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useContainer } from '../hooks/useContainer';
import { features } from './features';
import { formatDeepLink, parseDeepLink } from './parseDeepLink';
import type { RootParamList } from './types';

/**
 * Pushes the screen of each deep link and of each tapped notification, so the tabs lie beneath it
 * after a cold start too.
 */
export function useDeepLinks(navigation: NavigationContainerRef<RootParamList>): void {
  const { adapters, notifications } = useContainer();
  const { links } = adapters;

  useEffect(() => {
    function openDeepLink(url: string | null): void {
      const route = url ? parseDeepLink(url, features) : undefined;
      if (route) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    }

    void links.getInitialUrl().then(openDeepLink);
    const subscriptions = [
      links.subscribe(openDeepLink),
      notifications.onOpen(target => openDeepLink(formatDeepLink(target))),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, navigation, notifications]);
}
