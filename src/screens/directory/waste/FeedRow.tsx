import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { ListRow } from '../../../components/ListRow';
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

  return (
    <>
      <ListRow
        icon="calendar-sync-outline"
        tone="violet"
        title={t('waste.feed.title')}
        subtitle={t('waste.feed.subtitle', { village: village.name })}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('waste.feed.title')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            icon: 'calendar-plus',
            title: t('waste.feed.open'),
            subtitle: t('waste.feed.openHint'),
            onPress: () => openExternally(url),
          },
          {
            icon: 'share-variant-outline',
            title: t('waste.feed.share'),
            subtitle: t('waste.feed.shareHint'),
            onPress: () => share.shareText({ title, message: title, url }),
          },
        ]}
      />
    </>
  );
}
