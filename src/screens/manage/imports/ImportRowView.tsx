import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { ImportRow } from '../../../services/api/generated';
import { outcomeStyles } from './outcomeStyles';

export function ImportRowView({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const outcome = t(`imports.outcomes.${row.outcome}`);

  return (
    <ListRow
      {...(row.overwritesManualEdit
        ? { icon: 'alert-outline', tone: 'red' }
        : outcomeStyles[row.outcome])}
      title={row.label || t('imports.unnamedRow')}
      subtitle={row.row ? t('imports.rowOutcome', { outcome, number: row.row }) : outcome}
      detail={
        <>
          {row.overwritesManualEdit && <Badge tone="red" label={t('imports.overwrite.badge')} />}
          {row.notes.map((note, index) => (
            <Text key={index} variant="secondary" color="textSecondary">
              {note}
            </Text>
          ))}
        </>
      }
    />
  );
}
