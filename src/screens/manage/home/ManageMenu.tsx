import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useContainer } from '../../../hooks/useContainer';
import { useTime } from '../../../hooks/useTime';
import type { ManageSummary } from '../../../services/api/generated';
import { selectIsMaintainer } from '../../../stores/createSessionStore';
import { describeFlags, describeNews, describeReports } from './describeSummary';
import { WasteCalendarNotice } from './WasteCalendarNotice';

/** `summary` is undefined until it has loaded; the rows work without it. */
export function ManageMenu({ summary }: { summary: ManageSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  const { now, formatDate } = useTime();
  const navigation = useNavigation();
  const isMaintainer = useStore(useContainer().session, selectIsMaintainer);
  const lastWasteDate = summary?.wasteCalendarEndsOn;

  return (
    <>
      {isMaintainer && lastWasteDate && <WasteCalendarNotice lastDate={lastWasteDate} />}
      <ListGroup>
        <ListRow
          icon="newspaper-variant-outline"
          tone="amber"
          title={t('manage.news.title')}
          subtitle={summary && describeNews(t, summary)}
          onPress={() => navigation.navigate('ManagedNews')}
        />
        <ListRow
          icon="clipboard-list-outline"
          tone="blue"
          title={t('manage.reports.title')}
          subtitle={summary && describeReports(t, summary, now)}
          onPress={() => navigation.navigate('ReportQueue')}
        />
        <ListRow
          icon="flag-outline"
          tone="red"
          title={t('manage.flagged.title')}
          subtitle={summary && describeFlags(t, summary)}
          onPress={() => navigation.navigate('FlaggedPosts')}
        />
        {isMaintainer && (
          <ListRow
            icon="view-grid-outline"
            tone="teal"
            title={t('directoryEditor.directory.title')}
            subtitle={summary && t('directoryEditor.entryCount', { count: summary.entryCount })}
            onPress={() => navigation.navigate('ManagedDirectory')}
          />
        )}
        {isMaintainer && (
          <ListRow
            icon="trash-can-outline"
            tone="green"
            title={t('wasteEditor.title')}
            subtitle={
              lastWasteDate
                ? t('wasteEditor.home.datesUntil', { date: formatDate(lastWasteDate, 'longDate') })
                : summary && t('wasteEditor.home.noDates')
            }
            onPress={() => navigation.navigate('ManagedWaste')}
          />
        )}
        <ListRow
          icon="account-group-outline"
          tone="slate"
          title={t('manage.people.title')}
          subtitle={t('manage.home.people')}
          onPress={() => navigation.navigate('People')}
        />
        <ListRow
          icon="history"
          tone="violet"
          title={t('manage.log.title')}
          subtitle={t('manage.home.log')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListGroup>
    </>
  );
}
