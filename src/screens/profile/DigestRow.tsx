import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';

/** The editors' morning e-mail. The setting is the account's, so the switch waits for the server. */
export function DigestRow(): ReactElement {
  const { t } = useTranslation();
  const { account, session } = useContainer();
  const isEnabled = useStore(session, state => state.user?.receivesDigest ?? false);
  const { run, isRunning } = useAction((receivesDigest: boolean) =>
    account.updateUser({ receivesDigest }),
  );

  return (
    <SwitchRow
      icon="email-outline"
      tone="violet"
      title={t('profile.digest.title')}
      subtitle={t('profile.digest.subtitle')}
      value={isEnabled}
      disabled={isRunning}
      onChange={run}
    />
  );
}
