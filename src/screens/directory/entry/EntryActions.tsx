import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Text } from '../../../components/Text';
import { isOnlineCategory } from '../../../domain/categories';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { Category, DirectoryEntry } from '../../../services/api/generated';
import { listContactLinks } from './listContactLinks';

interface EntryActionsProps {
  entry: DirectoryEntry;
  category: Category;
}

/** The primary action is the website of an online service, and otherwise the first contact. */
export function EntryActions({ entry, category }: EntryActionsProps): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const links = listContactLinks(entry);
  const serviceLink = isOnlineCategory(category) && links.find(({ kind }) => kind === 'website');
  const contactLinks = links.filter(link => link !== serviceLink);
  // An event's primary action is "Add to calendar".
  const primaryLink = serviceLink || entry.event ? undefined : contactLinks[0];

  return (
    <>
      {serviceLink && (
        <>
          <Button
            icon="web"
            label={t('service.entry.openOnline')}
            onPress={() => openLink(serviceLink.url, entry.name)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('service.entry.opensHost', { host: serviceLink.text })}
          </Text>
        </>
      )}
      {contactLinks.length > 0 && (
        <ButtonRow>
          {contactLinks.map(link => (
            <Button
              key={link.kind}
              isCompact
              variant={link === primaryLink ? 'primary' : 'secondary'}
              icon={link.icon}
              label={t(`service.entry.${link.kind}`)}
              onPress={() => openLink(link.url, entry.name)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
