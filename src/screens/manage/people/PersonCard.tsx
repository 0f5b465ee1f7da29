import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { User } from '../../../services/api/generated';
import { useTheme } from '../../../theme';
import { getUserName } from './getUserName';

export function PersonCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();

  return (
    <Card isFlush>
      <ListRow
        leading={!isLargeText && <Avatar name={getUserName(user)} />}
        title={user.displayName ?? t('manage.people.unnamed')}
        subtitle={user.email}
        detail={
          <>
            {user.role !== 'resident' && (
              <Badge icon="shield-edit-outline" label={t(`manage.people.roles.${user.role}`)} />
            )}
            {user.blocked && <Badge icon="cancel" tone="red" label={t('manage.people.blocked')} />}
          </>
        }
        onPress={() => navigation.navigate('Person', { id: user.id })}
      />
    </Card>
  );
}
