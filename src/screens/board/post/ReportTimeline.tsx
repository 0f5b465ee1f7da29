import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { LinkedText } from '../../../components/LinkedText';
import { statusStyles } from '../../../components/Post/postStyles';
import { Text } from '../../../components/Text';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useTime } from '../../../hooks/useTime';
import type { Report, ReportHistoryEntry } from '../../../services/api/generated';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

const MARKER_SIZE = 30;

/** Every status that a report has had, oldest first, each with its official reply. */
export function ReportTimeline({ report: { history } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="list" aria-label={t('post.timeline.title')}>
        {history.map((entry, index) => (
          <TimelineEntry key={index} entry={entry} isLast={index === history.length - 1} />
        ))}
      </View>
    </Card>
  );
}

function TimelineEntry({
  entry,
  isLast,
}: {
  entry: ReportHistoryEntry;
  isLast: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTime();
  const { isLargeText } = useTheme();
  const openLink = useOpenLink();
  const styles = useStyles();

  return (
    <View role="listitem" style={styles.entry}>
      {!isLargeText && (
        <View style={styles.rail}>
          <IconCircle size={MARKER_SIZE} {...statusStyles[entry.status]} />
          {!isLast && <View style={styles.connector} />}
        </View>
      )}
      <View style={[styles.content, !isLast && styles.spaced]}>
        <Text variant="label">{t(`board.statuses.${entry.status}`)}</Text>
        <Text variant="caption" color="textMuted">
          {formatDayAndTime(entry.at)}
        </Text>
        {entry.officialReply ? (
          <View style={styles.reply}>
            <View style={styles.replyTitle}>
              <Icon name="check-decagram" size={16} color="amber" />
              <Text variant="captionBold" color="amber">
                {t('post.timeline.officialReply')}
              </Text>
            </View>
            <LinkedText variant="secondary" text={entry.officialReply} onOpenLink={openLink} />
          </View>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
  reply: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.amber.fill,
  },
  replyTitle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
