import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import type { CollectionDay } from '../../../domain/waste';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import { CollectionDayRow } from './CollectionDayRow';

interface CollectionMonthProps {
  /** `YYYY-MM`. */
  month: string;
  days: CollectionDay[];
}

export function CollectionMonth({ month, days }: CollectionMonthProps): ReactElement {
  const { formatDate } = useTime();
  return (
    <View style={styles.month}>
      <SectionTitle title={formatDate(`${month}-01`, 'monthAndYear')} />
      <ListGroup>
        {days.map(day => (
          <CollectionDayRow key={day.date} day={day} />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.sm },
});
