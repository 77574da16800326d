import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type * as KeypointsPage from './keypointsPage';
import { imageLabelSchema, type KeypointScores, scoreKeypoints } from './scoreKeypoints';
import { openBrowserModule } from '../../harness/openBrowserModule';

/** Scores the app's player search and Heavy refinement on the labelled still images. */
export async function evaluateKeypoints(dataDirectory: string): Promise<KeypointScores> {
  const keypointsDirectory = path.join(dataDirectory, 'ground-truth', 'keypoints');
  const labelsJson = await readFile(path.join(keypointsDirectory, 'labels.json'), 'utf8');
  const labels = imageLabelSchema.array().parse(JSON.parse(labelsJson));

  const { call, createFileUrl, close } = await openBrowserModule<typeof KeypointsPage>(
    path.join(__dirname, 'keypointsPage.ts')
  );
  try {
    const imageUrls = await Promise.all(
      labels.map(({ file }) => createFileUrl(path.join(keypointsDirectory, 'images', file)))
    );
    return scoreKeypoints(labels, await call('locatePlayers', imageUrls));
  } finally {
    await close();
  }
}
