import { act, cleanup, render } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Container } from '../src/container';
import type { Phone } from './createPhone';

/** Starts the whole app, from the deep link `link` if given. A second call is a restart. */
export async function launchApp(phone: Phone, link?: string): Promise<Container> {
  cleanup();
  phone.adapters.links.getInitialUrl.mockResolvedValue(link ?? null);
  const container = await phone.launch();
  render(<App container={container} />);
  await act(() => container.restoreOnce());
  return container;
}
