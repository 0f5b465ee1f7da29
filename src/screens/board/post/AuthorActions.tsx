import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { isWithdrawnOnDelete, isWithinEditWindow } from '../../../domain/posts';
import { useCloseWithToast } from '../../../hooks/useCloseWithToast';
import { useContainer } from '../../../hooks/useContainer';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { useTime } from '../../../hooks/useTime';
import type { Post } from '../../../services/api/generated';

export function AuthorActions({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { now } = useTime();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <ButtonRow>
        {isWithinEditWindow(post, now) && (
          <Button
            isCompact
            variant="secondary"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditPost', { id: post.id, text: post.text })}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => setIsDeleting(true)}
        />
      </ButtonRow>
      {isDeleting && <DeleteSheet post={post} onClose={() => setIsDeleting(false)} />}
    </>
  );
}

function DeleteSheet({ post, onClose }: { post: Post; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { board } = useContainer();
  const closeWithToast = useCloseWithToast();
  const outcome = isWithdrawnOnDelete(post) ? 'withdraw' : 'delete';
  const deletion = useSheetAction(async () => {
    await board.deletePost(post);
    closeWithToast(t(`post.${outcome}.done`));
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`post.${outcome}.title`)}
      message={t(`post.${outcome}.message`)}
      confirmLabel={t(`post.${outcome}.confirm`)}
      isBusy={deletion.isRunning}
      error={deletion.error}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
