import { useStore } from 'zustand';

import type { Municipality } from '../services/api/generated';
import { useContainer } from './useContainer';

/** Undefined until the first sync. */
export function useMunicipality(): Municipality | undefined {
  return useStore(useContainer().municipality, state => state.municipality);
}
