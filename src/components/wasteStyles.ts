import type { WasteType } from '../services/api/generated';
import type { ToneName } from '../theme';
import type { IconName } from './Icon';

/** The tone is the colour of the bin, where the type has one. */
export const wasteStyles: Record<WasteType, { icon: IconName; tone: ToneName }> = {
  residual: { icon: 'trash-can-outline', tone: 'slate' },
  organic: { icon: 'food-apple-outline', tone: 'green' },
  paper: { icon: 'newspaper-variant-outline', tone: 'blue' },
  packaging: { icon: 'recycle', tone: 'amber' },
  glass: { icon: 'bottle-wine-outline', tone: 'teal' },
  garden: { icon: 'leaf', tone: 'green' },
  bulky: { icon: 'sofa-outline', tone: 'violet' },
  hazardous: { icon: 'flask-outline', tone: 'red' },
  christmas_tree: { icon: 'pine-tree', tone: 'teal' },
  other: { icon: 'dump-truck', tone: 'pink' },
};
