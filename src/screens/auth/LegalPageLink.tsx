import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { LinkedText } from '../../components/LinkedText';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { useLegalPage } from '../../hooks/useLegalPage';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { LegalPageId } from '../../services/api/generated';

interface LegalPageLinkProps {
  pageId: LegalPageId;
  label: string;
}

/** Shows one of the municipality's legal pages in a sheet, without leaving the form. */
export function LegalPageLink({ pageId, label }: LegalPageLinkProps): ReactElement | null {
  const { t } = useTranslation();
  const page = useLegalPage(pageId);
  const openLink = useOpenLink();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  if (!page) {
    return null;
  }
  return (
    <>
      <TextButton
        icon="text-box-outline"
        label={label}
        onPress={() => setIsOpen(true)}
        style={styles.link}
      />
      <Sheet
        isOpen={isOpen}
        title={page.title}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t('common.done')} onPress={closeSheet} />}
      >
        <LinkedText
          text={page.body}
          color="textSecondary"
          onOpenLink={url => {
            closeSheet();
            openLink(url);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
