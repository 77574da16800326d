const LENGTH_BYTE_COUNT = 4;
const START_CODE = [0, 0, 0, 1];

function isStartCodeAt(sample: Uint8Array, offset: number): boolean {
  return START_CODE.every((byte, index) => sample[offset + index] === byte);
}

/**
 * Samsung's slow-motion files join several H.264 NAL units with Annex B start codes under one length
 * prefix. Returns a copy of the sample in which each start code has become a length prefix.
 */
export function splitNalUnits(sample: Uint8Array): Uint8Array {
  const result = Uint8Array.from(sample);
  const view = new DataView(result.buffer);

  let prefixOffset = 0;
  while (prefixOffset < sample.length) {
    const endOffset = prefixOffset + LENGTH_BYTE_COUNT + view.getUint32(prefixOffset);
    if (endOffset > sample.length) {
      throw new RangeError(`A NAL unit ends at ${endOffset} in a sample of ${sample.length} bytes`);
    }
    // Emulation prevention keeps a start code out of every unit's payload.
    for (let offset = prefixOffset + LENGTH_BYTE_COUNT; offset < endOffset; offset += 1) {
      if (isStartCodeAt(sample, offset)) {
        view.setUint32(prefixOffset, offset - prefixOffset - LENGTH_BYTE_COUNT);
        prefixOffset = offset;
      }
    }
    view.setUint32(prefixOffset, endOffset - prefixOffset - LENGTH_BYTE_COUNT);
    prefixOffset = endOffset;
  }
  return result;
}
