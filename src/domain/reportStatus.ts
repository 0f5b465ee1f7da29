import type { ReportStatus } from '../services/api/generated';

const nextStatuses: Record<ReportStatus, ReportStatus[]> = {
  received: ['in_progress', 'rejected'],
  in_progress: ['done', 'rejected'],
  done: [],
  rejected: [],
};

export function getNextStatuses(status: ReportStatus): ReportStatus[] {
  return nextStatuses[status];
}

export function isFinalStatus(status: ReportStatus): status is 'done' | 'rejected' {
  return nextStatuses[status].length === 0;
}

/** A rejection needs a reply, and so does an update that keeps the status. */
export function isReplyRequired(currentStatus: ReportStatus, newStatus: ReportStatus): boolean {
  return newStatus === 'rejected' || newStatus === currentStatus;
}
