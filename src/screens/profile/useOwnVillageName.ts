import { useStore } from 'zustand';

import { useContainer } from '../../hooks/useContainer';
import { useVillageNames } from '../../hooks/useVillageNames';

/** Empty until the resident has chosen a village. */
export function useOwnVillageName(): string {
  const villageId = useStore(useContainer().settings, state => state.villageId);
  return useVillageNames(villageId ? [villageId] : []);
}
