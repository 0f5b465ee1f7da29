import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { InvitationCard } from '../../components/InvitationCard';

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <InvitationCard
      icon="hand-wave-outline"
      title={t('profile.signIn.title')}
      message={t('profile.signIn.message')}
    >
      <Button label={t('profile.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
    </InvitationCard>
  );
}
