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

/** Overwrites the stored video of the only analysis. The page must be reloaded afterwards. */
export async function replaceStoredVideo(page: Page, content: Buffer) {
  const videoPath = (await listStoredFiles(page)).find((path) => path.includes('video'))!;
  await page.evaluate(
    async ({ pathSegments: [analysisId, fileName], bytes }) => {
      const root = await navigator.storage.getDirectory();
      const analyses = await root.getDirectoryHandle('analyses');
      const directory = await analyses.getDirectoryHandle(analysisId);
      const stream = await (await directory.getFileHandle(fileName)).createWritable();
      await stream.write(new Uint8Array(bytes));
      await stream.close();
    },
    { pathSegments: videoPath.split('/'), bytes: [...content] }
  );
}
