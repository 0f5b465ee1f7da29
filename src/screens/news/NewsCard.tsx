import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { NewsItem } from '../../services/api/generated';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { NewsByline } from './NewsByline';
import { NewsPicture } from './NewsPicture';

export const THUMBNAIL_SIZE = 88;
/** Below this window width, a smaller thumbnail leaves a long word its line. */
const NARROW_WIDTH = 360;

export interface NewsCardProps {
  item: NewsItem;
  onPress: () => void;
}

export function NewsCard({
  item,
  onPress,
  isPinned = false,
}: NewsCardProps & { isPinned?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const [image] = item.images;

  return (
    <Card onPress={onPress} contentStyle={styles.content}>
      <View style={styles.texts}>
        {isPinned && (
          <Badge tone="accent" icon="pin" label={t('news.pinned')} style={styles.badge} />
        )}
        <NewsByline item={item} />
        <Text variant="heading">{item.title}</Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 3 : 2}>
          {item.teaser}
        </Text>
      </View>
      {image && (
        <NewsPicture
          url={isLargeText ? image.thumbUrl : image.squareThumbUrl}
          aspectRatio={isLargeText ? 2 : 1}
          radius={radii.image}
          style={!isLargeText && [styles.thumbnail, width < NARROW_WIDTH && styles.narrowThumbnail]}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  content: { flexDirection: isLargeText ? 'column-reverse' : 'row', gap: spacing.md, padding: 14 },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  badge: { marginBottom: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, alignSelf: 'flex-start' },
  narrowThumbnail: { width: 64 },
}));
