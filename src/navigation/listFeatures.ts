import { features } from './features';
import type { FeatureRoutes } from './types';

export function listFeatures({ isEditor }: { isEditor: boolean }): FeatureRoutes[] {
  return features.filter(feature => isEditor || !feature.isForEditors);
}
