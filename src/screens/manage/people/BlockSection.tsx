import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useAction } from '../../../hooks/useAction';
import { useContainer } from '../../../hooks/useContainer';
import type { User } from '../../../services/api/generated';
import { zBlockInput } from '../../../services/api/generated/zod.gen';
import { ReasonSheet } from '../ReasonSheet';
import { getUserName } from './getUserName';

/** Only residents can be blocked. */
export function BlockSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { manage, toasts } = useContainer();
  const [isBlocking, setIsBlocking] = useState(false);
  const name = getUserName(user);

  const unblocking = useAction(async () => {
    await manage.people.unblockUser(user.id);
    toasts.getState().showSuccess(t('manage.people.unblockDone', { name }));
  });

  async function blockUser(reason: string): Promise<void> {
    await manage.people.blockUser(user.id, reason);
    toasts.getState().showSuccess(t('manage.people.blockDone', { name }));
  }

  return (
    <>
      {user.blocked && (
        <>
          <Notice
            tone="red"
            icon="cancel"
            title={t('manage.people.blocked')}
            message={user.blockReason}
          />
          <Button
            variant="secondary"
            label={t('manage.people.unblock')}
            isBusy={unblocking.isRunning}
            onPress={unblocking.run}
          />
        </>
      )}
      {!user.blocked && user.role === 'resident' && (
        <ListGroup>
          <ListRow
            isDestructive
            icon="cancel"
            title={t('manage.people.block')}
            onPress={() => setIsBlocking(true)}
          />
        </ListGroup>
      )}
      {isBlocking && (
        <ReasonSheet
          title={t('manage.people.blockTitle', { name })}
          message={t('manage.people.blockMessage')}
          label={t('manage.people.blockReason')}
          confirmLabel={t('manage.people.blockConfirm')}
          schema={zBlockInput.shape.reason}
          onSubmit={blockUser}
          onClose={() => setIsBlocking(false)}
        />
      )}
    </>
  );
}
