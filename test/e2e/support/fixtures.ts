import { expect, test as playwrightTest } from '@playwright/test';

import { DEV_SETTINGS_KEY, type DevSettings } from '../../../dev/app/devSettings';

/** Metro compiles the bundle during the first page load. */
const LAUNCH_TIMEOUT_MS = 240_000;

interface LaunchOptions extends Partial<DevSettings> {
  /** Stops on the first onboarding panel instead of continuing to Home. */
  isOnboardingShown?: boolean;
}

interface AppFixtures {
  /** Opens a fresh install with the stand-ins in the given state. */
  launchApp: (options?: LaunchOptions) => Promise<void>;
}

export const test = playwrightTest.extend<AppFixtures>({
  launchApp: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Fast Refresh would reload the page when a source file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    await provide(async ({ isOnboardingShown = false, ...devSettings } = {}) => {
      await page.addInitScript(
        ({ key, state }) => {
          if (localStorage.getItem(key) === null) {
            localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
          }
        },
        { key: DEV_SETTINGS_KEY, state: devSettings }
      );
      await page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
      const skipButton = page.getByRole('button', { name: 'Skip' });
      await skipButton.waitFor({ timeout: LAUNCH_TIMEOUT_MS });
      if (!isOnboardingShown) {
        await skipButton.tap();
        await page.getByRole('button', { name: 'New analysis' }).waitFor();
      }
    });

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
