import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Picture } from '../../../components/Picture';
import { getProminence, getPublishTime } from '../../../domain/news';
import { useTime } from '../../../hooks/useTime';
import { useVillageNames } from '../../../hooks/useVillageNames';
import type { NewsItem } from '../../../services/api/generated';
import { radii, spacing, useTheme } from '../../../theme';
import { useDeliveryText } from './useDeliveryText';

export function ManagedNewsCard({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { now, formatDayAndTime } = useTime();
  const navigation = useNavigation();
  const villageNames = useVillageNames(item.villageIds);
  const prominence = getProminence(item, now);
  const [image] = item.images;
  const time =
    item.status === 'draft'
      ? t('manage.news.edited', { time: formatDayAndTime(item.updatedAt) })
      : formatDayAndTime(getPublishTime(item));

  return (
    <Card isFlush>
      <ListRow
        leading={
          image &&
          !isLargeText && (
            <Picture uri={image.squareThumbUrl} radius={radii.image} style={styles.picture} />
          )
        }
        title={item.title}
        subtitle={[time, villageNames].filter(Boolean).join(' · ')}
        detail={
          <View style={styles.badges}>
            {prominence === 'alert' && (
              <Badge icon="alert-outline" tone="red" label={t('manage.news.alert')} />
            )}
            {prominence === 'pinned' && (
              <Badge icon="pin-outline" label={t('manage.news.pinned')} />
            )}
            {item.sendPush && !item.firstPublishedAt && (
              <Badge icon="bell-ring-outline" tone="blue" label={t('manage.news.withPush')} />
            )}
            {item.pushSent && <DeliveryBadge id={item.id} />}
          </View>
        }
        onPress={() => navigation.navigate('NewsEditor', { id: item.id })}
      />
    </Card>
  );
}

function DeliveryBadge({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const label = useDeliveryText(id) ?? t('manage.news.withPush');
  return <Badge icon="bell-check-outline" tone="blue" label={label} />;
}

const styles = StyleSheet.create({
  picture: { width: 56, height: 56 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
});
