const BOX_HEADER_LENGTH = 8;

const EBML_IDS = {
  segment: 0x18538067,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  cluster: 0x1f43b675,
  clusterTimestamp: 0xe7,
  blockGroup: 0xa0,
  block: 0xa1,
  simpleBlock: 0xa3,
};
const EBML_PARENT_IDS = new Set([
  EBML_IDS.segment,
  EBML_IDS.info,
  EBML_IDS.cluster,
  EBML_IDS.blockGroup,
]);
/** Far above what a short video holds. It bounds the work that a crafted file can cause. */
const MAX_ELEMENT_COUNT = 100_000;

/** Returns the bytes from the content of the first ISO base media box of `type` onwards. */
function findBox(bytes: Buffer, type: string): Buffer {
  let offset = 0;
  for (let boxCount = 0; boxCount < MAX_ELEMENT_COUNT; boxCount += 1) {
    const contentOffset = offset + BOX_HEADER_LENGTH;
    if (bytes.toString('latin1', offset + 4, contentOffset) === type)
      return bytes.subarray(contentOffset);
    // A size of 1 means that a 64-bit size follows the header.
    const size = bytes.readUInt32BE(offset);
    offset += size === 1 ? Number(bytes.readBigUInt64BE(contentOffset)) : size;
  }
  throw new RangeError(`The file has no ${type} box`);
}

/**
 * Returns the duration in seconds, or `undefined` for a fragmented file, whose header states none.
 * Throws `RangeError` for a malformed file.
 */
export function readMp4Duration(bytes: Buffer): number | undefined {
  const header = findBox(findBox(bytes, 'moov'), 'mvhd');
  const has64BitTimes = header.readUInt8(0) === 1;
  const unitsPerSecond = header.readUInt32BE(has64BitTimes ? 20 : 12);
  const unitCount = has64BitTimes ? Number(header.readBigUInt64BE(24)) : header.readUInt32BE(16);
  return unitCount === 0 ? undefined : unitCount / unitsPerSecond;
}

/** An EBML integer is one byte longer than the count of leading zero bits in its first byte. */
function readIntegerLength(bytes: Buffer, offset: number): number {
  return Math.clz32(bytes.readUInt8(offset)) - 23;
}

function readElementHeader(
  bytes: Buffer,
  offset: number
): { id: number; contentOffset: number; size: number } {
  const idLength = readIntegerLength(bytes, offset);
  const sizeOffset = offset + idLength;
  const sizeLength = readIntegerLength(bytes, sizeOffset);
  const contentOffset = sizeOffset + sizeLength;

  let size = bytes.readUInt8(sizeOffset) & (0xff >> sizeLength);
  for (const byte of bytes.subarray(sizeOffset + 1, contentOffset)) size = size * 256 + byte;
  return { id: bytes.readUIntBE(offset, idLength), contentOffset, size };
}

/**
 * Returns the timestamp of the last block in seconds, because a browser's recording may state no
 * duration. Throws `RangeError` for a malformed file.
 */
export function readWebmDuration(bytes: Buffer): number {
  let nanosecondsPerTick = 1_000_000;
  let clusterTicks = 0;
  let lastBlockTicks = 0;
  let offset = 0;

  for (let elementCount = 0; offset < bytes.length; elementCount += 1) {
    if (elementCount === MAX_ELEMENT_COUNT)
      throw new RangeError(`The file has more than ${MAX_ELEMENT_COUNT} elements`);
    const { id, contentOffset, size } = readElementHeader(bytes, offset);
    if (id === EBML_IDS.timestampScale) nanosecondsPerTick = bytes.readUIntBE(contentOffset, size);
    if (id === EBML_IDS.clusterTimestamp) clusterTicks = bytes.readUIntBE(contentOffset, size);
    if (id === EBML_IDS.block || id === EBML_IDS.simpleBlock) {
      const timestampOffset = contentOffset + readIntegerLength(bytes, contentOffset);
      lastBlockTicks = Math.max(lastBlockTicks, clusterTicks + bytes.readInt16BE(timestampOffset));
    }
    offset = EBML_PARENT_IDS.has(id) ? contentOffset : contentOffset + size;
  }
  return (lastBlockTicks * nanosecondsPerTick) / 1e9;
}
