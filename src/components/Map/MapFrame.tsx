import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { tileManifest } from '../../config/tileManifest';
import type { Size } from '../../domain/mercator';
import type { MapProps } from '../../platform/MapProps';
import { createStyles, radii, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import type { UpdateCamera } from './useMapCamera';

interface MapFrameProps extends Pick<MapProps, 'accessibilityLabel' | 'isInteractive' | 'style'> {
  zoom: number;
  updateCamera: UpdateCamera;
  /** Called once the frame has been measured. */
  children: (viewport: Size) => ReactNode;
}

/** What both map implementations share: the label, the zoom buttons and the attribution. */
export function MapFrame({
  accessibilityLabel,
  isInteractive,
  style,
  zoom,
  updateCamera,
  children,
}: MapFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>();
  const zoomBy = (levels: number): void =>
    updateCamera(camera => ({ ...camera, zoom: Math.round(camera.zoom + levels) }));

  return (
    <View
      accessible={!isInteractive}
      role={isInteractive ? 'group' : 'img'}
      aria-label={accessibilityLabel}
      style={[styles.frame, !isInteractive && styles.still, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another one can measure 0.
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && children(viewport)}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <IconButton
            icon="plus"
            label={t('map.zoomIn')}
            disabled={zoom >= tileManifest.maxZoom}
            onPress={() => zoomBy(1)}
          />
          <View style={styles.divider} />
          <IconButton
            icon="minus"
            label={t('map.zoomOut')}
            disabled={zoom <= tileManifest.minZoom}
            onPress={() => zoomBy(-1)}
          />
        </View>
      )}
      {tileManifest.attribution !== '' && (
        <Text variant="caption" color="textSecondary" style={styles.attribution}>
          {tileManifest.attribution}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: tileManifest.backgroundColor },
  still: { pointerEvents: 'none' },
  zoomButtons: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.badge,
    backgroundColor: colors.surface,
  },
}));
