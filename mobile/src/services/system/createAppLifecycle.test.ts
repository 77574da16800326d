import { AppState } from 'react-native';

import { createAppLifecycle } from './createAppLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('in the state %s, isActive is %s', (state, expected) => {
  AppState.currentState = state;

  expect(createAppLifecycle().isActive()).toBe(expected);
});

test('reports the inactive state of iOS, in which GL commands are not flushed', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);

  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  emitState('inactive');

  expect(listener).toHaveBeenCalledWith(false);
});
