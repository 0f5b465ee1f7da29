import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeartButton } from '../../components/Post/HeartButton';
import { SquareThumbnail } from '../../components/Post/SquareThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SimilarReport } from '../../domain/similarReports';
import { createStyles, radii, spacing } from '../../theme';
import { formatDistance } from '../../utils/formatDistance';

export function SimilarReportRow({ report }: { report: SimilarReport }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { post, distanceMeters } = report;
  const details = [
    distanceMeters === undefined
      ? t('compose.similar.matchingWords')
      : t('compose.similar.distance', { distance: formatDistance(distanceMeters, i18n.language) }),
    post.report && t(`board.statuses.${post.report.status}`),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('PostDetail', { id: post.id })}
        style={styles.summary}
      >
        {post.media && <SquareThumbnail media={post.media} />}
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {post.text}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <HeartButton post={post} />
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.md,
  },
  texts: { flexShrink: 1, gap: 2 },
}));
