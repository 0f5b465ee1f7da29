import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { tileManifest } from '../../../config/tileManifest';
import { useContainer } from '../../../hooks/useContainer';
import type { MapProps } from '../../../platform/MapProps';
import type { Location } from '../../../services/api/generated';
import { useTheme } from '../../../theme';

interface LocationMapProps extends Pick<MapProps, 'isInteractive' | 'style'> {
  location: Location;
}

export function LocationMap({ location, ...props }: LocationMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Map } = useContainer().adapters.components;
  return (
    <Map
      accessibilityLabel={t('post.location.map')}
      center={location}
      zoom={tileManifest.maxZoom}
      pins={[
        { id: 'location', position: location, label: t('post.location.pin'), color: colors.danger },
      ]}
      {...props}
    />
  );
}
