import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { RadioGroup } from '../../../components/RadioGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useContainer } from '../../../hooks/useContainer';
import { useUserId } from '../../../hooks/useUserId';
import type { Role, User } from '../../../services/api/generated';
import { zRole } from '../../../services/api/generated/zod.gen';
import { useSheetAction } from '../../../hooks/useSheetAction';
import { selectIsMaintainer } from '../../../stores/createSessionStore';
import { getUserName } from './getUserName';

export function RoleSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isMaintainer = useStore(useContainer().session, selectIsMaintainer);
  const [newRole, setNewRole] = useState<Role>();

  return (
    <>
      <SectionTitle title={t('manage.people.role')} />
      {isMaintainer ? (
        <RadioGroup
          label={t('manage.people.role')}
          options={zRole.options.map(value => ({
            value,
            label: t(`manage.people.roles.${value}`),
            description: t(`manage.people.roleDescriptions.${value}`),
          }))}
          value={user.role}
          onChange={setNewRole}
        />
      ) : (
        <>
          <ListGroup>
            <ListRow
              title={t(`manage.people.roles.${user.role}`)}
              subtitle={t(`manage.people.roleDescriptions.${user.role}`)}
            />
          </ListGroup>
          <Text variant="caption" color="textMuted">
            {t('manage.people.roleHint')}
          </Text>
        </>
      )}
      {newRole && newRole !== user.role && (
        <RoleSheet user={user} role={newRole} onClose={() => setNewRole(undefined)} />
      )}
    </>
  );
}

interface RoleSheetProps {
  user: User;
  role: Role;
  onClose: () => void;
}

function RoleSheet({ user, role, onClose }: RoleSheetProps): ReactElement {
  const { t } = useTranslation();
  const { manage, toasts } = useContainer();
  const isOwnAccount = useUserId() === user.id;
  const saving = useSheetAction(async () => {
    await manage.people.setRole(user.id, role);
    toasts.getState().showSuccess(t('manage.people.roleChanged'));
    onClose();
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive={isOwnAccount}
      title={t('manage.people.roleTitle', { role: t(`manage.people.roles.${role}`) })}
      message={
        isOwnAccount
          ? t('manage.people.ownRoleMessage')
          : t('manage.people.roleMessage', { name: getUserName(user) })
      }
      confirmLabel={t('manage.people.roleConfirm')}
      isBusy={saving.isRunning}
      error={saving.error}
      onConfirm={saving.run}
      onClose={onClose}
    />
  );
}
