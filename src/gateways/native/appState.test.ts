import { AppState } from 'react-native';

import { appStateGateway } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isForeground for %s is %s', (status, expected) => {
  AppState.currentState = status;

  expect(appStateGateway.isForeground()).toBe(expected);
});

test('notifies only when the foreground state changes', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  appStateGateway.onChange(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
