import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BottomBar } from '../../../components/BottomBar';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { PIN_SIZE } from '../../../components/Map/PinIcon';
import { tileManifest } from '../../../config/tileManifest';
import { getBoundsCenter, getEnclosingBounds, isWithinBounds } from '../../../domain/geography';
import { getFittingZoom } from '../../../domain/mercator';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Location, Post } from '../../../services/api/generated';
import { useTheme } from '../../../theme';
import { Text } from '../../../components/Text';
import { MapLegend } from './MapLegend';

/** Enough of a report's text to tell the pins apart with a screen reader. */
const PIN_LABEL_LENGTH = 80;

type LocatedReport = Post & { location: Location };

export function isLocated(post: Post): post is LocatedReport {
  return post.location !== undefined && isWithinBounds(post.location, tileManifest.bounds);
}

/** `reports` must not be empty. */
export function ReportMap({ reports }: { reports: LocatedReport[] }): ReactElement {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { Map } = useContainer().adapters.components;
  const { width, height } = useWindowDimensions();
  // A report that arrives later must not move the camera.
  const [bounds] = useState(() => getEnclosingBounds(reports.map(report => report.location)));

  return (
    <>
      <Map
        isInteractive
        accessibilityLabel={t('board.map.label')}
        center={getBoundsCenter(bounds)}
        zoom={getFittingZoom(bounds, { width: width - PIN_SIZE, height: height / 2 })}
        pins={reports.map(({ id, category, location, text }) => ({
          id,
          position: location,
          label: `${t(`board.categories.${category}.title`)}: ${[...text].slice(0, PIN_LABEL_LENGTH).join('')}`,
          color: category === 'idea' ? colors.accent : colors.danger,
          onPress: () => navigation.navigate('PostDetail', { id }),
        }))}
        style={styles.map}
      />
      <BottomBar>
        {!isOnline && <OfflineBanner message={isLargeText ? undefined : t('board.offlineSaved')} />}
        <MapLegend reports={reports} />
        {!isLargeText && (
          <Text variant="secondary" color="textMuted" align="center">
            {t('board.map.hint')}
          </Text>
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
