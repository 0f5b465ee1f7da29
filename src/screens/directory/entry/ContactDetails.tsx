import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import type { DirectoryEntry } from '../../../services/api/generated';
import { DetailLine } from './DetailLine';
import { listContactLinks } from './listContactLinks';

/** The number and addresses as text, for a resident who dials on a landline or writes them down. */
export function ContactDetails({ entry }: { entry: DirectoryEntry }): ReactElement | null {
  const { t } = useTranslation();
  if (!entry.phone && !entry.email) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('service.entry.contact')} />
      <ListGroup>
        {listContactLinks(entry).map(({ kind, icon, text }) => (
          <DetailLine key={kind} icon={icon} text={text} />
        ))}
      </ListGroup>
    </>
  );
}
