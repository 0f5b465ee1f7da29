import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getPublishTime, isUnread } from '../../domain/news';
import { useContainer } from '../../hooks/useContainer';
import { useTime } from '../../hooks/useTime';
import { useVillageNames } from '../../hooks/useVillageNames';
import type { NewsItem } from '../../services/api/generated';
import { spacing, useTheme } from '../../theme';

interface NewsBylineProps {
  item: NewsItem;
  isOnPicture?: boolean;
}

/** "● New · Yesterday · Millfield". */
export function NewsByline({ item, isOnPicture = false }: NewsBylineProps): ReactElement {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const { now, timeZone, formatDay, formatDayAndTime } = useTime();
  const isNew = useStore(useContainer().news.store, ({ readIds }) => isUnread(item, readIds, now));
  const villageNames = useVillageNames(item.villageIds);

  const { date } = timeZone.toWallClock(getPublishTime(item));
  const isToday = date === timeZone.toWallClock(now).date;
  const day = isToday ? formatDayAndTime(getPublishTime(item)) : formatDay(date);
  const markColor = isOnPicture ? 'accent' : 'link';

  return (
    <View style={styles.row}>
      {isNew && (
        <View style={[styles.mark, { height: typography.caption.lineHeight }]}>
          <Icon name="circle" size={typography.caption.fontSize - 2} color={markColor} />
        </View>
      )}
      <Text variant="caption" color={isOnPicture ? 'onMedia' : 'textMuted'}>
        {isNew && (
          <Text variant="captionBold" color={markColor}>
            {t('news.unread')}
          </Text>
        )}
        {isNew && ' · '}
        {[day, villageNames].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  mark: { justifyContent: 'center' },
});
