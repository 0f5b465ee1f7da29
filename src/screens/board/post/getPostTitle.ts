import type { TFunction } from 'i18next';

import type { Post } from '../../../services/api/generated';

export function getPostTitle(t: TFunction, { report }: Post): string {
  return report ? t('post.reportTitle', { number: report.number }) : t('post.title');
}
