import type { VideoPicker } from '~/services/video/types';

/**
 * expo-image-picker on web rejects a file by its MIME type with an untyped error. This picker
 * passes every file on, so that the inspector names what is wrong with it.
 */
export function createBrowserVideoPicker(): VideoPicker {
  return {
    pickVideo: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = 'video/*';
        input.hidden = true;

        function resolveWithSelection(): void {
          const file = input.files?.[0];
          input.remove();
          resolve(file ? { uri: URL.createObjectURL(file) } : null);
        }

        input.addEventListener('change', resolveWithSelection);
        input.addEventListener('cancel', resolveWithSelection);
        document.body.append(input);
        input.click();
      }),
  };
}
