import { useNavigation } from '@react-navigation/native';

import { getLinkKind } from '../domain/links';
import { useOpenExternally } from './useOpenExternally';

/** Opens a web page in the in-app browser, and a `tel:` or `mailto:` URL in the system's app. */
export function useOpenLink(): (url: string, title?: string) => void {
  const navigation = useNavigation();
  const openExternally = useOpenExternally();

  return (url, title) => {
    if (getLinkKind(url) === 'web') {
      navigation.navigate('Browser', { url, title });
    } else {
      void openExternally(url);
    }
  };
}
