import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useTime } from '../../../hooks/useTime';
import type { Category, DirectoryEntry } from '../../../services/api/generated';
import { spacing, useTheme } from '../../../theme';
import { describeEventTime } from '../describeEventTime';
import { OpeningBadge } from '../OpeningBadge';

interface EntryHeadingProps {
  entry: DirectoryEntry;
  category: Category;
}

export function EntryHeading({ entry, category }: EntryHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone, formatDate } = useTime();
  const { isLargeText } = useTheme();
  const eventTime = entry.event && describeEventTime(entry.event, { t, timeZone, formatDate });

  return (
    <>
      <View style={styles.row}>
        {!isLargeText && <IconCircle icon={category.icon} tone={category.color} size={60} />}
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {entry.name}
          </Text>
          <OpeningBadge schedule={entry} />
        </View>
      </View>
      {eventTime && (
        <Card isFlush>
          <ListRow
            icon="calendar-clock-outline"
            title={eventTime.days}
            subtitle={eventTime.hours}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
