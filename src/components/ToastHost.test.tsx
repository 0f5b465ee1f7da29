import { AccessibilityInfo } from 'react-native';

import { renderWithContainer } from '../../test/renderWithContainer';
import { ToastHost } from './ToastHost';

const toast = { kind: 'success', message: 'Saved' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces the message', () => {
  renderWithContainer(<ToastHost toast={toast} onDismiss={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('dismisses the toast by itself', () => {
  const onDismiss = jest.fn();
  renderWithContainer(<ToastHost toast={toast} onDismiss={onDismiss} />);

  jest.advanceTimersByTime(5000);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
