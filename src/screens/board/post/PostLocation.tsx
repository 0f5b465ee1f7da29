import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { tileManifest } from '../../../config/tileManifest';
import { isWithinBounds } from '../../../domain/geography';
import type { Location } from '../../../services/api/generated';
import { EnlargeIcon } from './EnlargeIcon';
import { LocationMap } from './LocationMap';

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
      <LocationMap location={location} isInteractive={false} style={styles.map} />
      <EnlargeIcon />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
});
