import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/Form/FormScreen';

/** The session has expired while Compose was open. Sign-in opens once by itself. */
export function SignedOutStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.navigate('SignIn'), [navigation]);

  return (
    <FormScreen testID="compose" title={t('board.newPost')} leading="close">
      <EmptyState
        icon="account-clock-outline"
        title={t('compose.signedOut.title')}
        message={t('compose.signedOut.message')}
        action={{
          variant: 'primary',
          label: t('compose.signedOut.action'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </FormScreen>
  );
}
