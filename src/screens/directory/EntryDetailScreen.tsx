import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { LinkedText } from '../../components/LinkedText';
import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { ScreenProps } from '../../navigation/types';
import { AddToCalendarBar } from './entry/AddToCalendarBar';
import { ClosedPeriodNotices } from './entry/ClosedPeriodNotices';
import { ContactDetails } from './entry/ContactDetails';
import { EntryActions } from './entry/EntryActions';
import { EntryAddress } from './entry/EntryAddress';
import { EntryHeading } from './entry/EntryHeading';
import { OpeningHours } from './entry/OpeningHours';
import { useShareEntry } from './entry/useShareEntry';
import { PortalOfflineBanner } from './PortalOfflineBanner';
import { SyncPlaceholder } from './SyncPlaceholder';
import { useDirectory } from './useDirectory';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const shareEntry = useShareEntry();
  const directory = useDirectory();
  const entry = directory.entries.find(({ id }) => id === route.params.id);
  const category = directory.categories.find(({ id }) => id === entry?.categoryId);

  if (!entry || !category) {
    return (
      <Screen testID="entry-detail">
        <ScreenHeader title={t('service.title')} />
        <ScreenContent>
          {directory.syncedAt ? <NotFoundState /> : <SyncPlaceholder status={directory} />}
        </ScreenContent>
      </Screen>
    );
  }

  return (
    <Screen testID="entry-detail">
      <ScreenHeader
        title={category.title}
        actions={
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareEntry(entry)}
          />
        }
      />
      <ScreenContent>
        <PortalOfflineBanner status={directory} />
        <EntryHeading entry={entry} category={category} />
        {entry.description !== '' && (
          <LinkedText text={entry.description} color="textSecondary" onOpenLink={openLink} />
        )}
        <EntryActions entry={entry} category={category} />
        <ClosedPeriodNotices schedule={entry} />
        <OpeningHours entry={entry} />
        <EntryAddress entry={entry} />
        <ContactDetails entry={entry} />
      </ScreenContent>
      {entry.event && <AddToCalendarBar entryId={entry.id} />}
    </Screen>
  );
}
