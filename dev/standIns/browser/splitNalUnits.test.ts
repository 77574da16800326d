import { splitNalUnits } from './splitNalUnits';

test('gives each unit behind a start code its own length', () => {
  const sample = Uint8Array.of(0, 0, 0, 9, 0x6e, 0xc0, 0, 0, 0, 1, 0x65, 7, 8);

  expect([...splitNalUnits(sample)]).toEqual([0, 0, 0, 2, 0x6e, 0xc0, 0, 0, 0, 3, 0x65, 7, 8]);
});

test('keeps a well-formed sample, although a length of 1 looks like a start code', () => {
  const sample = Uint8Array.of(0, 0, 0, 1, 0x09, 0, 0, 0, 2, 0x65, 7);

  expect(splitNalUnits(sample)).toEqual(sample);
});

test('rejects a length that exceeds the sample', () => {
  expect(() => splitNalUnits(Uint8Array.of(0xff, 0, 0, 0, 0x65))).toThrow(RangeError);
});
