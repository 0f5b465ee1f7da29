import { render, screen } from '@testing-library/react-native';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const uri = 'https://voucher.example/';

function requestLoad(request: { url: string; isTopFrame?: boolean }): boolean {
  render(
    <NativeWebView
      uri={uri}
      accessibilityLabel="Voucher"
      shouldLoad={() => false}
      onNavigate={jest.fn()}
      onProgress={jest.fn()}
      onError={jest.fn()}
    />,
  );
  const { onShouldStartLoadWithRequest } = screen.getByLabelText('Voucher').props as {
    onShouldStartLoadWithRequest: (request: object) => boolean;
  };
  return onShouldStartLoadWithRequest(request);
}

it('loads its own uri without asking', () => {
  expect(requestLoad({ url: uri, isTopFrame: true })).toBe(true);
});

it('loads a subframe without asking', () => {
  expect(requestLoad({ url: 'about:blank', isTopFrame: false })).toBe(true);
});

it.each([true, undefined])('lets shouldLoad refuse a navigation with isTopFrame %s', isTopFrame => {
  expect(requestLoad({ url: 'tel:110', isTopFrame })).toBe(false);
});
