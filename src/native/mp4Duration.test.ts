import fc from 'fast-check';
import {
  AUDIO_DATA_BOX,
  buildBox,
  buildMovieBox,
  buildRecording,
  FILE_TYPE_BOX,
  UNFINALIZED_RECORDING,
} from '../../test/native/mp4';
import { parseMp4Duration } from './mp4Duration';

function parseBoxes(...boxes: Buffer[]): number | null {
  return parseMp4Duration(Buffer.concat(boxes).toString('latin1'));
}

/** The header of an `mdat` box with a 64-bit size, as Android writes it. */
function buildExtendedHeader(size: bigint): Buffer {
  const header = Buffer.from('\0\0\0\x01mdat????????', 'latin1');
  header.writeBigUInt64BE(size, 8);
  return header;
}

test('reads a header that follows the audio', () => {
  expect(parseBoxes(FILE_TYPE_BOX, AUDIO_DATA_BOX, buildMovieBox(12_340))).toBe(12_340);
});

test('reads a header that precedes the audio', () => {
  expect(parseBoxes(FILE_TYPE_BOX, buildMovieBox(300_000), AUDIO_DATA_BOX)).toBe(300_000);
});

test('reads a version 1 header, which has 64-bit fields', () => {
  expect(parseBoxes(FILE_TYPE_BOX, AUDIO_DATA_BOX, buildMovieBox(4500, 1))).toBe(4500);
});

test('skips a box that has a 64-bit size', () => {
  const audio = [buildExtendedHeader(116n), Buffer.alloc(100)];

  expect(parseBoxes(FILE_TYPE_BOX, ...audio, buildMovieBox(4500))).toBe(4500);
});

test.each([
  ['an empty file', []],
  ['a text file', [Buffer.from('This is not a recording.')]],
  ['a file without a moov box', [UNFINALIZED_RECORDING]],
  ['zeros reserved for the moov box', [FILE_TYPE_BOX, Buffer.alloc(4096), AUDIO_DATA_BOX]],
  ['a placeholder mdat size', [FILE_TYPE_BOX, buildExtendedHeader(0x3f3f3f3f3f3f3f3fn)]],
  ['a 64-bit size of zero', [FILE_TYPE_BOX, buildExtendedHeader(0n), buildMovieBox(4500)]],
  ['header bytes inside the audio', [FILE_TYPE_BOX, buildBox('mdat', buildMovieBox(4500))]],
  ['a short mvhd box', [FILE_TYPE_BOX, buildBox('moov', buildBox('mvhd', Buffer.alloc(8)))]],
  ['a recording without samples', [buildRecording(0)]],
])('returns null for %s', (_description, boxes) => {
  expect(parseBoxes(...boxes)).toBeNull();
});

test('returns null for a file truncated at any length', () => {
  const recording = buildRecording(4500);

  fc.assert(
    fc.property(fc.nat(recording.length - 1), length => {
      expect(parseBoxes(recording.subarray(0, length))).toBeNull();
    }),
    { seed: 1, numRuns: 500 }
  );
});
