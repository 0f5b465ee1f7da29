import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SubmissionProgress } from '../../components/Post/SubmissionProgress';
import { hasContent } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import { useOpenCompose } from '../../hooks/useOpenCompose';
import { floatingShadow, spacing } from '../../theme';
import { useDraft } from '../compose/useDraft';

/** The floating "+" and a reminder of an unsent draft, or the progress of the post being sent. */
export function ComposeButton(): ReactElement {
  const { t } = useTranslation();
  const { board, compose } = useContainer();
  const submission = useStore(compose.submissions, state => state.submission);
  const draft = useDraft();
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
    <View style={[styles.floating, styles.buttons]}>
      {draft && hasContent(draft) && (
        <IconButton
          showsLabel
          variant="outlined"
          icon="pencil-outline"
          label={t('compose.draft.resume')}
          onPress={handlePress}
          style={styles.draft}
        />
      )}
      <IconButton variant="primary" icon="plus" label={t('board.newPost')} onPress={handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: spacing.gutter, bottom: spacing.lg },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  draft: { boxShadow: floatingShadow },
  progress: { left: spacing.gutter, boxShadow: floatingShadow },
});
