import type { ReactElement } from 'react';

import { tileManifest } from '../../config/tileManifest';
import { useContainer } from '../../hooks/useContainer';
import type { MapProps } from '../../platform/MapProps';
import type { Location } from '../../services/api/generated';
import { useTheme } from '../../theme';

interface LocationMapProps extends Pick<
  MapProps,
  'accessibilityLabel' | 'isInteractive' | 'style'
> {
  location: Location;
  pinLabel: string;
}

export function LocationMap({ location, pinLabel, ...props }: LocationMapProps): ReactElement {
  const { colors } = useTheme();
  const { Map } = useContainer().adapters.components;
  return (
    <Map
      center={location}
      zoom={tileManifest.maxZoom}
      pins={[{ id: 'location', position: location, label: pinLabel, color: colors.danger }]}
      {...props}
    />
  );
}
