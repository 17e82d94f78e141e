// An MP4 file is a sequence of boxes: a 32-bit size, a four-character type and a payload. Both
// platforms write the `moov` box, without which the audio is unplayable, when recording stops.
// Its `mvhd` child holds the duration.

const HEADER_SIZE = 8;
const EXTENDED_HEADER_SIZE = 16;
/** The size value that announces a 64-bit size after the type. */
const EXTENDED_SIZE_MARKER = 1;
/** The size value of a box that extends to the end of its container. */
const UNBOUNDED_SIZE_MARKER = 0;

/** Offsets and sizes of the `mvhd` fields, indexed by the box's version. */
const MOVIE_HEADER_LAYOUTS = [
  { timescaleOffset: 12, durationOffset: 16, durationSize: 4 },
  { timescaleOffset: 20, durationOffset: 24, durationSize: 8 },
];

interface ByteRange {
  start: number;
  end: number;
}

/**
 * Returns the duration in milliseconds, or null for a file that is unfinalized, truncated, empty
 * or not MP4. `bytes` is a binary string, with one character per byte.
 */
export function parseMp4Duration(bytes: string): number | null {
  const movie = findBoxPayload(bytes, 'moov', { start: 0, end: bytes.length });
  const header = movie && findBoxPayload(bytes, 'mvhd', movie);
  if (!header) return null;

  const layout = MOVIE_HEADER_LAYOUTS[readUnsigned(bytes, header.start, 1)];
  if (!layout || header.start + layout.durationOffset + layout.durationSize > header.end) {
    return null;
  }

  const unitsPerSecond = readUnsigned(bytes, header.start + layout.timescaleOffset, 4);
  const duration = readUnsigned(bytes, header.start + layout.durationOffset, layout.durationSize);
  if (unitsPerSecond === 0 || duration === 0) return null;
  return Math.round((duration / unitsPerSecond) * 1000);
}

/** Returns the payload of the first complete box of `type` directly in `container`. */
function findBoxPayload(bytes: string, type: string, container: ByteRange): ByteRange | null {
  let offset = container.start;
  while (offset + HEADER_SIZE <= container.end) {
    const payload = readPayloadRange(bytes, offset, container.end);
    const isComplete = payload.start <= payload.end && payload.end <= container.end;
    if (!isComplete) return null;
    if (bytes.slice(offset + 4, offset + HEADER_SIZE) === type) return payload;
    offset = payload.end;
  }
  return null;
}

function readPayloadRange(bytes: string, offset: number, containerEnd: number): ByteRange {
  const size = readUnsigned(bytes, offset, 4);
  if (size === EXTENDED_SIZE_MARKER) {
    const extendedSize = readUnsigned(bytes, offset + HEADER_SIZE, 8);
    return { start: offset + EXTENDED_HEADER_SIZE, end: offset + extendedSize };
  }
  const end = size === UNBOUNDED_SIZE_MARKER ? containerEnd : offset + size;
  return { start: offset + HEADER_SIZE, end };
}

/** Reads a big-endian unsigned integer. */
function readUnsigned(bytes: string, offset: number, byteCount: number): number {
  let value = 0;
  for (const byte of bytes.slice(offset, offset + byteCount)) {
    value = value * 256 + byte.charCodeAt(0);
  }
  return value;
}
