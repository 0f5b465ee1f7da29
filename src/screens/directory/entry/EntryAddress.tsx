import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { EnlargeIcon } from '../../../components/EnlargeIcon';
import { LocationMap } from '../../../components/Map/LocationMap';
import { SectionTitle } from '../../../components/SectionTitle';
import { tileManifest } from '../../../config/tileManifest';
import { isWithinBounds } from '../../../domain/geography';
import type { DirectoryEntry } from '../../../services/api/generated';
import { DetailLine } from './DetailLine';

/** The map is still, so that it does not catch the drags that scroll the entry. */
export function EntryAddress({ entry }: { entry: DirectoryEntry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, address, location } = entry;
  const hasMap = location && isWithinBounds(location, tileManifest.bounds);
  const addressLine = address ? <DetailLine icon="map-marker-outline" text={address} /> : null;
  if (!hasMap && !address) {
    return null;
  }

  return (
    <>
      <SectionTitle title={t('service.entry.address')} />
      {hasMap ? (
        <Card
          isFlush
          aria-label={t('service.entry.enlargeMap')}
          onPress={() => navigation.navigate('EntryLocation', { name, location })}
          footer={addressLine}
        >
          <LocationMap
            location={location}
            accessibilityLabel={t('service.entry.map', { name })}
            pinLabel={name}
            isInteractive={false}
            style={styles.map}
          />
          <EnlargeIcon />
        </Card>
      ) : (
        <Card isFlush>{addressLine}</Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
});
