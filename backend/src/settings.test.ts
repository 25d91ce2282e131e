import { describe, expect, it } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://odomark:hunter2@localhost/odomark',
  PUBLIC_URL: 'https://odomark.example.com/',
  SESSION_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Odomark <hello@example.com>',
  PHOTO_DIR: '/var/lib/odomark',
};

describe('settings', () => {
  it('listens on loopback with every optional service off unless told otherwise', () => {
    expect(readSettings({ ...REQUIRED, HOST: '', GOOGLE_CLIENT_ID: ' ' })).toMatchObject({
      host: '127.0.0.1',
      publicUrl: 'https://odomark.example.com',
      google: undefined,
      appStore: undefined,
      s3: undefined,
    });
  });

  it.each(Object.keys(REQUIRED))('has no default for %s', (name) => {
    expect(() => readSettings({ ...REQUIRED, [name]: undefined })).toThrow(`${name}: `);
  });

  it('names every fault at once and repeats no value', () => {
    const read = () =>
      readSettings({ ...REQUIRED, SESSION_SECRET: 'hunter2', PORT: 'hunter2', SMTP_URL: 'hunter2' });
    expect(read).toThrow(/PORT.*SESSION_SECRET.*SMTP_URL/s);
    expect(read).not.toThrow(/hunter2/);
  });

  it('refuses a service that is half configured', () => {
    expect(() => readSettings({ ...REQUIRED, APP_STORE_KEY_ID: 'K' })).toThrow(
      'APP_STORE_BUNDLE_ID: is required',
    );
  });

  it('takes a bucket in place of the photo folder', () => {
    const s3 = {
      S3_BUCKET_URL: 'https://s3.example.com/photos',
      S3_ACCESS_KEY_ID: 'a',
      S3_SECRET_ACCESS_KEY: 'b',
    };
    expect(readSettings({ ...REQUIRED, PHOTO_DIR: '', ...s3 }).s3?.bucketUrl).toBe(s3.S3_BUCKET_URL);
  });
});
