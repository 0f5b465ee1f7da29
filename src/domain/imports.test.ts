import type { ImportRow, WasteSummary } from '../services/api/generated';
import { groupSummaries, listImportRows } from './imports';

function buildSummary(text: string, dates: string[]): WasteSummary {
  return { text, dates, types: ['paper'] };
}

function buildRow(label: string, overrides: Partial<ImportRow>): ImportRow {
  return { label, outcome: 'added', notes: [], overwritesManualEdit: false, ...overrides };
}

describe('groupSummaries', () => {
  it('groups summaries that each contain their own date', () => {
    const dates = ['2027-02-01', '2027-03-01', '2027-04-01'];
    const texts = ['Paper 1.2.', 'Paper 1.3.', 'Paper 1.4.'];
    const summaries = dates.map((date, index) => buildSummary(texts[index] ?? '', [date]));

    expect(groupSummaries(summaries)).toEqual([
      { title: 'Paper 1.2.', texts, dates, types: ['paper'] },
    ]);
  });

  it('keeps numbered districts separate', () => {
    const expected = ['Paper district 1', 'Paper district 2', 'Paper district 3'];
    const summaries = expected.map(text => buildSummary(text, ['2027-02-01', '2027-03-01']));

    expect(groupSummaries(summaries).map(group => group.title)).toEqual(expected);
  });
});

describe('listImportRows', () => {
  it('lists overwritten manual edits first and unchanged rows last', () => {
    const rows = [
      buildRow('unchanged', { outcome: 'unchanged' }),
      buildRow('added', {}),
      buildRow('overwritten', { outcome: 'changed', overwritesManualEdit: true }),
    ];

    const actual = listImportRows(rows, 'all').map(row => row.label);

    expect(actual).toEqual(['overwritten', 'added', 'unchanged']);
  });
});
