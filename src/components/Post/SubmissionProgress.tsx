import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Submission } from '../../stores/compose/createSubmissionStore';
import { spacing } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function SubmissionProgress({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation();
  const { draft, progress } = submission;
  const label = t(
    progress < 1 ? `compose.sending.${draft.media.type}` : 'compose.sending.publishing',
  );
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="textMuted" style={styles.percent}>
          {t('compose.sending.percent', { percent: Math.round(progress * 100) })}
        </Text>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  percent: { flexShrink: 0 },
});
