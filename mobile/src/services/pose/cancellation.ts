import type { AppLifecycle } from '../system/types';

/** React Native's AbortSignal has no throwIfAborted. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw Object.assign(new Error('Pose extraction was aborted.'), { name: 'AbortError' });
  }
}

function waitForLifecycleChange(appLifecycle: AppLifecycle, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.subscribe(finish);
    signal.addEventListener('abort', finish);

    function finish(): void {
      unsubscribe();
      signal.removeEventListener('abort', finish);
      resolve();
    }
  });
}

/**
 * Runs task once the app is active, in the same turn as the check. iOS does not flush GL commands
 * while the app is inactive, so a GL call made then would block the JavaScript thread.
 */
export async function runWhenActive<Result>(
  appLifecycle: AppLifecycle,
  signal: AbortSignal,
  task: () => Result
): Promise<Result> {
  while (!signal.aborted && !appLifecycle.isActive()) {
    await waitForLifecycleChange(appLifecycle, signal);
  }
  throwIfAborted(signal);
  return task();
}
