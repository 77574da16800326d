import { findPeople } from '@sideon/core/pose/findPeople';
import { mapFrames } from '@sideon/core/pose/frameStreams';
import type { InferenceFrame } from '@sideon/core/pose/inference';
import { refinePose } from '@sideon/core/pose/refinePoseFrames';
import type { Joint } from '@sideon/core/pose/types';

import { createPageServices } from '../../harness/createPageServices';
import { fetchBlob } from '../../standIns/browser/fetchBlob';

import type { DecodedFrame, FrameDecoder } from '~/services/pose/types';
import { withFrameSource } from '~/services/pose/withFrameSource';

async function decodeImage(imageUrl: string): Promise<DecodedFrame> {
  const bitmap = await createImageBitmap(await fetchBlob(imageUrl));
  const { width, height } = bitmap;
  return { width, height, textureSource: bitmap, release: () => bitmap.close() };
}

/** Presents still images as a video in which each frame's time is its index. */
function createImageDecoder(imageUrls: string[]): FrameDecoder {
  return {
    openVideo: async () => ({
      getFrameTimes: async () => [...imageUrls.keys()],
      openReader(indices) {
        let readCount = 0;
        return {
          readNextFrame: () => decodeImage(imageUrls[indices[readCount++]]),
          close: async () => undefined,
        };
      },
      close: async () => undefined,
    }),
  };
}

async function locateJoints(frame: InferenceFrame): Promise<Joint[]> {
  const [player] = await findPeople(frame);
  return player ? ((await refinePose(frame, player.region)) ?? player).joints : [];
}

/** Finds and refines the largest person in each image on its own, as the app does in a frame. */
export function locatePlayers(imageUrls: string[]): Promise<Joint[][]> {
  const services = { ...createPageServices(), frameDecoder: createImageDecoder(imageUrls) };
  return withFrameSource(services, 'images', new AbortController().signal, (source) =>
    mapFrames(source, [...imageUrls.keys()], locateJoints)
  );
}
