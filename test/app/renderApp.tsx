import { act, render, screen, userEvent } from '@testing-library/react-native';

import { launchApp, startProcess, waitUntilIdle } from './launchApp';
import type { FakePhone } from '../fakes/FakePhone';

import { createApp } from '~/App';

interface RenderOptions {
  /** A phone that an earlier launchApp() filled with analyses. By default a new one. */
  phone?: FakePhone;
  hasCompletedOnboarding?: boolean;
}

interface RenderedApp {
  screen: typeof screen;
  user: ReturnType<typeof userEvent.setup>;
  phone: FakePhone;
}

/** Renders the whole app on a FakePhone, under fake timers, and waits for its first screen. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { hasCompletedOnboarding = true } = options;
  const { phone, stores } = await launchApp(options.phone);
  await stores.settingsStore.getState().updateSettings({ hasCompletedOnboarding });

  const App = createApp(startProcess(phone));
  render(<App />);
  await act(waitUntilIdle);
  return { screen, user: userEvent.setup(), phone };
}
