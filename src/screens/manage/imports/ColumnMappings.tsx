import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import type { ColumnMapping, EntryField, ImportColumn } from '../../../services/api/generated';
import { zEntryField } from '../../../services/api/generated/zod.gen';
import { CappedListGroup } from './CappedListGroup';

const MAX_SAMPLE_LENGTH = 60;

interface ColumnMappingsProps {
  columns: ImportColumn[];
  /** The maintainer's corrections, which show before the next preview confirms them. */
  mappings: ColumnMapping[];
  onChange: (mappings: ColumnMapping[]) => void;
}

export function ColumnMappings({ columns, mappings, onChange }: ColumnMappingsProps): ReactElement {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<ImportColumn>();

  const getField = (column: ImportColumn): EntryField =>
    mappings.find(({ index }) => index === column.index)?.field ?? column.field;
  const getTitle = ({ header, index }: ImportColumn): string =>
    header || t('imports.directory.unnamedColumn', { number: index + 1 });

  function mapColumn({ index }: ImportColumn, field: EntryField): void {
    onChange([...mappings.filter(mapping => mapping.index !== index), { index, field }]);
  }

  return (
    <>
      <SectionTitle title={t('imports.directory.columns')} />
      <Text variant="secondary" color="textSecondary">
        {t('imports.directory.columnsHint')}
      </Text>
      <CappedListGroup
        items={columns}
        renderRow={column => (
          <ListRow
            title={getTitle(column)}
            subtitle={shortenSample(column.sample)}
            detail={
              <Badge
                icon={getField(column) === 'ignore' ? 'cancel' : 'arrow-right'}
                tone={getField(column) === 'ignore' ? 'slate' : 'teal'}
                label={t(`directoryEditor.fields.${getField(column)}`)}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        )}
      />
      {editedColumn && (
        <ChoiceSheet
          isOpen
          title={getTitle(editedColumn)}
          message={t('imports.directory.columnQuestion')}
          options={zEntryField.options.map(value => ({
            value,
            label: t(`directoryEditor.fields.${value}`),
          }))}
          value={getField(editedColumn)}
          onChange={field => mapColumn(editedColumn, field)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </>
  );
}

function shortenSample(sample: string): string {
  const characters = [...sample.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_SAMPLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SAMPLE_LENGTH).join('') + ellipsis;
}
