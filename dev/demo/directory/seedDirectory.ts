import type { BelfryApi } from '../../../src/services/api/generated';
import type { DemoContext } from '../DemoContext';
import { crafts, gastronomy, health, shopping } from './businessEntries';
import { leisure, mobility, tourism, volunteering } from './communityEntries';
import type { DemoEntry } from './DemoEntry';
import { events } from './eventEntries';
import { contacts, offices, onlineServices, voucher, wasteDisposal } from './townHallEntries';
import { buildWasteCalendar, villageRounds } from './wasteCalendar';

const entriesByCategoryKey: Partial<Record<string, DemoEntry[]>> = {
  offices,
  contacts,
  online_services: onlineServices,
  events,
  voucher,
  gastronomy,
  shopping,
  health,
  crafts,
  waste: wasteDisposal,
  leisure,
  mobility,
  tourism,
  volunteering,
};

async function createEntries(api: BelfryApi): Promise<void> {
  const { data: categories } = await api.listCategories();
  for (const category of categories.items) {
    for (const entry of entriesByCategoryKey[category.key] ?? []) {
      await api.createEntry({ body: { ...entry, categoryId: category.id } });
    }
  }
}

async function importWasteCalendars(api: BelfryApi): Promise<void> {
  for (const [villageId, round] of Object.entries(villageRounds)) {
    const file = new File([buildWasteCalendar(round)], `waste-${villageId}.ics`);
    await api.applyWasteImport({ body: { file, options: { villageIds: [villageId] } } });
  }
}

export async function seedDirectory({ accounts }: DemoContext): Promise<void> {
  await createEntries(accounts.maintainer.api);
  await importWasteCalendars(accounts.maintainer.api);
}
