import type { TFunction } from 'i18next';

import { isFinalStatus } from '../../../domain/reportStatus';
import type { Report } from '../../../services/api/generated';

export function getUpdateTitle(t: TFunction, { number, status }: Report): string {
  return t(`manage.reports.${isFinalStatus(status) ? 'replyTitle' : 'updateTitle'}`, { number });
}
