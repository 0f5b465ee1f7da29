import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { VillagePicker } from '../../../components/VillagePicker';
import { PortalOfflineBanner } from '../PortalOfflineBanner';
import { SyncPlaceholder } from '../SyncPlaceholder';
import { CollectionDayRow } from './CollectionDayRow';
import { FeedRow } from './FeedRow';
import { NextCollectionCard } from './NextCollectionCard';
import { ReminderRow } from './ReminderRow';
import { useWasteCalendar } from './useWasteCalendar';
import { VillageButton } from './VillageButton';

const FOLLOWING_DAY_COUNT = 4;

/** The next dates of the resident's village, or in their place the question for the village. */
export function WasteOverview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, village, days } = useWasteCalendar();
  const [nextDay, ...followingDays] = days;

  if (!status.syncedAt) {
    return <SyncPlaceholder status={status} />;
  }
  if (!village) {
    return (
      <>
        <SectionTitle title={t('waste.village.question')} />
        <VillagePicker />
      </>
    );
  }
  return (
    <>
      <PortalOfflineBanner status={status} />
      <SectionTitle title={t('waste.calendar')} trailing={<VillageButton village={village} />} />
      {nextDay ? (
        <NextCollectionCard day={nextDay} />
      ) : (
        <Notice
          icon="calendar-blank-outline"
          title={t('waste.empty.title')}
          message={t('waste.empty.message', { village: village.name })}
        />
      )}
      {followingDays.length > 0 && (
        <ListGroup>
          {followingDays.slice(0, FOLLOWING_DAY_COUNT).map(day => (
            <CollectionDayRow key={day.date} day={day} />
          ))}
          <ListRow
            title={t('waste.allDates')}
            onPress={() => navigation.navigate('WasteCalendar')}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ReminderRow />
        <FeedRow village={village} />
      </ListGroup>
    </>
  );
}
