import { useDeferredValue, useMemo } from 'react';

import { getDraftLocation, type Draft } from '../../domain/draft';
import { findSimilarReports, indexReports, type SimilarReport } from '../../domain/similarReports';
import { useOpenReports } from '../../hooks/useOpenReports';

/** Searches the cached open reports, so it works offline and the draft stays on the phone. */
export function useSimilarReports(draft: Draft): SimilarReport[] {
  const openReports = useOpenReports();
  const index = useMemo(() => indexReports(openReports), [openReports]);
  const { category } = draft;
  const text = useDeferredValue(draft.text);
  const location = getDraftLocation(draft);

  return useMemo(
    () => findSimilarReports(index, { category, text, location }),
    [index, category, text, location],
  );
}
