import { useNavigation } from '@react-navigation/native';
import { max } from 'date-fns/max';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { useTime } from '../../../hooks/useTime';
import type { Category, DirectoryEntry } from '../../../services/api/generated';
import { createStyles, spacing, useTheme } from '../../../theme';
import { DateTile } from '../DateTile';
import { describeEventTime } from '../describeEventTime';
import { OpeningBadge } from '../OpeningBadge';

interface EntryCardProps {
  entry: DirectoryEntry;
  category?: Category;
}

export const EntryCard = memo(function EntryCard({
  entry,
  category,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now, timeZone, formatDate } = useTime();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { id, name, description, address, event } = entry;
  const summary = event
    ? [describeEventTime(event, { t, timeZone, formatDate }).summary, address?.split(',')[0]]
        .filter(Boolean)
        .join(' · ')
    : description.replace(/\s+/g, ' ') || address;

  return (
    <Card onPress={() => navigation.navigate('EntryDetail', { id })} contentStyle={styles.card}>
      {/* An event that is running stands under today's date. */}
      {event && <DateTile date={timeZone.toWallClock(max([event.start, now])).date} />}
      {!event && category && !isLargeText && (
        <IconCircle icon={category.icon} tone={category.color} size={44} />
      )}
      <View style={styles.texts}>
        <Text variant="heading">{name}</Text>
        {summary ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 3 : 2}>
            {summary}
          </Text>
        ) : null}
        <OpeningBadge schedule={entry} />
      </View>
    </Card>
  );
});

const useStyles = createStyles(({ isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: 14,
  },
  texts: {
    flex: isLargeText ? undefined : 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 2,
  },
}));
