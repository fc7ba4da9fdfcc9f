import {crc32, deflateSync} from 'node:zlib';
import type {RenderedImage} from '@resvg/resvg-js';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.of(8, 2, 0, 0, 0);
const NO_FILTER = Buffer.of(0);

function uint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type: string, ...parts: Buffer[]) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return [uint32(body.length - type.length), body, uint32(crc32(body))];
}

/** The App Store refuses an icon with an alpha channel, which resvg always writes. */
export function opaquePng({width, height, pixels}: RenderedImage) {
  const rgb = pixels.filter((_, index) => index % 4 !== 3);
  const rows = Array.from({length: height}, (_, row) => [
    NO_FILTER,
    rgb.subarray(row * width * 3, (row + 1) * width * 3),
  ]);
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB),
    ...chunk('IDAT', deflateSync(Buffer.concat(rows.flat()))),
    ...chunk('IEND'),
  ]);
}
