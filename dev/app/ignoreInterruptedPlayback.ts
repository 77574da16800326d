/**
 * A browser rejects a pending video.play() when the video is paused or removed, and expo-video's
 * web player drops that promise. The interruption is intended, so it must not surface as an error.
 */
export function ignoreInterruptedPlayback(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      const { reason } = event;
      const isAborted = reason instanceof DOMException && reason.name === 'AbortError';
      if (isAborted && reason.message.includes('play()')) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    // The capture phase precedes the listener of Expo's error overlay.
    { capture: true }
  );
}
