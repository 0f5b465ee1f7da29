import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { TextButton } from '../../../components/TextButton';
import { isAuthor } from '../../../domain/posts';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useContainer } from '../../../hooks/useContainer';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useSheetAction } from '../../../hooks/useSheetAction';
import type { MutedUser, Post } from '../../../services/api/generated';
import { spacing } from '../../../theme';

/** What a resident can do about another's post. */
export function ReaderActions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useContainer();
  const requireSignIn = useRequireSignIn();
  const [isMuting, setIsMuting] = useState(false);
  const { id, authorId, authorName } = post;
  const author = authorId && authorName ? { id: authorId, displayName: authorName } : undefined;

  function openFlagForm(): void {
    // The resident may just have signed in as the post's author.
    if (!isAuthor(post, session.getState().user?.id)) {
      navigation.navigate('FlagPost', { id, author });
    }
  }

  return (
    <View style={styles.actions}>
      <TextButton
        icon="flag-outline"
        color="textSecondary"
        label={t('post.flag.title')}
        onPress={() => requireSignIn(openFlagForm)}
      />
      {author && (
        <TextButton
          icon="account-off-outline"
          color="textSecondary"
          label={t('post.mute.action')}
          onPress={() => requireSignIn(() => setIsMuting(true))}
        />
      )}
      {author && isMuting && <MuteSheet author={author} onClose={() => setIsMuting(false)} />}
    </View>
  );
}

function MuteSheet({ author, onClose }: { author: MutedUser; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { board } = useContainer();
  const closeWithToast = useCloseWithToast();
  const name = author.displayName;
  const muting = useSheetAction(async () => {
    await board.muteAuthor(author.id);
    closeWithToast(t('post.mute.done', { name }));
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('post.mute.title', { name })}
      message={t('post.mute.message')}
      confirmLabel={t('post.mute.confirm')}
      isBusy={muting.isRunning}
      error={muting.error}
      onConfirm={muting.run}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
