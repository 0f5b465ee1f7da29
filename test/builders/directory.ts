import type {
  Category,
  DirectoryEntry,
  OpeningSlot,
  WasteCollection,
} from '../../src/services/api/generated';
import { buildId } from './buildId';

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return {
    id: buildId(),
    key: 'shopping',
    title: 'Shopping',
    icon: 'basket-outline',
    color: 'teal',
    order: 0,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<DirectoryEntry> = {}): DirectoryEntry {
  return {
    id: buildId(),
    categoryId: buildId(),
    name: 'Bakery Sun',
    description: '',
    openingHours: [],
    closedPeriods: [],
    updatedAt: '2027-01-04T08:00:00Z',
    ...overrides,
  };
}

/** One slot on each of `weekdays`, where 0 is Sunday. */
export function buildSlots(weekdays: number[], open: string, close: string): OpeningSlot[] {
  return weekdays.map(weekday => ({ weekday, open, close }));
}

export function buildWasteCollection(overrides: Partial<WasteCollection> = {}): WasteCollection {
  return { id: buildId(), villageId: 'millfield', date: '2027-01-12', type: 'paper', ...overrides };
}
