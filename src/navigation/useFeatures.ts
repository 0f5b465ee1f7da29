import { useStore } from 'zustand';

import { useContainer } from '../hooks/useContainer';
import { selectIsEditor } from '../stores/createSessionStore';
import { features } from './features';
import type { FeatureRoutes } from './types';

/** The features that the current user may open. */
export function useFeatures(): FeatureRoutes[] {
  const isEditor = useStore(useContainer().session, selectIsEditor);
  return features.filter(feature => isEditor || !feature.isForEditors);
}
