import type { Page } from '@playwright/test';

/** Paths of the files that the browser's VideoStorage keeps in the origin private file system. */
export function listStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const analyses = await root.getDirectoryHandle('analyses', { create: true });
    const paths = [];
    for await (const analysisId of analyses.keys()) {
      const directory = await analyses.getDirectoryHandle(analysisId);
      for await (const fileName of directory.keys()) {
        paths.push(`${analysisId}/${fileName}`);
      }
    }
    return paths;
  });
}
