import type { Category } from '../services/api/generated';

/** The built-in category that leads with the collection calendar. */
export function isWasteCategory(category: Category): boolean {
  return category.key === 'waste';
}

/** The built-in categories whose entries exist to open their website. */
export function isOnlineCategory(category: Category): boolean {
  return category.key === 'online_services' || category.key === 'voucher';
}
