import { useStore } from 'zustand';

import { useContainer } from './useContainer';
import { useVillageNames } from './useVillageNames';

/** Empty until the resident has chosen a village. */
export function useOwnVillageName(): string {
  const villageId = useStore(useContainer().settings, state => state.villageId);
  return useVillageNames(villageId ? [villageId] : []);
}
