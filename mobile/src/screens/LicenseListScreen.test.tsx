import { screen } from '@testing-library/react-native';

import { renderApp } from '~test/app/renderApp';

async function openLicense(workName: string) {
  const { user } = await renderApp();
  for (const name of ['Settings', 'About SideOn', 'Licences', new RegExp(`^${workName}`)]) {
    await user.press(screen.getByRole('button', { name }));
  }
}

test('the pose models come with the text of the Apache License', async () => {
  await openLicense('BlazePose');

  expect(screen.getByText(/^TERMS AND CONDITIONS FOR USE, REPRODUCTION/)).toBeOnTheScreen();
});

test('a typeface comes with its copyright line and the text of the Open Font License', async () => {
  await openLicense('Poppins');

  expect(screen.getByText('Copyright 2020 The Poppins Project Authors')).toBeOnTheScreen();
  expect(screen.getByText(/^The goals of the Open Font License/)).toBeOnTheScreen();
});
