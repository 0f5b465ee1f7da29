import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTime } from '../../hooks/useTime';
import type { ApiError } from '../../services/api/ApiError';

interface StaleDataNoticeProps {
  syncedAt: string | undefined;
  error: ApiError | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Explains why the data loaded at `syncedAt` is not current. Renders nothing while it is. */
export function StaleDataNotice({
  syncedAt,
  error,
  style,
}: StaleDataNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useTime();
  const isOnline = useIsOnline();
  if (!syncedAt) {
    return null;
  }
  if (!isOnline) {
    return (
      <OfflineBanner message={t('manage.stale', { time: formatMoment(syncedAt) })} style={style} />
    );
  }
  return error?.kind === 'rejected' ? (
    <Notice isAlert tone="red" message={error.message} style={style} />
  ) : null;
}
