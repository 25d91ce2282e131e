import { randomUUID } from 'node:crypto';
import { photoUploadPath, type PhotoTarget } from '@odomark/core';
import sharp, { type Sharp } from 'sharp';
import type { Client } from './client';

export function picture(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function sendPhoto(
  client: Client,
  target: PhotoTarget,
  { key = randomUUID(), bytes }: { key?: string; bytes?: Uint8Array } = {},
): Promise<Response> {
  const body = new FormData();
  const file = new Blob([new Uint8Array(bytes ?? (await picture().jpeg().toBuffer()))], {
    type: 'image/jpeg',
  });
  body.append('file', file, 'photo.jpg');
  return client.fetch(photoUploadPath(target, key), { method: 'POST', body });
}

/** Gives the photo's key, and throws on a refusal. */
export async function uploadPhoto(client: Client, target: PhotoTarget, bytes?: Uint8Array): Promise<string> {
  const response = await sendPhoto(client, target, { bytes });
  if (!response.ok) throw new Error(`The upload answered ${response.status}: ${await response.text()}`);
  return ((await response.json()) as { key: string }).key;
}
