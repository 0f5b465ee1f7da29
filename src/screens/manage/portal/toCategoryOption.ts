import type { Option } from '../../../components/Option';
import type { Category } from '../../../services/api/generated';

export function toCategoryOption({ id, title, icon, color }: Category): Option<string> {
  return { value: id, label: title, icon, tone: color };
}
