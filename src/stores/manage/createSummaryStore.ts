import { createStore, type StoreApi } from 'zustand';

import { toApiError, type ApiError } from '../../services/api/ApiError';
import type { ManageSummary } from '../../services/api/generated';
import { createSerialTask } from '../../utils/createSerialTask';
import type { Core } from '../createCore';
import { selectIsEditor } from '../createSessionStore';
import { onEditorChange } from './onEditorChange';

export interface SummaryState {
  summary?: ManageSummary;
  syncedAt?: string;
  /** The failure of the latest request. */
  error?: ApiError;
  /** Does nothing unless an editor is signed in. Never rejects. */
  refresh: () => Promise<void>;
}

export type SummaryStore = StoreApi<SummaryState>;

export function createSummaryStore({
  api,
  clock,
  lifecycle,
  realtime,
  session,
}: Core): SummaryStore {
  const isEditor = (): boolean => selectIsEditor(session.getState());

  const refresh = createSerialTask(async () => {
    if (!isEditor()) {
      return;
    }
    try {
      const { data: summary } = await api.getManageSummary();
      if (isEditor()) {
        store.setState({ summary, syncedAt: clock.now().toISOString(), error: undefined });
      }
    } catch (cause) {
      if (isEditor()) {
        store.setState({ error: toApiError(cause) });
      }
    }
  });
  const store = createStore<SummaryState>(() => ({ refresh }));

  lifecycle.sync.subscribe(refresh);
  realtime.onEvent('notification:new', () => void refresh());
  onEditorChange(session, () => store.setState({ refresh }, true));
  return store;
}

/** The number of new reports and flagged posts. */
export function selectWaitingCount({ summary }: SummaryState): number {
  return summary ? summary.reportCounts.received + summary.flaggedPostCount : 0;
}
