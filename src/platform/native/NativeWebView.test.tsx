import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { BackHandler } from 'react-native';

import { NativeWebView } from './NativeWebView';

const mockGoBack = jest.fn();

jest.mock('react-native-webview', () => {
  const { Component, createElement } = jest.requireActual<typeof React>('react');
  class WebView extends Component {
    goBack = mockGoBack;
    override render() {
      return createElement('WebView', this.props);
    }
  }
  return { WebView };
});

const uri = 'https://voucher.example/';

function renderWebView(): void {
  render(
    <NativeWebView
      uri={uri}
      accessibilityLabel="Voucher"
      shouldLoad={() => false}
      onNavigate={jest.fn()}
      onProgress={jest.fn()}
      onError={jest.fn()}
    />,
    { wrapper: NavigationContainer },
  );
}

function requestLoad(request: { url: string; isTopFrame?: boolean }): boolean {
  renderWebView();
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

describe("Android's back button", () => {
  afterEach(() => jest.clearAllMocks());

  /** Returns whether a listener has handled the press. */
  function pressBack(page: { canGoBack: boolean }): boolean {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderWebView();
    fireEvent(screen.getByLabelText('Voucher'), 'navigationStateChange', { url: uri, ...page });
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    return addListener.mock.calls.some(([, listener]) => listener(event));
  }

  it('returns to the previous page', () => {
    expect(pressBack({ canGoBack: true })).toBe(true);
    expect(mockGoBack).toHaveBeenCalledTimes(1);
  });

  it('is left to the navigator on the first page', () => {
    expect(pressBack({ canGoBack: false })).toBe(false);
  });
});
