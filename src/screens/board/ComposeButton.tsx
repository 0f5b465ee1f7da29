import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SubmissionProgress } from '../../components/Post/SubmissionProgress';
import { useContainer } from '../../hooks/useContainer';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { floatingShadow, spacing } from '../../theme';

/** The floating "+". While a post is being sent, it shows the progress instead. */
export function ComposeButton(): ReactElement {
  const { t } = useTranslation();
  const { board, compose } = useContainer();
  const submission = useStore(compose.submissions, state => state.submission);
  const openCompose = useOpenCompose();
  const handlePress = (): void => openCompose(board.feed.getState().category);

  if (submission && submission.stage !== 'published') {
    return (
      <Card onPress={handlePress} style={[styles.floating, styles.progress]}>
        <SubmissionProgress submission={submission} />
      </Card>
    );
  }
  return (
    <IconButton
      variant="primary"
      icon="plus"
      label={t('board.newPost')}
      onPress={handlePress}
      style={styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: spacing.gutter, bottom: spacing.lg },
  progress: { left: spacing.gutter, boxShadow: floatingShadow },
});
