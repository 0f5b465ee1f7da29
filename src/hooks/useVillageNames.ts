import { useMunicipality } from './useMunicipality';

/** "Millfield, Ashgrove". Empty without `villageIds`, and until the first sync. */
export function useVillageNames(villageIds: string[]): string {
  const villages = useMunicipality()?.villages ?? [];
  return villages
    .filter(village => villageIds.includes(village.id))
    .map(village => village.name)
    .join(', ');
}
