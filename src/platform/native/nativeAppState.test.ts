import { AppState, type AppStateStatus } from 'react-native';

import { nativeAppState } from './nativeAppState';

function recordChanges(statuses: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  AppState.currentState = 'active';
  nativeAppState.subscribe(isForeground => changes.push(isForeground));
  for (const status of statuses) {
    AppState.currentState = status;
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
  }
  return changes;
}

it('reports leaving and returning once each', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under a system prompt on iOS', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
