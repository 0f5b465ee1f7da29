import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { EmptyState } from './EmptyState';

/** The state for content that needs an account, after the session has expired. */
export function SignedOutState({ onSignedIn }: { onSignedIn: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();

  return (
    <EmptyState
      icon="account-clock-outline"
      title={t('status.signedOut.title')}
      message={t('status.signedOut.message')}
      action={{
        variant: 'primary',
        label: t('auth.title'),
        onPress: () => requireSignIn(onSignedIn),
      }}
    />
  );
}
