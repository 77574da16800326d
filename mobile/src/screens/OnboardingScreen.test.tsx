import { fireEvent } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { launchApp } from '~test/app/launchApp';
import { renderApp } from '~test/app/renderApp';

function renderOnboarding() {
  return renderApp({ hasCompletedOnboarding: false });
}

test('the first launch explains filming from the side', async () => {
  const { screen } = await renderOnboarding();

  expect(screen.getByRole('heading', { name: 'Film one shot from the side' })).toBeOnTheScreen();
});

test('Next shows what is read and what is not', async () => {
  const { screen, user } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('Weight transfer')).toBeOnTheScreen();
  expect(screen.getByText('Paddle face')).toBeOnTheScreen();
});

test('a swipe to the last panel offers Get started', async () => {
  const { screen } = await renderOnboarding();

  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0], {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('Get started opens Home', async () => {
  const { screen, user } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByRole('button', { name: 'New analysis' })).toBeOnTheScreen();
});

test('onboarding stays completed after a restart', async () => {
  const { screen, user, phone } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'Skip' }));
  screen.unmount();

  const { stores } = await launchApp(phone);
  expect(stores.settingsStore.getState().settings.hasCompletedOnboarding).toBe(true);
});
