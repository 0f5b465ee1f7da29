import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { LinkedText } from '../../components/LinkedText';
import { ListGroup } from '../../components/ListGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { getProminence, getPublishTime } from '../../domain/news';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTime } from '../../hooks/useTime';
import { useVillageNames } from '../../hooks/useVillageNames';
import type { NewsItem } from '../../services/api/generated';
import { createStyles, radii, spacing } from '../../theme';
import { AlertLabel } from './AlertLabel';
import { AttachmentRow } from './AttachmentRow';
import { EnlargeablePicture } from './EnlargeablePicture';
import { NewsGallery } from './NewsGallery';

export const LEAD_PICTURE_RATIO = 390 / 272;

interface NewsArticleProps {
  item: NewsItem;
  /** Stands above the title. */
  notice?: ReactNode;
}

/** One item as residents read it, from edge to edge. Its parent scrolls. */
export function NewsArticle({ item, notice }: NewsArticleProps): ReactElement {
  const { t } = useTranslation();
  const { now, timeZone, formatDate } = useTime();
  const openLink = useOpenLink();
  const villageNames = useVillageNames(item.villageIds);
  const styles = useStyles();
  const [galleryIndex, setGalleryIndex] = useState<number>();
  const [leadImage, ...otherImages] = item.images;

  return (
    <View>
      {leadImage && (
        <EnlargeablePicture
          image={leadImage}
          aspectRatio={LEAD_PICTURE_RATIO}
          onPress={() => setGalleryIndex(0)}
        />
      )}
      <View style={[styles.body, leadImage && styles.overlapping]}>
        {notice}
        {item.urgentUntil && getProminence(item, now) === 'alert' && (
          <View style={styles.alert}>
            <AlertLabel urgentUntil={item.urgentUntil} color="red" />
          </View>
        )}
        <View style={styles.facts}>
          <Badge icon="map-marker-outline" label={villageNames || t('news.allVillages')} />
          <Text variant="caption" color="textMuted">
            {formatDate(timeZone.toWallClock(getPublishTime(item)).date, 'longDate')}
          </Text>
        </View>
        <Text selectable role="heading" variant="display">
          {item.title}
        </Text>
        <LinkedText text={item.body} color="textSecondary" onOpenLink={openLink} />

        {otherImages.length > 0 && (
          <SectionTitle title={t('news.pictures')} style={styles.section} />
        )}
        {otherImages.length > 0 && (
          <View style={styles.pictures}>
            {otherImages.map((image, index) => (
              <EnlargeablePicture
                key={image.id}
                image={image}
                aspectRatio={3 / 2}
                radius={radii.image}
                style={styles.picture}
                onPress={() => setGalleryIndex(index + 1)}
              />
            ))}
          </View>
        )}

        {item.attachments.length > 0 && (
          <SectionTitle title={t('news.attachments')} style={styles.section} />
        )}
        {item.attachments.length > 0 && (
          <ListGroup>
            {item.attachments.map(attachment => (
              <AttachmentRow key={attachment.id} attachment={attachment} />
            ))}
          </ListGroup>
        )}
      </View>
      {galleryIndex !== undefined && (
        <NewsGallery
          images={item.images}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, isLargeText }) => ({
  body: {
    gap: spacing.md,
    paddingTop: 20,
    paddingHorizontal: isLargeText ? spacing.gutter : 20,
    backgroundColor: colors.surface,
  },
  overlapping: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  alert: { padding: spacing.md, borderRadius: radii.input, backgroundColor: tones.red.fill },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  section: { marginTop: spacing.sm },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picture: { flexGrow: 1, flexBasis: '40%' },
}));
