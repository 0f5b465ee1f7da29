import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { getWebHost } from '../../domain/links';
import { toPhoneUrl } from '../../domain/phoneNumbers';
import { useFormatAddress } from '../../hooks/useFormatAddress';
import { useMunicipality } from '../../hooks/useMunicipality';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { Contact } from '../../services/api/generated';
import { spacing } from '../../theme';
import { MunicipalityPlaceholder } from './MunicipalityPlaceholder';

export function ContactScreen(): ReactElement {
  const { t } = useTranslation();
  const contact = useMunicipality()?.contact;

  return (
    <Screen testID="contact">
      <ScreenHeader title={t('profile.contact.title')} />
      <ScreenContent>
        {contact ? <ContactDetails {...contact} /> : <MunicipalityPlaceholder />}
      </ScreenContent>
    </Screen>
  );
}

function ContactDetails({ name, address, phone, email, website }: Contact): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const formatAddress = useFormatAddress();

  return (
    <>
      <View style={styles.heading}>
        <IconCircle icon="town-hall" tone="amber" size={72} />
        <Text variant="title" align="center">
          {name}
        </Text>
        <Text selectable variant="secondary" color="textSecondary" align="center">
          {address}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="phone-outline"
          tone="green"
          title={t('profile.contact.call')}
          subtitle={phone}
          onPress={() => openLink(toPhoneUrl(phone))}
        />
        <ListRow
          icon="email-outline"
          tone="blue"
          title={t('profile.contact.email')}
          subtitle={formatAddress(email)}
          onPress={() => openLink(`mailto:${email}`)}
        />
        {website ? (
          <ListRow
            icon="web"
            tone="violet"
            title={t('profile.contact.website')}
            subtitle={formatAddress(getWebHost(website) ?? website)}
            onPress={() => openLink(website, name)}
          />
        ) : null}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
