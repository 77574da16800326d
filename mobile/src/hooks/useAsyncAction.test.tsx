import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

import { SnackbarContext } from '~/contexts/SnackbarContext';

function renderAction(action: () => Promise<unknown>) {
  const showSnackbar = jest.fn();
  const { result } = renderHook(() => useAsyncAction(action, 'It failed.'), {
    wrapper: ({ children }) => (
      <SnackbarContext.Provider value={showSnackbar}>{children}</SnackbarContext.Provider>
    ),
  });
  return { result, showSnackbar };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('a second call before the next render is ignored', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const { result } = renderAction(action);

  await act(async () => {
    result.current.run();
    result.current.run();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejection shows failureMessage', async () => {
  const { result, showSnackbar } = renderAction(() => Promise.reject(new Error('I/O error')));

  await act(async () => result.current.run());

  expect(showSnackbar).toHaveBeenCalledWith('It failed.');
});

test('the action can run again after a rejection', async () => {
  const action = jest.fn().mockRejectedValue(new Error('I/O error'));
  const { result } = renderAction(action);

  await act(async () => result.current.run());
  await act(async () => result.current.run());

  expect(action).toHaveBeenCalledTimes(2);
});
