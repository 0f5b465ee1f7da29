import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { tileManifest } from '../../config/tileManifest';
import { getBoundsCenter, getEnclosingBounds } from '../../domain/geography';
import { clusterPins, findSplittingZoom, type PinCluster } from '../../domain/pinClusters';
import type { MapPin, MapProps } from '../../platform/MapProps';
import { useTheme } from '../../theme';
import { PIN_SIZE } from './PinIcon';
import type { UpdateCamera } from './useMapCamera';

export interface MapMarker extends MapPin {
  /** The number of pins in a cluster; undefined for a single pin. */
  count?: number;
}

/** Returns the markers to draw at level `zoom`, with one counting marker for overlapping pins. */
export function useMarkers(
  { pins, onInseparablePinsPress }: Pick<MapProps, 'pins' | 'onInseparablePinsPress'>,
  zoom: number,
  updateCamera: UpdateCamera,
): MapMarker[] {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const clusters = useMemo(() => clusterPins(pins ?? [], zoom, PIN_SIZE), [pins, zoom]);

  function openCluster(cluster: PinCluster<MapPin>): void {
    const splittingZoom = findSplittingZoom(cluster, zoom, tileManifest.maxZoom, PIN_SIZE);
    if (splittingZoom === undefined) {
      onInseparablePinsPress?.(cluster.map(pin => pin.id));
    } else {
      const center = getBoundsCenter(getEnclosingBounds(cluster.map(pin => pin.position)));
      updateCamera(() => ({ center, zoom: splittingZoom }));
    }
  }

  return clusters.map(cluster =>
    cluster.length === 1
      ? cluster[0]
      : {
          ...cluster[0],
          count: cluster.length,
          label: t('map.cluster', { count: cluster.length }),
          color: colors.onFloating,
          onPress: () => openCluster(cluster),
        },
  );
}
