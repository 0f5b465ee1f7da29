import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '../../../test/createPhone';
import { renderWithContainer } from '../../../test/renderWithContainer';
import type { RootParamList } from '../../navigation/types';
import type { WebViewProps } from '../../platform/PlatformComponents';
import { BrowserScreen } from './BrowserScreen';

const Stack = createNativeStackNavigator<RootParamList>();

function renderBrowser(url = 'https://voucher.example.org/') {
  const container = createPhone().buildContainer();
  renderWithContainer(
    <Stack.Navigator>
      <Stack.Screen
        name="Browser"
        component={BrowserScreen}
        initialParams={{ url, title: 'Voucher' }}
      />
    </Stack.Navigator>,
    container,
  );
  return container;
}

function getWebViewProps(): WebViewProps {
  return screen.getByLabelText('Voucher').props as WebViewProps;
}

it('shows the host of the current page', () => {
  renderBrowser();

  act(() => getWebViewProps().onNavigate({ url: 'https://pay.example.net/1', canGoBack: true }));

  expect(screen.getByText('pay.example.net')).toBeOnTheScreen();
});

it('does not load an initial URL that is not http or https', () => {
  renderBrowser('file:///data/session');

  expect(screen.queryByLabelText('Voucher')).toBeNull();
});

it("does not follow a page's link into another app", () => {
  const { adapters } = renderBrowser();

  expect(getWebViewProps().shouldLoad('intent://scan')).toBe(false);
  expect(adapters.links.open).not.toHaveBeenCalled();
});

it("hands a page's phone link to the system", () => {
  const { adapters } = renderBrowser();

  getWebViewProps().shouldLoad('tel:05550142');

  expect(adapters.links.open).toHaveBeenCalledWith('tel:05550142');
});

it('retries the page that failed, not the first one', () => {
  const expected = 'https://voucher.example.org/order';
  renderBrowser();
  act(() => getWebViewProps().onNavigate({ url: expected, canGoBack: true }));
  act(() => getWebViewProps().onError());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(getWebViewProps().uri).toBe(expected);
});

it('reloads when the connection returns', () => {
  const { connectivity } = renderBrowser();
  act(() => connectivity.setState({ isConnected: false }));
  act(() => getWebViewProps().onError());
  expect(screen.getByText('You are offline')).toBeOnTheScreen();

  act(() => connectivity.setState({ isConnected: true }));

  expect(screen.getByLabelText('Voucher')).toBeOnTheScreen();
});
