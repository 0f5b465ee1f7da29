import { getStateFromPath } from '@react-navigation/native';

import type { FeatureRoutes } from './types';

const SCHEME = 'belfry://';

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
