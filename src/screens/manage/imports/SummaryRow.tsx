import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { wasteStyles } from '../../../components/wasteStyles';
import type { SummaryGroup } from '../../../domain/imports';
import { useTime } from '../../../hooks/useTime';
import type { WasteType } from '../../../services/api/generated';
import { spacing } from '../../../theme';

interface SummaryRowProps {
  group: SummaryGroup;
  types: WasteType[];
  onPress: () => void;
}

export function SummaryRow({ group, types, onPress }: SummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useTime();
  const { title, texts, dates } = group;
  const [firstDate] = dates;
  const details = [
    texts.length > 1 && t('imports.waste.similarCount', { count: texts.length - 1 }),
    firstDate &&
      t('imports.waste.dateCount', {
        count: dates.length,
        date: formatDate(firstDate, 'dayWithYear'),
      }),
  ];

  return (
    <ListRow
      title={title || t('imports.unnamedRow')}
      subtitle={details.filter(Boolean).join(' · ')}
      detail={
        <View style={styles.badges}>
          {types.length === 0 && <Badge icon="cancel" label={t('directoryEditor.fields.ignore')} />}
          {types.map(type => (
            <Badge key={type} {...wasteStyles[type]} label={t(`waste.types.${type}`)} />
          ))}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
