import { getFaultsForShot } from '@sideon/core/catalog/catalog';
import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '~test/app/renderApp';

async function renderLibrary() {
  const app = await renderApp();
  await app.user.press(app.screen.getByRole('tab', { name: 'Library' }));
  return app;
}

test('the Library has a card for each of the eight shots', async () => {
  const { screen } = await renderLibrary();

  expect(screen.getAllByRole('button', { name: /, \d+ faults$/ })).toHaveLength(8);
});

test("a card opens the list of that shot's faults", async () => {
  const { screen, user } = await renderLibrary();

  await user.press(screen.getByRole('button', { name: /^Volley,/ }));

  for (const fault of getFaultsForShot('volley')) {
    expect(screen.getByText(fault.name)).toBeOnTheScreen();
  }
});

test('a search ignores case and stray spaces', async () => {
  const { screen, user } = await renderLibrary();

  await user.paste(screen.getByLabelText('Search 62 faults'), '  CHICKEN ');

  expect(screen.getByRole('button', { name: /^Chicken-wing elbow, Volley/ })).toBeOnTheScreen();
});

test('a search with no result leads back to the shots', async () => {
  const { screen, user } = await renderLibrary();

  await user.paste(screen.getByLabelText('Search 62 faults'), 'xylophone');
  await user.press(screen.getByRole('button', { name: 'Browse all shots' }));

  expect(screen.getByRole('button', { name: /^Serve,/ })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button leaves the Library for My shots', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { screen } = await renderLibrary();

    await act(async () => {
      addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });
    });

    expect(screen.getByRole('tab', { name: 'My shots' })).toBeSelected();
  });
}
