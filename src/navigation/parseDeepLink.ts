import { getStateFromPath } from '@react-navigation/native';

import type { PushTarget } from '../services/push/PushGateway';
import type { FeatureRoutes } from './types';

const SCHEME = 'belfry://';

export function formatDeepLink(target: PushTarget): string {
  if ('newsId' in target) {
    return `${SCHEME}news/${target.newsId}`;
  }
  return 'postId' in target ? `${SCHEME}posts/${target.postId}` : SCHEME + target.screen;
}

/** The screen that `url` names, or undefined if no feature has a matching `path`. */
export function parseDeepLink(
  url: string,
  features: FeatureRoutes[],
): { name: string; params?: object } | undefined {
  if (!url.startsWith(SCHEME)) {
    return undefined;
  }
  const paths = features
    .flatMap(feature => Object.entries(feature.screens))
    .flatMap(([name, { path }]) => (path ? [[name, path] as const] : []));
  return getStateFromPath(url.slice(SCHEME.length), { screens: Object.fromEntries(paths) })
    ?.routes[0];
}
