import { act } from '@testing-library/react-native';

import { VideoImportError } from '~/services/video/VideoImportError';
import { launchApp, waitUntilIdle } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';
import type { FakePhone } from '~test/fakes/FakePhone';

async function renderShotPicker(phone?: FakePhone) {
  const app = await renderApp({ phone });
  const { screen, user } = app;
  await user.press(screen.getByRole('button', { name: 'New analysis' }));
  return {
    ...app,
    choose: (name: string) => user.press(screen.getByRole('radio', { name })),
    importVideo: async () => {
      await user.press(screen.getByRole('button', { name: 'Import a video' }));
      await act(waitUntilIdle);
    },
  };
}

describe('setup', () => {
  test('the best angle is marked', async () => {
    const { screen } = await renderShotPicker();

    expect(screen.getByRole('radio', { name: 'Side · best' })).toBeOnTheScreen();
  });

  test('a limited angle says what it will hide', async () => {
    const { screen, choose } = await renderShotPicker();

    await choose('Behind');

    expect(screen.getByText(/We can't see your shoulder turn/)).toBeOnTheScreen();
  });

  test('the choices are remembered after a restart', async () => {
    const firstRun = await renderShotPicker();
    await firstRun.choose('Volley');
    await firstRun.choose('Left');
    firstRun.screen.unmount();

    const { screen } = await renderShotPicker(firstRun.phone);

    expect(screen.getByRole('radio', { name: 'Volley' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
  });

  test('two hands chosen for a backhand do not carry over to another shot', async () => {
    const { screen, phone, choose, importVideo } = await renderShotPicker();

    await choose('Backhand drive');
    await choose('Two hands');
    await choose('Serve');
    await importVideo();
    screen.unmount();

    const { state } = await launchApp(phone);
    expect(state.analyses).toMatchObject([{ shotTypeId: 'serve', isTwoHanded: false }]);
  });
});

describe('import', () => {
  test('an imported video opens Trim', async () => {
    const { screen, importVideo } = await renderShotPicker();

    await importVideo();

    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  test('a cancelled picker changes nothing', async () => {
    const { screen, phone, importVideo } = await renderShotPicker();
    phone.picker.selection = null;

    await importVideo();

    expect(screen.getByRole('button', { name: 'Import a video' })).toBeEnabled();
    expect(phone.files.storedFiles.size).toBe(0);
  });

  test.each([
    ['not_video', "That isn't a video"],
    ['empty', 'That file is empty'],
    ['corrupt', 'That video is damaged'],
    ['audio_only', 'That file has only sound'],
    ['undecodable', "This phone can't play that video"],
    ['too_short', 'That video is too short'],
    ['storage_full', 'Your phone is out of space'],
    ['unavailable', "We couldn't get that video"],
  ] as const)('a file rejected as %s is explained', async (reason, expectedTitle) => {
    const { screen, phone, importVideo } = await renderShotPicker();
    phone.picker.selection = new VideoImportError(reason, 'The file was rejected.');

    await importVideo();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
