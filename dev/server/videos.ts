import sharp from 'sharp';

/** A lossy WebP file is a RIFF header of this length followed by one VP8 key frame. */
const WEBP_HEADER_LENGTH = 20;
const WIDTH = 320;
const HEIGHT = 240;

function encodeInteger(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Encodes an EBML element. Its size always takes four bytes, which the leading 0x10 declares. */
function encodeElement(hexId: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from(hexId, 'hex'),
    encodeInteger(0x10000000 + content.length),
    content,
  ]);
}

function encodeTracks(): Buffer {
  const trackNumber = encodeElement('d7', encodeInteger(1));
  const trackUid = encodeElement('73c5', encodeInteger(1));
  const videoType = encodeElement('83', encodeInteger(1));
  const codec = encodeElement('86', Buffer.from('V_VP8'));
  const size = encodeElement(
    'e0',
    encodeElement('b0', encodeInteger(WIDTH)),
    encodeElement('ba', encodeInteger(HEIGHT))
  );
  return encodeElement(
    '1654ae6b',
    encodeElement('ae', trackNumber, trackUid, videoType, codec, size)
  );
}

function encodeCluster(frame: Buffer, milliseconds: number): Buffer {
  const timestamp = encodeElement('e7', encodeInteger(milliseconds));
  const keyFrameHeader = Buffer.from('81000080', 'hex');
  return encodeElement('1f43b675', timestamp, encodeElement('a3', keyFrameHeader, frame));
}

/** Encodes a silent WebM video that shows `picture` for `seconds`. */
export async function drawVideo(picture: Buffer, seconds = 4): Promise<Buffer> {
  const webp = await sharp(picture).resize(WIDTH, HEIGHT).webp().toBuffer();
  const frame = webp.subarray(WEBP_HEADER_LENGTH);
  const clusters = Array.from({ length: seconds + 1 }, (_, second) =>
    encodeCluster(frame, second * 1000)
  );

  const durationMs = Buffer.alloc(4);
  durationMs.writeFloatBE(seconds * 1000);
  const timestampScale = encodeElement('2ad7b1', encodeInteger(1_000_000));
  const info = encodeElement('1549a966', timestampScale, encodeElement('4489', durationMs));
  const header = encodeElement('1a45dfa3', Buffer.from('428284', 'hex'), Buffer.from('webm'));
  return Buffer.concat([header, encodeElement('18538067', info, encodeTracks(), ...clusters)]);
}
