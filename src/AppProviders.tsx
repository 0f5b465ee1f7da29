import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import type { Container } from './container';
import { ContainerContext } from './hooks/useContainer';
import { TimeProvider } from './hooks/useTime';
import { ThemeProvider } from './theme';

interface AppProvidersProps {
  container: Container;
  children: ReactNode;
}

export function AppProviders({ container, children }: AppProvidersProps): ReactElement {
  const appearance = useStore(container.settings, settings => settings.appearance);
  const textScale = useStore(container.settings, settings => settings.textScale);

  return (
    <ContainerContext value={container}>
      <I18nextProvider i18n={container.i18n}>
        <ThemeProvider appearance={appearance} textScale={textScale}>
          <TimeProvider>{children}</TimeProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ContainerContext>
  );
}
