import type { BatchDecoder } from './types';
import { deleteCacheFile } from '../../storage/cacheFiles';
import type { FrameImage } from '../../video/saveFrameImages';
import type { FrameReader } from '../types';

/** A batch is held in memory and cannot be cancelled, so it is small. */
const BATCH_SIZE = 4;

type BatchResult = { images: FrameImage[] } | { error: unknown };

function deleteImages(images: FrameImage[]): void {
  images.forEach(({ uri }) => deleteCacheFile(uri));
}

/** Decodes the next batch while the frames of the current one are being processed. */
export function createPrefetchingReader(timesMs: number[], decoder: BatchDecoder): FrameReader {
  const remainingTimesMs = [...timesMs];
  let unreadImages: FrameImage[] = [];
  let nextBatch = startBatch();

  /** A failure is kept as a value until its frames are read, which may never happen. */
  function startBatch(): Promise<BatchResult> | null {
    const batchTimesMs = remainingTimesMs.splice(0, BATCH_SIZE);
    if (batchTimesMs.length === 0) {
      return null;
    }
    return decoder.decodeBatch(batchTimesMs).then(
      (images) => ({ images }),
      (error: unknown) => ({ error })
    );
  }

  async function receiveBatch(): Promise<void> {
    const result = await nextBatch;
    if (result !== null && 'error' in result) {
      throw result.error;
    }
    unreadImages = result?.images ?? [];
    nextBatch = startBatch();
  }

  return {
    async readNextFrame() {
      if (unreadImages.length === 0) {
        await receiveBatch();
      }
      const image = unreadImages.shift();
      if (image === undefined) {
        throw new RangeError(`The reader is closed or has returned all ${timesMs.length} frames`);
      }
      const { uri, width, height } = image;
      return {
        width,
        height,
        textureSource: { localUri: uri },
        release: () => deleteCacheFile(uri),
      };
    },

    async close() {
      remainingTimesMs.length = 0;
      const result = await nextBatch;
      nextBatch = null;
      deleteImages(unreadImages.splice(0));
      if (result !== null && 'images' in result) {
        deleteImages(result.images);
      }
      await decoder.close();
    },
  };
}
