import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';

export function BlockedNotice({ reason }: { reason?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paragraphs = [
    t('profile.blocked.message'),
    ...(reason ? [t('profile.blocked.reason', { reason })] : []),
  ];

  return (
    <Notice
      tone="red"
      icon="account-cancel-outline"
      title={t('profile.blocked.title')}
      message={paragraphs.join('\n')}
    >
      <TextButton
        color="red"
        icon="town-hall"
        label={t('profile.blocked.action')}
        onPress={() => navigation.navigate('Contact')}
      />
    </Notice>
  );
}
