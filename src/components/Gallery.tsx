import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Picture } from './Picture';
import { Text } from './Text';
import { ZoomView } from './ZoomView';

export interface GalleryImage {
  uri: string | undefined;
  fallbackUri?: string;
  description?: string;
}

interface GalleryProps {
  images: readonly GalleryImage[];
  initialIndex?: number;
  onClose: () => void;
}

/** Covers the screen while it is mounted. Each gesture has a button that does the same. */
export function Gallery({ images, initialIndex = 0, onClose }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const image = images[index];

  function moveBy(step: number): void {
    if (images[index + step]) {
      setIndex(index + step);
      setIsZoomed(false);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('common.gallery.title')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView
        style={[styles.gallery, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" variant="floating" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            variant="floating"
            label={t(isZoomed ? 'common.gallery.zoomOut' : 'common.gallery.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </View>
        <ZoomView key={index} isZoomed={isZoomed} onZoomChange={setIsZoomed} onSwipe={moveBy}>
          <Picture uri={undefined} {...image} resizeMode="contain" style={styles.picture} />
        </ZoomView>
        {image?.description ? (
          <Text
            aria-hidden
            variant="secondary"
            color="onMedia"
            align="center"
            numberOfLines={4}
            style={styles.description}
          >
            {image.description}
          </Text>
        ) : null}
        {images.length > 1 && (
          <View style={styles.bar}>
            <IconButton
              icon="chevron-left"
              variant="floating"
              label={t('common.gallery.previous')}
              disabled={index === 0}
              onPress={() => moveBy(-1)}
            />
            <Text aria-live="polite" variant="label" color="onMedia">
              {t('common.gallery.position', { position: index + 1, total: images.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              variant="floating"
              label={t('common.gallery.next')}
              disabled={index === images.length - 1}
              onPress={() => moveBy(1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gallery: { flex: 1, backgroundColor: colors.media },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  picture: { flex: 1, backgroundColor: colors.media },
  description: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
