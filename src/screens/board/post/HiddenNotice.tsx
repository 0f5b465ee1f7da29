import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { TextButton } from '../../../components/TextButton';
import { toPhoneUrl } from '../../../domain/phoneNumbers';
import { useMunicipality } from '../../../hooks/useMunicipality';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { Hiding } from '../../../services/api/generated';

export function HiddenNotice({ hiding }: { hiding: Hiding | undefined }): ReactElement {
  const { t } = useTranslation();
  const contact = useMunicipality()?.contact;
  const openLink = useOpenLink();
  const lines = [
    `${t(hiding?.automatic ? 'post.hidden.automatic' : 'post.hidden.byEditor')} ${t('post.hidden.audience')}`,
    hiding?.reason && t('post.hidden.reason', { reason: hiding.reason }),
    contact && t('post.hidden.contact', { name: contact.name }),
  ];

  return (
    <Notice
      tone="red"
      icon="eye-off-outline"
      title={t('post.hidden.title')}
      message={lines.filter(Boolean).join('\n\n')}
    >
      {contact && (
        <>
          <TextButton
            icon="phone-outline"
            color="red"
            label={t('post.hidden.call')}
            onPress={() => openLink(toPhoneUrl(contact.phone))}
          />
          <TextButton
            icon="email-outline"
            color="red"
            label={t('post.hidden.email')}
            onPress={() => openLink(`mailto:${contact.email}`)}
          />
        </>
      )}
    </Notice>
  );
}
