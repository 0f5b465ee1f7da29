import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../../components/ChipRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { listImportRows, type ImportRowFilter } from '../../../domain/imports';
import type { ImportRow } from '../../../services/api/generated';
import { zImportOutcome } from '../../../services/api/generated/zod.gen';
import { CappedListGroup } from './CappedListGroup';
import { ImportRowView } from './ImportRowView';

export function ImportRows({ rows }: { rows: ImportRow[] }): ReactElement | null {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState<ImportRowFilter>('all');

  if (rows.length === 0) {
    return null;
  }
  const outcomes = zImportOutcome.options.filter(outcome =>
    rows.some(row => row.outcome === outcome),
  );
  // A changed mapping can leave the selected outcome without rows.
  const filter = outcomes.find(outcome => outcome === selectedFilter) ?? 'all';

  return (
    <>
      <SectionTitle title={t('imports.rows')} />
      {outcomes.length > 1 && (
        <ChipRow<ImportRowFilter>
          wraps
          label={t('imports.rows')}
          options={[
            { value: 'all', label: t('directoryEditor.all') },
            ...outcomes.map(value => ({ value, label: t(`imports.outcomes.${value}`) })),
          ]}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
      <CappedListGroup
        key={filter}
        items={listImportRows(rows, filter)}
        renderRow={row => <ImportRowView row={row} />}
      />
    </>
  );
}
