import type { LegalPage, LegalPageId } from '../services/api/generated';
import { useMunicipality } from './useMunicipality';

/** Undefined until the first sync; readable offline afterwards. */
export function useLegalPage(pageId: LegalPageId): LegalPage | undefined {
  return useMunicipality()?.legalPages.find(({ id }) => id === pageId);
}
