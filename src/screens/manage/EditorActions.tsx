import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { Post } from '../../services/api/generated';
import { HideSheet } from './flagged/HideSheet';
import { useShowPost } from './flagged/useShowPost';
import { getUpdateTitle } from './reports/getUpdateTitle';
import { StatusSheet } from './reports/StatusSheet';
import { useForwardReport } from './reports/useForwardReport';

/** What an editor can do on a post's detail screen. */
export function EditorActions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const forwardReport = useForwardReport(post);
  const showing = useShowPost(post);
  const [openSheet, setOpenSheet] = useState<'status' | 'hide'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { id, report, hiding, visibility } = post;

  return (
    <>
      <SectionTitle title={t('manage.editorActions')} />
      <ListGroup>
        {report && (
          <ListRow
            icon="message-reply-text-outline"
            tone="amber"
            title={getUpdateTitle(t, report)}
            subtitle={t(`board.statuses.${report.status}`)}
            onPress={() => setOpenSheet('status')}
          />
        )}
        {report && !report.withdrawn && (
          <ListRow
            icon="share-outline"
            tone="blue"
            title={t('manage.reports.forward')}
            subtitle={t('manage.reports.forwardHint')}
            onPress={forwardReport}
          />
        )}
        {visibility === 'hidden' && (
          <ListRow
            icon="eye-check-outline"
            tone="green"
            title={t('manage.flagged.restorePost')}
            disabled={showing.isRunning}
            onPress={showing.run}
          />
        )}
        {!hiding?.reason && (
          <ListRow
            isDestructive
            icon="eye-off-outline"
            title={t('manage.flagged.hidePost')}
            onPress={() => setOpenSheet('hide')}
          />
        )}
      </ListGroup>
      {report && openSheet === 'status' && (
        <StatusSheet postId={id} report={report} onClose={closeSheet} />
      )}
      {openSheet === 'hide' && <HideSheet postId={id} onClose={closeSheet} />}
    </>
  );
}
