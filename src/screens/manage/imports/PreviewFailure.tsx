import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { ApiError } from '../../../services/api/ApiError';
import { isEncodingError } from './isEncodingError';

export function PreviewFailure({ error }: { error: ApiError }): ReactElement {
  const { t } = useTranslation();
  const isEncoding = isEncodingError(error);
  const message = isEncoding ? t('imports.encoding.message') : getErrorMessage(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isEncoding ? 'format-letter-case' : 'file-alert-outline'}
      tone={isEncoding ? 'amber' : 'red'}
      title={t(isEncoding ? 'imports.encoding.title' : 'imports.previewFailed')}
      message={message}
    />
  );
}
