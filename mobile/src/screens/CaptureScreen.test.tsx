import { act, fireEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createPhone, waitUntilIdle } from '~test/app/launchApp';
import { listStoredData } from '~test/app/listStoredData';
import { renderApp } from '~test/app/renderApp';
import type { FakePhone } from '~test/fakes/FakePhone';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('~/utils/logError');

let phone: FakePhone;

beforeEach(async () => {
  phone = await createPhone();
});

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openCapture() {
  const { screen, user } = await renderApp({ phone });
  const press = async (name: string) => user.press(await screen.findByRole('button', { name }));
  const getCamera = () => screen.getByLabelText('Camera preview');
  await press('New analysis');
  await press('Film it');
  await act(waitUntilIdle);
  return { screen, press, getCamera };
}

async function openReadyCamera() {
  const capture = await openCapture();
  fireEvent(capture.getCamera(), 'cameraReady');
  return capture;
}

async function startRecording() {
  const capture = await openReadyCamera();
  await capture.press('Record');
  return capture;
}

describe('the permission', () => {
  test('is requested on the first visit', async () => {
    phone.cameraPermissions.permission = 'requestable';

    const { getCamera } = await openCapture();

    expect(getCamera()).toBeOnTheScreen();
  });

  test('links to the system settings once it is denied', async () => {
    phone.cameraPermissions.permission = 'blocked';
    const openAppSettings = jest.spyOn(phone.systemSettings, 'openAppSettings');
    const { press } = await openCapture();

    await press('Open settings');

    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('can be requested again while the system allows it', async () => {
    phone.cameraPermissions.permission = 'requestable';
    phone.cameraPermissions.promptAnswer = 'requestable';
    const { press, getCamera } = await openCapture();

    phone.cameraPermissions.promptAnswer = 'granted';
    await press('Ask me again');

    expect(getCamera()).toBeOnTheScreen();
  });

  test('is reread on return from Settings', async () => {
    phone.cameraPermissions.permission = 'blocked';
    const { getCamera } = await openCapture();

    phone.cameraPermissions.permission = 'granted';
    await act(async () => phone.appLifecycle.setActive(true));

    expect(getCamera()).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('records muted video that follows how the phone is held', async () => {
    const { getCamera } = await openCapture();

    expect(getCamera().props).toMatchObject({
      mode: 'video',
      mute: true,
      responsiveOrientationWhenOrientationLocked: true,
    });
  });

  test('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await openCapture();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("does not mirror the front camera's file", async () => {
    const { press, getCamera } = await openCapture();

    await press('Flip to the front camera');

    expect(getCamera().props).toMatchObject({ facing: 'front', mirror: false });
  });

  test('can be retried after it failed to start', async () => {
    const { press, getCamera } = await openCapture();
    fireEvent(getCamera(), 'mountError', { nativeEvent: { message: 'In use' } });

    await press('Try again');

    expect(getCamera()).toBeOnTheScreen();
  });
});

describe('a recording', () => {
  test('shows the elapsed time', async () => {
    const { screen } = await startRecording();

    await advanceTime(65_000);

    expect(screen.getByText('1:05')).toBeOnTheScreen();
  });

  test('opens Trim when it is stopped', async () => {
    const { screen, press } = await startRecording();
    await advanceTime(3_000);

    await press('Stop recording');

    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  test('is kept when the app becomes inactive', async () => {
    const { screen } = await startRecording();
    await advanceTime(3_000);

    await act(async () => phone.appLifecycle.setActive(false));

    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  test('of under a second is explained', async () => {
    const { screen, press } = await startRecording();

    await press('Stop recording');

    expect(await screen.findByText('That was too quick')).toBeOnTheScreen();
  });

  test('does not start on a full disk', async () => {
    const { screen, press } = await openReadyCamera();
    phone.files.isDiskFull = true;

    await press('Record');

    expect(screen.getByText('Your phone is almost full')).toBeOnTheScreen();
  });
});

describe('a recording that a full disk refuses', () => {
  const UNSAVED_TITLE = "Your video isn't saved yet";

  async function recordUnsavedVideo() {
    const capture = await startRecording();
    await advanceTime(3_000);
    phone.database.isDiskFull = true;
    await capture.press('Stop recording');
    await capture.screen.findByText(UNSAVED_TITLE);
    return capture;
  }

  test('opens Trim after Try again', async () => {
    const { screen, press } = await recordUnsavedVideo();
    phone.database.isDiskFull = false;

    await press('Try again');

    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  test('says so when Try again fails too', async () => {
    const { screen, press } = await recordUnsavedVideo();

    await press('Try again');

    expect(await screen.findByText(/still won't save/)).toBeOnTheScreen();
  });

  test('opens Trim on return from freeing space', async () => {
    const { screen } = await recordUnsavedVideo();
    phone.database.isDiskFull = false;

    await act(async () => phone.appLifecycle.setActive(true));

    expect(await screen.findByRole('button', { name: 'Analyze' })).toBeOnTheScreen();
  });

  test('is deleted by a confirmed Discard, which reopens the camera', async () => {
    const { screen, press } = await recordUnsavedVideo();
    phone.database.isDiskFull = false;

    await press('Discard video');
    await press('Discard');

    expect(await screen.findByLabelText('Camera preview')).toBeOnTheScreen();
    expect(listStoredData(phone)).toEqual([]);
  });
});
