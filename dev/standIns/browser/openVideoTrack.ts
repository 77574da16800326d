import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputVideoTrack,
  MkvOutputFormat,
  Output,
} from 'mediabunny';

import { fetchBlob } from './fetchBlob';
import { splitNalUnits } from './splitNalUnits';

import { VideoImportError } from '~/services/video/VideoImportError';

async function getDecodableTrack(input: Input): Promise<InputVideoTrack> {
  if (!(await input.canRead())) {
    throw new VideoImportError('not_video', 'The file is not in a known container format');
  }
  const track = await input.getPrimaryVideoTrack();
  if (track === null) {
    throw (await input.getPrimaryAudioTrack())
      ? new VideoImportError('audio_only', 'The file has an audio track but no video track')
      : new VideoImportError('corrupt', 'The container has no readable track');
  }
  if (!(await track.canDecode())) {
    const codec = (await track.getCodec()) ?? (await track.getInternalCodecId());
    throw new VideoImportError('undecodable', `This browser cannot decode the codec ${codec}`);
  }
  return track;
}

async function openBlob(blob: Blob): Promise<InputVideoTrack> {
  const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
  try {
    return await getDecodableTrack(input);
  } catch (error) {
    input.dispose();
    throw error;
  }
}

/** Phones decode such a track, but mediabunny finds no keyframe to start from. */
async function hasJoinedNalUnits(track: InputVideoTrack): Promise<boolean> {
  const keyPacket = await new EncodedPacketSink(track).getFirstKeyPacket({
    verifyKeyPackets: true,
  });
  return keyPacket === null && (await track.getCodec()) === 'avc';
}

/** Matroska, because mediabunny's MP4 would let the bitstream override the file's pixel shape. */
async function remuxWithSplitNalUnits(track: InputVideoTrack): Promise<Blob> {
  const source = new EncodedVideoPacketSource('avc');
  const target = new BufferTarget();
  const output = new Output({ format: new MkvOutputFormat(), target });
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;

  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await source.add(packet.clone({ data: splitNalUnits(packet.data) }), { decoderConfig });
  }
  await output.finalize();
  return new Blob([target.buffer!]);
}

/**
 * Returns a track that WebCodecs can decode; the caller disposes of track.input. A file that is
 * empty, not a video, audio only or in an unsupported codec rejects with a VideoImportError.
 */
export async function openVideoTrack(videoUri: string): Promise<InputVideoTrack> {
  const blob = await fetchBlob(videoUri);
  if (blob.size === 0) {
    throw new VideoImportError('empty', 'The file has 0 bytes');
  }
  const track = await openBlob(blob);
  if (!(await hasJoinedNalUnits(track))) {
    return track;
  }
  return openBlob(await remuxWithSplitNalUnits(track).finally(() => track.input.dispose()));
}
