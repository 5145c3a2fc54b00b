const FILE_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const DS64_MIN_SIZE = 24;
const FORMAT_MIN_SIZE = 16;
/** Declared by RF64 files, whose `ds64` chunk holds the size, and by writers that cannot seek. */
const UNKNOWN_SIZE = 0xffffffff;

/** A Uint8Array, or a file that is read on demand. */
export interface ByteSource {
  length: number;
  subarray(startOffset: number, endOffset: number): Uint8Array;
}

interface ByteRange {
  offset: number;
  size: number;
}

interface WavChunks {
  format: DataView;
  data: ByteRange;
  /** The frame count of an RF64 file, whose data size from FFmpeg includes a trailing peak chunk. */
  maxFrameCount: number;
}

export function readView(source: ByteSource, { offset, size }: ByteRange): DataView {
  const bytes = source.subarray(offset, offset + size);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readTag(source: ByteSource, offset: number): string {
  return String.fromCharCode(...source.subarray(offset, offset + 4));
}

function readUint64(source: ByteSource, offset: number): number {
  const view = readView(source, { offset, size: 8 });
  return view.getUint32(0, true) + 2 ** 32 * view.getUint32(4, true);
}

/** An odd chunk is followed by a pad byte, which some writers omit. */
function getNextChunkOffset(source: ByteSource, { offset, size }: ByteRange): number {
  const endOffset = offset + size;
  const hasPadByte = size % 2 === 1 && !/^[a-z]/i.test(readTag(source, endOffset));
  return hasPadByte ? endOffset + 1 : endOffset;
}

/**
 * The body of the `fmt ` chunk and the location of the samples. Other chunks are skipped unread.
 * Samples whose size is unknown or 0, as an interrupted recorder leaves it, extend to the file's end.
 */
export function findWavChunks(source: ByteSource): WavChunks {
  const containerId = readTag(source, 0);
  if (containerId === 'RIFX') throw new Error('big-endian WAV (RIFX) is not supported');
  if (!['RIFF', 'RF64'].includes(containerId) || readTag(source, 8) !== 'WAVE')
    throw new Error('not a valid WAV file: no RIFF or RF64 header');

  let format: DataView | null = null;
  let data: ByteRange | null = null;
  let rf64DataSize = 0;
  let maxFrameCount = Infinity;
  let chunkOffset = FILE_HEADER_SIZE;
  while (chunkOffset + CHUNK_HEADER_SIZE <= source.length) {
    const id = readTag(source, chunkOffset);
    if (!/^[ -~]{4}$/.test(id)) break;
    let size = readView(source, { offset: chunkOffset + 4, size: 4 }).getUint32(0, true);
    if (id === 'data') size = (size === UNKNOWN_SIZE ? rf64DataSize : size) || Infinity;
    const offset = chunkOffset + CHUNK_HEADER_SIZE;
    const body = { offset, size: Math.min(size, source.length - offset) };
    if (id === 'data') {
      data = body;
    } else if (id === 'fmt ' && body.size >= FORMAT_MIN_SIZE) {
      format = readView(source, body);
    } else if (id === 'ds64' && body.size >= DS64_MIN_SIZE) {
      rf64DataSize = readUint64(source, offset + 8);
      maxFrameCount = readUint64(source, offset + 16) || Infinity;
    }
    if (format && data) return { format, data, maxFrameCount };
    chunkOffset = getNextChunkOffset(source, body);
  }
  throw new Error(`not a valid WAV file: no complete "${format ? 'data' : 'fmt '}" chunk`);
}
