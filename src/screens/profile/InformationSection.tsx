import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

const legalPages = [
  { id: 'rules', icon: 'handshake-outline' },
  { id: 'privacy', icon: 'shield-lock-outline' },
  { id: 'imprint', icon: 'text-box-outline' },
  { id: 'accessibility', icon: 'human' },
] as const satisfies { id: string; icon: IconName }[];

export function InformationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={t('profile.sections.information')} />
      <ListGroup>
        <ListRow
          icon="town-hall"
          tone="amber"
          title={t('profile.contact.title')}
          onPress={() => navigation.navigate('Contact')}
        />
        {legalPages.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            tone="slate"
            title={t(`profile.legal.${id}`)}
            onPress={() =>
              navigation.navigate('LegalPage', { id, title: t(`profile.legal.${id}`) })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
