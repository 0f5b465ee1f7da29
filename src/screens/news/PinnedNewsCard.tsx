import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import { createStyles, spacing, useTheme } from '../../theme';
import { NewsByline } from './NewsByline';
import { NewsCard, type NewsCardProps } from './NewsCard';
import { NewsPicture } from './NewsPicture';

export const PINNED_CARD_HEIGHT = 216;

export function PinnedNewsCard({ item, onPress }: NewsCardProps): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useContainer().adapters.components;
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  const [image] = item.images;

  // Large text would cover the whole picture.
  if (!image || isLargeText) {
    return <NewsCard isPinned item={item} onPress={onPress} />;
  }
  return (
    <Card isFlush onPress={onPress} style={styles.card} contentStyle={styles.content}>
      <NewsPicture url={image.thumbUrl} style={StyleSheet.absoluteFill} />
      <Badge tone="accent" icon="pin" label={t('news.pinned')} style={styles.badge} />
      <View>
        <Gradient colors={[colors.mediaScrimClear, colors.mediaScrim]} style={styles.fade} />
        <View style={styles.texts}>
          <NewsByline isOnPicture item={item} />
          <Text variant="title" color="onMedia">
            {item.title}
          </Text>
          <Text variant="secondary" color="onMedia" numberOfLines={1}>
            {item.teaser}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderWidth: 0 },
  content: { minHeight: PINNED_CARD_HEIGHT, justifyContent: 'space-between' },
  badge: { margin: 14, marginBottom: spacing.xxl },
  fade: { height: 56 },
  texts: { gap: 2, paddingHorizontal: 14, paddingBottom: 14, backgroundColor: colors.mediaScrim },
}));
