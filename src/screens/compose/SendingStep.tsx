import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/Form/FormScreen';
import { CategoryBadge } from '../../components/Post/CategoryBadge';
import { SubmissionProgress } from '../../components/Post/SubmissionProgress';
import { Text } from '../../components/Text';
import { useContainer } from '../../hooks/useContainer';
import type { Submission } from '../../stores/compose/createSubmissionStore';
import { spacing } from '../../theme';
import { MediaPreview } from './MediaPreview';

/** Takes the position of the form, so that the draft cannot change while it is sent. */
export function SendingStep({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cancel } = useContainer().compose.submissions.getState();
  const { draft, stage } = submission;

  useFocusEffect(
    useCallback(() => {
      if (stage === 'published') {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Board' }));
      }
    }, [navigation, stage]),
  );

  return (
    <FormScreen testID="compose" title={t('board.newPost')} leading="close">
      <Card contentStyle={styles.progress}>
        <SubmissionProgress submission={submission} />
        <Text variant="caption" color="textMuted">
          {t('compose.sending.hint')}
        </Text>
        {/* In the footer, the second tap of a double tap on "Post" would land on this button. */}
        <Button
          isCompact
          variant="secondary"
          label={t('compose.sending.cancel')}
          disabled={stage !== 'uploading'}
          onPress={cancel}
        />
      </Card>
      <Card isFlush>
        <MediaPreview media={draft.media} />
        <View style={styles.post}>
          <Text numberOfLines={4}>{draft.text.trim()}</Text>
          <CategoryBadge category={draft.category} />
        </View>
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  post: { alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
});
