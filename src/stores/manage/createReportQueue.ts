import type {
  Post,
  PostOrder,
  ReportStatus,
  ReportStatusInput,
} from '../../services/api/generated';
import type { PostStore } from '../board/createPostStore';
import type { Core } from '../createCore';
import { createManagedList, type ManagedListStore } from './createManagedList';
import type { SummaryStore } from './createSummaryStore';
import { onEditorChange } from './onEditorChange';

const EXPORT_DIRECTORY = 'report-exports';
/** Decoding the response drops it, and without it Excel misreads UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface ReportQuery {
  status: ReportStatus;
  order: PostOrder;
}

/** Each action rejects with the API's error. */
export interface ReportQueue {
  list: ManagedListStore<Post, ReportQuery>;
  updateReport: (id: string, input: ReportStatusInput) => Promise<void>;
  /** Opens the share sheet with all reports as a CSV file called `baseName`. */
  exportReports: (baseName: string) => Promise<void>;
}

export function createReportQueue(
  core: Core,
  posts: PostStore,
  summary: SummaryStore,
): ReportQueue {
  const { api, session } = core;
  const { files, share } = core.adapters;
  const list = createManagedList<Post, ReportQuery>(core, {
    getId: post => post.id,
    fetchPage: async (query, cursor, signal) =>
      (await api.listManagedReports({ query: { ...query, cursor }, signal })).data,
  });

  // The receiving app may read an export after the share sheet has closed, so it is removed later.
  async function removeExports(): Promise<void> {
    const exports = await files.list(EXPORT_DIRECTORY);
    await Promise.all(exports.map(({ name }) => files.remove(name)));
  }
  onEditorChange(session, () => void Promise.allSettled([removeExports()]));

  return {
    list,
    async updateReport(id, input) {
      const { data: post } = await api.setReportStatus({ path: { id }, body: input });
      const { items, putItems, removeItems } = list.getState();
      if (items[id]?.report?.status === input.status) {
        putItems([post]);
      } else {
        removeItems([id]);
      }
      posts.getState().receivePost(post);
      void summary.getState().refresh();
    },
    async exportReports(baseName) {
      const { data: csv } = await api.exportReports();
      const name = `${EXPORT_DIRECTORY}/${baseName}`;
      await files.writeText(name, csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv);
      await share.shareFile(name, 'text/csv');
    },
  };
}
