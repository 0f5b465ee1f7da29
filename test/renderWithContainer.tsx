import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import type { Container } from '../src/container';
import { createPhone } from './createPhone';

/** Renders one component inside the app's providers. For a whole screen, use `launchApp`. */
export function renderWithContainer(
  element: ReactElement,
  container: Container = createPhone().buildContainer(),
) {
  return render(element, {
    wrapper: ({ children }) => (
      <AppProviders container={container}>
        <NavigationContainer>{children}</NavigationContainer>
      </AppProviders>
    ),
  });
}
