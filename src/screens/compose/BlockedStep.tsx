import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/Form/FormScreen';
import { toPhoneUrl } from '../../domain/phoneNumbers';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useOpenLink } from '../../hooks/useOpenLink';

/** Tells a blocked user before they write a post that the server would refuse. */
export function BlockedStep(): ReactElement {
  const { t } = useTranslation();
  const contact = useMunicipality()?.contact;
  const openLink = useOpenLink();

  return (
    <FormScreen testID="compose" title={t('board.newPost')} leading="close">
      <EmptyState
        icon="account-cancel-outline"
        tone="red"
        title={t('compose.blocked.title')}
        message={t('compose.blocked.message')}
        action={
          contact && {
            icon: 'phone-outline',
            label: t('compose.blocked.call'),
            onPress: () => openLink(toPhoneUrl(contact.phone)),
          }
        }
      />
    </FormScreen>
  );
}
