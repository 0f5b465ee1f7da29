import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useContainer } from '../../../hooks/useContainer';
import { useMunicipality } from '../../../hooks/useMunicipality';
import { useOpenExternally } from '../../../hooks/useOpenExternally';
import type { Village } from '../../../services/api/generated';

/** Offers the village's calendar feed. */
export function FeedRow({ village }: { village: Village }): ReactElement {
  const { t } = useTranslation();
  const { share } = useContainer().adapters;
  const openExternally = useOpenExternally();
  const [isOpen, setIsOpen] = useState(false);
  const url = `${useMunicipality()?.publicUrl}/feeds/waste/${encodeURIComponent(village.id)}.ics`;
  const title = t('waste.feed.shareTitle', { village: village.name });

  function openFeed(): void {
    setIsOpen(false);
    void openExternally(url);
  }

  return (
    <>
      <ListRow
        icon="calendar-sync-outline"
        tone="violet"
        title={t('waste.feed.title')}
        subtitle={t('waste.feed.subtitle', { village: village.name })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('waste.feed.title')} onClose={() => setIsOpen(false)}>
        <ListGroup>
          <ListRow
            icon="calendar-plus"
            tone="violet"
            title={t('waste.feed.open')}
            subtitle={t('waste.feed.openHint')}
            onPress={openFeed}
          />
          {/* The sheet stays open: iOS cannot present the share sheet over a closing modal. */}
          <ListRow
            icon="share-variant-outline"
            tone="blue"
            title={t('waste.feed.share')}
            subtitle={t('waste.feed.shareHint')}
            onPress={() => share.shareText({ title, message: title, url })}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
