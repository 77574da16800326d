import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { type AnalysisOptions, type HeadlessApp, launchApp } from './launchApp';
import { renderApp } from './renderApp';
import type { FakeVideoPlayer } from '../fakes/FakeVideoPlayer';

/** Every view that measures itself is told that it has this size. */
export const LAYOUT_SIZE = { width: 300, height: 300 };

/** Long enough for a screen transition and for the UI thread's pending updates. */
const TRANSITION_TIMEOUT_MS = 1_000;

/** Lets timers and promises run, then gives the views their layout, which Jest never does. */
export async function waitForScreen(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS));
  // handleLayout is useLayoutSize's handler. Lists and the navigator keep their default layout.
  screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout?.name === 'handleLayout'
  ).forEach((view) => fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT_SIZE } }));
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_TIMEOUT_MS));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForScreen();
}

/** Restarts the app on the given one's phone and opens the newest analysis from Home. */
export async function openNewestAnalysis({ phone }: HeadlessApp): Promise<void> {
  await renderApp({ phone });
  fireEvent.press(screen.getAllByRole('button', { name: /, Today, / })[0]);
  await waitForScreen();
}

export async function openNewAnalysis(options?: AnalysisOptions): Promise<HeadlessApp['phone']> {
  const app = await launchApp();
  await app.addAnalysis(options);
  await openNewestAnalysis(app);
  return app.phone;
}

export async function fireDragGesture(testId: string, startX: number, endX: number): Promise<void> {
  const end = { x: endX, translationX: endX - startX };
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, x: startX },
      { state: State.ACTIVE, x: startX, translationX: 0 },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ])
  );
  await waitForScreen();
}

export async function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await waitForScreen();
}

/** The video players of the top screen, from left to right. */
export function getVideoPlayers(): FakeVideoPlayer[] {
  return screen
    .getAllByTestId('video-stage')
    .map((stage) => stage.find(({ props }) => 'player' in props).props.player);
}
