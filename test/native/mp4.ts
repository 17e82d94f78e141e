// Builders of MP4 files that have real box structure and no real audio.

export function buildBox(type: string, ...payloads: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), ...payloads]);
  box.writeUInt32BE(box.length);
  return box;
}

export function buildMovieBox(durationMs: number, version: 0 | 1 = 0): Buffer {
  const timescale = 44_100;
  const duration = Math.round((durationMs * timescale) / 1000);
  const header = Buffer.alloc(version === 0 ? 100 : 112);
  header.writeUInt8(version);
  if (version === 0) {
    header.writeUInt32BE(timescale, 12);
    header.writeUInt32BE(duration, 16);
  } else {
    header.writeUInt32BE(timescale, 20);
    header.writeBigUInt64BE(BigInt(duration), 24);
  }
  return buildBox('moov', buildBox('mvhd', header));
}

export const FILE_TYPE_BOX = buildBox('ftyp', Buffer.from('M4A \0\0\0\0M4A mp42isom', 'latin1'));
export const AUDIO_DATA_BOX = buildBox('mdat', Buffer.alloc(2000, 0xa5));

/** The file of a recorder that was terminated before it wrote the `moov` box. */
export const UNFINALIZED_RECORDING = Buffer.concat([FILE_TYPE_BOX, AUDIO_DATA_BOX]);

export function buildRecording(durationMs: number): Buffer {
  return Buffer.concat([UNFINALIZED_RECORDING, buildMovieBox(durationMs)]);
}
