import * as catalog from '@sideon/core/catalog/catalog';

import { renderApp } from '~test/app/renderApp';

test('a render error offers a way back to Home', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(catalog, 'getFaultsForShot').mockImplementation(() => {
    throw new Error('Render failure.');
  });
  const { screen, user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Library' }));
  await user.press(screen.getByRole('button', { name: 'Back to my shots' }));

  expect(await screen.findByRole('button', { name: 'New analysis' })).toBeOnTheScreen();
});
