import type { ReactElement } from 'react';

import { OfflineState } from '../../components/OfflineState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useContainer } from '../../hooks/useContainer';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Stands in for the municipality's texts until the first sync has stored them. */
export function MunicipalityPlaceholder(): ReactElement {
  const { lifecycle } = useContainer();
  return useIsOnline() ? <SkeletonRows /> : <OfflineState onRetry={lifecycle.sync.emit} />;
}
