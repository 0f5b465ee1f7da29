import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTime } from '../../hooks/useTime';
import type { PagedListState } from '../../stores/collection/pagedList';
import { spacing } from '../../theme';

/** Shown while offline, unless nothing of `list` is cached: that has a state of its own. */
export function PostsOfflineBanner({ list }: { list: PagedListState }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoment } = useTime();
  if (useIsOnline() || (!list.syncedAt && list.ids.length === 0)) {
    return null;
  }
  const message = list.syncedAt
    ? t('board.offlineSince', { time: formatMoment(list.syncedAt) })
    : t('board.offlineSaved');
  return <OfflineBanner message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
