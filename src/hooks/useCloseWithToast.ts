import { useNavigation } from '@react-navigation/native';

import { useContainer } from './useContainer';

/** Returns a function that confirms a write with a toast, and closes the screen if still open. */
export function useCloseWithToast(): (message: string) => void {
  const navigation = useNavigation();
  const { toasts } = useContainer();

  return message => {
    toasts.getState().showSuccess(message);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
