import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import { useTheme } from '../../theme';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const download = useAction(useContainer().profile.shareData);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      <SectionTitle title={t('profile.sections.account')} />
      <ListGroup>
        <ListRow
          icon="account-off-outline"
          tone="slate"
          title={t('profile.muted.title')}
          onPress={() => navigation.navigate('MutedAuthors')}
        />
        <ListRow
          icon="tray-arrow-down"
          tone="slate"
          title={t('profile.download.title')}
          subtitle={t('profile.download.subtitle')}
          trailing={
            download.isRunning ? (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
            ) : null
          }
          onPress={download.run}
        />
        <ListRow
          icon="logout"
          tone="slate"
          title={t('profile.signOut.action')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t('profile.delete.action')}
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
