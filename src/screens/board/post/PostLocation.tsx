import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { EnlargeIcon } from '../../../components/EnlargeIcon';
import { LocationMap } from '../../../components/Map/LocationMap';
import { tileManifest } from '../../../config/tileManifest';
import { isWithinBounds } from '../../../domain/geography';
import type { Location } from '../../../services/api/generated';

/** A still map, so that it does not catch the drags that scroll the post. */
export function PostLocation({ location }: { location: Location }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isWithinBounds(location, tileManifest.bounds)) {
    return null;
  }
  return (
    <Card
      isFlush
      aria-label={t('post.location.enlarge')}
      onPress={() => navigation.navigate('PostLocation', location)}
    >
      <LocationMap
        accessibilityLabel={t('post.location.map')}
        pinLabel={t('post.location.pin')}
        location={location}
        isInteractive={false}
        style={styles.map}
      />
      <EnlargeIcon />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
});
