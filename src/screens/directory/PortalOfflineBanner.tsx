import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTime } from '../../hooks/useTime';
import type { SyncStatus } from '../../stores/directory/createSnapshotCache';

interface PortalOfflineBannerProps {
  status: SyncStatus;
  style?: StyleProp<ViewStyle>;
}

/** Shows only while the cached content cannot be refreshed. */
export function PortalOfflineBanner({
  status: { syncedAt, error },
  style,
}: PortalOfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useTime();
  const isOnline = useIsOnline();
  if (!syncedAt || (isOnline && !error)) {
    return null;
  }
  const message = t('service.offline', { moment: formatMoment(syncedAt) });
  return <OfflineBanner message={message} style={style} />;
}
