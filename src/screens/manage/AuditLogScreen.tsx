import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import type { RowProps } from '../../components/RowContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import type { AuditAction, AuditEntry } from '../../services/api/generated';
import { zRole } from '../../services/api/generated/zod.gen';
import { ManagedList } from './ManagedList';

const actionStyles: Record<AuditAction, Pick<RowProps, 'icon' | 'tone'>> = {
  news_published: { icon: 'newspaper-variant-outline', tone: 'amber' },
  news_deleted: { icon: 'trash-can-outline', tone: 'red' },
  post_hidden: { icon: 'eye-off-outline', tone: 'red' },
  post_restored: { icon: 'eye-check-outline', tone: 'green' },
  post_kept: { icon: 'eye-check-outline', tone: 'green' },
  user_blocked: { icon: 'cancel', tone: 'red' },
  user_unblocked: { icon: 'account-check-outline', tone: 'green' },
  role_changed: { icon: 'shield-edit-outline', tone: 'violet' },
  entry_deleted: { icon: 'trash-can-outline', tone: 'red' },
  category_deleted: { icon: 'trash-can-outline', tone: 'red' },
  import_applied: { icon: 'file-import-outline', tone: 'teal' },
};

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { auditLog } = useContainer().manage;

  return (
    <Screen testID="audit-log">
      <ScreenHeader title={t('manage.log.title')} />
      <ManagedList
        store={auditLog}
        query={null}
        getId={entry => entry.id}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon="history"
            tone="violet"
            title={t('manage.log.empty.title')}
            message={t('manage.log.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTime();
  const role = entry.action === 'role_changed' ? zRole.safeParse(entry.detail).data : undefined;
  const detail = role ? t(`manage.people.roles.${role}`) : entry.detail;

  return (
    <Card isFlush>
      <ListRow
        {...actionStyles[entry.action]}
        title={t(`manage.log.actions.${entry.action}`)}
        subtitle={`${entry.actorName ?? t('manage.log.unknownActor')} · ${formatDayAndTime(entry.at)}`}
        detail={
          <>
            <Text variant="secondary">{entry.subject || t('manage.log.erasedSubject')}</Text>
            {detail ? (
              <Text variant="secondary" color="textSecondary">
                {detail}
              </Text>
            ) : null}
          </>
        }
      />
    </Card>
  );
}
