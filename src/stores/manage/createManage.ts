import type { Core } from '../createCore';
import { createSummaryStore, type SummaryStore } from './createSummaryStore';

export interface Manage {
  summary: SummaryStore;
}

export function createManage(core: Core): Manage {
  return { summary: createSummaryStore(core) };
}
