import type {
  ImportCounts,
  ImportOutcome,
  ImportRow,
  WasteSummary,
  WasteType,
} from '../services/api/generated';

const MIN_GROUP_SIZE = 3;

export interface ImportReport {
  counts: ImportCounts;
  rows: ImportRow[];
}

export type ImportRowFilter = ImportOutcome | 'all';

/** Summaries that get one mapping. */
export interface SummaryGroup {
  /** The text of the first summary. */
  title: string;
  texts: string[];
  /** Sorted. */
  dates: string[];
  types: WasteType[];
}

export function countChanges({ counts }: ImportReport): number {
  return counts.added + counts.changed;
}

export function countOverwrites({ rows }: ImportReport): number {
  return rows.filter(row => row.overwritesManualEdit).length;
}

/** Rows that overwrite a manual edit come first, unchanged rows last, and the rest in file order. */
export function listImportRows(rows: ImportRow[], filter: ImportRowFilter): ImportRow[] {
  const getRank = (row: ImportRow): number =>
    row.overwritesManualEdit ? -1 : Number(row.outcome === 'unchanged');
  return rows
    .filter(row => filter === 'all' || row.outcome === filter)
    .sort((first, second) => getRank(first) - getRank(second));
}

/**
 * Groups summaries that differ only in digits, as they do when each contains its own date. A
 * summary with several dates stays separate, because its digits name a district or a bin size.
 */
export function groupSummaries(summaries: WasteSummary[]): SummaryGroup[] {
  const summariesByKey = new Map<string, WasteSummary[]>();
  for (const summary of summaries) {
    const key = summary.dates.length === 1 ? summary.text.replace(/\d+/g, '\0') : summary.text;
    const members = summariesByKey.get(key) ?? [];
    members.push(summary);
    summariesByKey.set(key, members);
  }
  return [...summariesByKey.values()]
    .flatMap(members => (members.length >= MIN_GROUP_SIZE ? [members] : members.map(one => [one])))
    .map(members => ({
      title: members[0]?.text ?? '',
      types: members[0]?.types ?? [],
      texts: members.map(member => member.text),
      dates: members.flatMap(member => member.dates).sort(),
    }));
}
