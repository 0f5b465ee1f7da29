import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppProviders } from './AppProviders';
import { ToastHost } from './components/ToastHost';
import type { Container } from './container';
import { RootNavigator } from './navigation/RootNavigator';

/** The splash screen stays until the stored state is restored, so the first frame has content. */
export function App({ container }: { container: Container }): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);
  const { toast, isRaised, dismiss } = useStore(container.toasts);

  useEffect(() => {
    void container.restoreOnce().then(() => setIsRestored(true));
  }, [container]);

  if (!isRestored) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders container={container}>
          <RootNavigator onReady={() => void container.adapters.splash.hide()} />
          <ToastHost toast={toast} isRaised={isRaised} onDismiss={dismiss} />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
