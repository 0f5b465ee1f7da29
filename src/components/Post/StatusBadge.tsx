import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '../../services/api/generated';
import { Badge } from '../Badge';
import { statusStyles } from './postStyles';

/** "Hidden", "Withdrawn" or the status of a report. Any other post has no badge. */
export function StatusBadge({ post: { visibility, report } }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  if (visibility === 'hidden') {
    return <Badge label={t('post.hidden.badge')} icon="eye-off-outline" tone="red" />;
  }
  if (!report) {
    return null;
  }
  if (report.withdrawn) {
    return <Badge label={t('post.withdrawn.badge')} icon="undo-variant" tone="slate" />;
  }
  return <Badge label={t(`board.statuses.${report.status}`)} {...statusStyles[report.status]} />;
}
