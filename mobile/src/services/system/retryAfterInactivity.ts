import type { AppLifecycle } from './types';

function waitUntilActive(appLifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe(resolveIfActive);
    resolveIfActive(appLifecycle.isActive());

    function resolveIfActive(isActive: boolean): void {
      if (isActive) {
        unsubscribe();
        resolve();
      }
    }
  });
}

/**
 * Repeats an operation that failed while the app was inactive, once the app is active again. iOS
 * invalidates video decoders in the background, and that failure says nothing about the file.
 */
export async function retryAfterInactivity<Result>(
  appLifecycle: AppLifecycle,
  operation: () => Promise<Result>
): Promise<Result> {
  let wasInactive = !appLifecycle.isActive();
  const unsubscribe = appLifecycle.subscribe((isActive) => {
    wasInactive ||= !isActive;
  });
  try {
    return await operation();
  } catch (error) {
    if (!wasInactive) {
      throw error;
    }
  } finally {
    unsubscribe();
  }
  await waitUntilActive(appLifecycle);
  return retryAfterInactivity(appLifecycle, operation);
}
