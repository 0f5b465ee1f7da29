import { useStore } from 'zustand';

import { selectIsOnline } from '../stores/createConnectivityStore';
import { useContainer } from './useContainer';

export function useIsOnline(): boolean {
  return useStore(useContainer().connectivity, selectIsOnline);
}
