import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CountBadge } from '../../components/CountBadge';
import { useContainer } from '../../hooks/useContainer';
import { selectWaitingCount } from '../../stores/manage/createSummaryStore';

export function ManageTabBadge(): ReactElement {
  const { summary } = useContainer().manage;
  // The badge mounts when an editor signs in, which emits no sync.
  useEffect(() => void summary.getState().refresh(), [summary]);
  return <CountBadge count={useStore(summary, selectWaitingCount)} />;
}
