import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { LIMITS, Refusal, type PhotoSize } from '@odomark/core';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

export type Renditions = Record<PhotoSize, Buffer>;

const LONGEST_SIDE: Record<PhotoSize, number> = { full: 2048, thumbnail: 640 };
// JPEG, PNG and WebP. libvips reads many more formats, and none of those decoders is shown an upload.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Enough for a progressive JPEG of 12 megapixels, and for a PNG that is 12,000 pixels wide.
const WHOLE_PICTURE_BYTES = 40_000_000;
const ROW_BYTES = 48_000;

// One picture is decoded at a time, from one buffer, so memory stays level however many arrive.
const oneAtATime = pLimit(1);
const workspace = Buffer.alloc(LIMITS.photoBytes);
sharp.concurrency(1);
sharp.cache(false);

function notAnImage(): never {
  throw new Refusal('not_an_image');
}

/** Only the pixels are carried over: sharp writes no EXIF, XMP or IPTC unless asked to. */
function encode(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAnImage);
}

/** Most pictures are shrunk as they are read. An interlaced one is held whole, and a PNG by hundreds of rows. */
function takesTooMuchMemory({ format, width, height, channels, depth, isProgressive }: Metadata): boolean {
  const rowBytes = width * channels * (depth === 'uchar' ? 1 : 2);
  return (
    (isProgressive && rowBytes * height > WHOLE_PICTURE_BYTES) || (format === 'png' && rowBytes > ROW_BYTES)
  );
}

async function render(bytes: Buffer): Promise<Renditions> {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) notAnImage();
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(notAnImage);
  if (metadata.width * metadata.height > LIMITS.photoPixels) throw new Refusal('photo_too_large');
  if (takesTooMuchMemory(metadata)) throw new Refusal('photo_format_too_large');
  const full = await encode(bytes, 'full');
  return { full, thumbnail: await encode(full, 'thumbnail') };
}

/** The upload waits its turn in a file with no name, so that not even a crash leaves its GPS tags on disk. */
export async function renderUpload(upload: Readable & { truncated: boolean }): Promise<Renditions> {
  const path = join(tmpdir(), `odomark-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    await writeFile(file, upload).catch((error: NodeJS.ErrnoException) => {
      throw error.syscall === 'write' ? error : new Refusal('bad_request');
    });
    if (upload.truncated) throw new Refusal('photo_too_large');
    return await oneAtATime(async () => {
      const { bytesRead } = await file.read(workspace, 0, workspace.length, 0);
      return render(workspace.subarray(0, bytesRead));
    });
  } finally {
    await file.close();
  }
}
