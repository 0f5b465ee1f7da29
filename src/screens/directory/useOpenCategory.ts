import { useNavigation } from '@react-navigation/native';

import { isWasteCategory } from '../../domain/categories';
import type { Category } from '../../services/api/generated';

export function useOpenCategory(): (category: Category) => void {
  const navigation = useNavigation();
  return category =>
    isWasteCategory(category)
      ? navigation.navigate('WasteDisposal')
      : navigation.navigate('Category', { id: category.id });
}
