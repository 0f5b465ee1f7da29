import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { isWasteCategory } from '../../domain/categories';
import { EntryFilterChips } from './list/EntryFilterChips';
import { ListHeader } from './list/ListHeader';
import { NoneOpenState } from './list/NoneOpenState';
import { PortalList } from './list/PortalList';
import { useCategoryRows, type EntryFilter } from './list/useCategoryRows';
import { useDirectory } from './useDirectory';
import { WasteOverview } from './waste/WasteOverview';

/** The collection calendar, then the entries of the waste category if that still exists. */
export function WasteDisposalScreen(): ReactElement {
  const { t } = useTranslation();
  const category = useDirectory().categories.find(isWasteCategory);
  const [filter, setFilter] = useState<EntryFilter>('all');
  const { rows, hasOpeningHours } = useCategoryRows(category, filter);

  return (
    <Screen testID="waste-disposal">
      <ScreenHeader title={category?.title ?? t('waste.title')} />
      <PortalList
        rows={rows}
        header={
          <ListHeader>
            <WasteOverview />
            {(rows.length > 0 || hasOpeningHours) && <SectionTitle title={t('waste.places')} />}
            {hasOpeningHours && <EntryFilterChips value={filter} onChange={setFilter} />}
          </ListHeader>
        }
        placeholder={
          filter === 'openNow' ? <NoneOpenState onShowAll={() => setFilter('all')} /> : undefined
        }
      />
    </Screen>
  );
}
