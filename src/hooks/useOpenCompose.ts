import { useNavigation } from '@react-navigation/native';

import type { PostCategory } from '../services/api/generated';
import { useContainer } from './useContainer';
import { useRequireSignIn } from './useRequireSignIn';

/** Returns a function that opens Compose, after sign-in if needed, with `category` chosen. */
export function useOpenCompose(): (category?: PostCategory) => void {
  const navigation = useNavigation();
  const { compose } = useContainer();
  const requireSignIn = useRequireSignIn();

  return category =>
    requireSignIn(() => {
      compose.openDraft(category);
      navigation.navigate('Compose');
    });
}
