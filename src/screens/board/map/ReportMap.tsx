import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { BottomBar } from '../../../components/BottomBar';
import { PIN_SIZE } from '../../../components/Map/PinIcon';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SquareThumbnail } from '../../../components/Post/SquareThumbnail';
import { Text } from '../../../components/Text';
import { tileManifest } from '../../../config/tileManifest';
import { getBoundsCenter, getEnclosingBounds, isWithinBounds } from '../../../domain/geography';
import { getFittingZoom } from '../../../domain/mercator';
import { useContainer } from '../../../hooks/useContainer';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Location, Post } from '../../../services/api/generated';
import { useTheme } from '../../../theme';
import { getPostTitle } from '../post/getPostTitle';
import { MapLegend } from './MapLegend';

const EXCERPT_LENGTH = 80;

type LocatedReport = Post & { location: Location };

export function isLocated(post: Post): post is LocatedReport {
  return post.location !== undefined && isWithinBounds(post.location, tileManifest.bounds);
}

function getExcerpt({ text }: Post): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '')
  );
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
  const [overlappingReports, setOverlappingReports] = useState<LocatedReport[]>([]);

  return (
    <>
      <Map
        isInteractive
        accessibilityLabel={t('board.map.label')}
        center={getBoundsCenter(bounds)}
        zoom={getFittingZoom(bounds, { width: width - 2 * PIN_SIZE, height: height / 2 })}
        pins={reports.map(report => ({
          id: report.id,
          position: report.location,
          label: `${t(`board.categories.${report.category}.title`)}: ${getExcerpt(report)}`,
          color: report.category === 'idea' ? colors.accent : colors.danger,
          onPress: () => navigation.navigate('PostDetail', { id: report.id }),
        }))}
        onInseparablePinsPress={ids =>
          setOverlappingReports(reports.filter(report => ids.includes(report.id)))
        }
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
      <ActionSheet
        isOpen={overlappingReports.length > 0}
        title={t('board.map.sameLocation')}
        actions={overlappingReports.map(report => ({
          title: getPostTitle(t, report),
          subtitle: getExcerpt(report),
          leading: report.media && <SquareThumbnail media={report.media} />,
          onPress: () => navigation.navigate('PostDetail', { id: report.id }),
        }))}
        onClose={() => setOverlappingReports([])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
