import type { AuditEntry } from '../../services/api/generated';
import type { Board } from '../board/createBoard';
import type { Core } from '../createCore';
import type { News } from '../news/createNews';
import { createManagedList, type ManagedListStore } from './createManagedList';
import { createModeration, type Moderation } from './createModeration';
import { createNewsEditing, type NewsEditing } from './createNewsEditing';
import { createPeople, type People } from './createPeople';
import { createReportQueue, type ReportQueue } from './createReportQueue';
import { createSummaryStore, type SummaryStore } from './createSummaryStore';

/** The town hall's data. None of it is persisted, except the news editor's unsaved work. */
export interface Manage {
  summary: SummaryStore;
  news: NewsEditing;
  reports: ReportQueue;
  moderation: Moderation;
  people: People;
  auditLog: ManagedListStore<AuditEntry, null>;
}

export function createManage(core: Core, news: News, { posts }: Board): Manage {
  const summary = createSummaryStore(core);

  return {
    summary,
    news: createNewsEditing(core, news, summary),
    reports: createReportQueue(core, posts, summary),
    moderation: createModeration(core, posts, summary),
    people: createPeople(core),
    auditLog: createManagedList<AuditEntry, null>(core, {
      getId: entry => entry.id,
      fetchPage: async (_, cursor, signal) =>
        (await core.api.listAuditLog({ query: { cursor }, signal })).data,
    }),
  };
}
