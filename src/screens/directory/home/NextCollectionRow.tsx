import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { RowProps } from '../../../components/RowContent';
import { wasteStyles } from '../../../components/wasteStyles';
import { countDays } from '../../../domain/wallClock';
import type { CollectionDay } from '../../../domain/waste';
import { useTime } from '../../../hooks/useTime';
import { spacing } from '../../../theme';
import { useWallClock } from '../useWallClock';
import { useWasteReminderTime } from '../useWasteReminderTime';
import { useWasteCalendar } from '../waste/useWasteCalendar';

/** The next collection in the resident's village, or an invitation to choose the village. */
export function NextCollectionRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useTime();
  const now = useWallClock();
  const reminderTime = useWasteReminderTime();
  const { village, days, hasCollections } = useWasteCalendar();
  const [nextDay] = days;

  function describeDay({ date, types }: CollectionDay): RowProps {
    const remindsTonight =
      reminderTime && now.time < reminderTime && countDays(now.date, date) === 1;
    const reminder = remindsTonight && t('waste.reminder.tonight', { time: reminderTime });
    return {
      icon: 'trash-can-outline',
      tone: types[0] && wasteStyles[types[0]].tone,
      title: t('waste.dayAndTypes', {
        day: formatDay(date),
        types: types.map(type => t(`waste.types.${type}`)).join(', '),
      }),
      subtitle: [village?.name, reminder].filter(Boolean).join(' · '),
    };
  }

  if (village ? !nextDay : !hasCollections) {
    return null;
  }
  const row: RowProps = nextDay
    ? describeDay(nextDay)
    : {
        icon: 'trash-can-outline',
        tone: 'green',
        title: t('waste.calendar'),
        subtitle: t('waste.chooseVillage'),
      };

  return (
    <Card isFlush style={styles.card}>
      <ListRow {...row} onPress={() => navigation.navigate('WasteDisposal')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
});
