import { z } from 'zod';

const required = z.string({ error: 'is required' });
const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });
const webAddress = address(/^https?$/, 'https://example.com').transform((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number({ error: 'must be a number' }).int().positive();
const list = required.transform((items) => items.split(/[\s,]+/).filter(Boolean));
// A key pasted onto one line has its line breaks spelt out.
const privateKey = required
  .includes('BEGIN PRIVATE KEY', { error: 'must be a PKCS #8 key in PEM form' })
  .transform((pem) => pem.replaceAll('\\n', '\n'));

/** Each key is read from the variable of the same name in capitals: `databaseUrl` from `DATABASE_URL`. */
const general = z.object({
  databaseUrl: required.regex(
    /^postgres(ql)?:\/\//,
    'must be an address such as postgres://user@host/odomark',
  ),
  databasePoolSize: count.min(2).default(10),
  host: required.default('127.0.0.1'),
  port: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535).default(3000),
  publicUrl: webAddress,
  sessionSecret: required.min(32, 'must be at least 32 characters'),
  smtpUrl: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  mailFrom: required.includes('@', { error: 'must hold an e-mail address' }),
  photoDir: required.optional(),
  trustProxy: list.default(['loopback']),
  logLevel: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  requestsPerMinute: count.default(12_000),
  codesPerAddress: count.default(6),
  codesPerIp: count.default(100),
  signInReturnUrls: list.pipe(z.array(address(/./, 'https://app.example.com'))).default([]),
  storeProductIds: list.default(['odomark.gtr.monthly', 'odomark.gtr.yearly']),
  termsUrl: webAddress.optional(),
  privacyUrl: webAddress.optional(),
  contactUrl: address(/^(https?|mailto)$/, 'mailto:help@example.com').optional(),
  iosDownloadUrl: webAddress.optional(),
  androidDownloadUrl: webAddress.optional(),
});

/** A group is off until one of its variables is set. `s3.bucketUrl` is read from `S3_BUCKET_URL`. */
const groups = {
  s3: z.object({
    bucketUrl: webAddress,
    region: required.default('us-east-1'),
    accessKeyId: required,
    secretAccessKey: required,
  }),
  google: z.object({
    clientId: required,
    clientSecret: required,
    issuer: webAddress.default('https://accounts.google.com'),
  }),
  apple: z.object({
    clientId: required,
    teamId: required,
    keyId: required,
    privateKey,
    issuer: webAddress.default('https://appleid.apple.com'),
  }),
  appStore: z.object({
    bundleId: required,
    issuerId: required,
    keyId: required,
    privateKey,
    apiUrls: list
      .pipe(z.array(webAddress))
      .default(['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com']),
  }),
  play: z.object({
    packageName: required,
    clientEmail: required,
    privateKey,
    pushEmail: required.optional(),
    pushKeysUrl: webAddress.default('https://www.googleapis.com/oauth2/v3/certs'),
    apiUrl: webAddress.default('https://androidpublisher.googleapis.com'),
    tokenUrl: webAddress.default('https://oauth2.googleapis.com/token'),
  }),
};

type Groups = { [Name in keyof typeof groups]: z.output<(typeof groups)[Name]> };
type PhotoPlace = Pick<Groups, 's3'> | { s3?: undefined; photoDir: string };

export type Environment = Record<string, string | undefined>;
export type GroupSettings<Name extends keyof Groups> = Groups[Name];
export type Settings = z.output<typeof general> & Partial<Groups> & PhotoPlace;

function variableName(...path: PropertyKey[]): string {
  return path.join('_').replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Throws one error that names every variable in need of attention, and shows no value. */
export function readSettings(environment: Environment): Settings {
  const faults: string[] = [];

  function read(schema: z.ZodObject, ...prefix: string[]): object | undefined {
    const given = Object.keys(schema.shape)
      .map((key) => [key, environment[variableName(...prefix, key)]?.trim()])
      .filter(([, value]) => value);
    if (prefix.length > 0 && given.length === 0) return undefined;
    const { data, error } = schema.safeParse(Object.fromEntries(given));
    for (const { path, message } of error?.issues ?? []) {
      faults.push(`${variableName(...prefix, ...path.slice(0, 1))}: ${message}`);
    }
    return data;
  }

  const settings: object = {
    ...read(general),
    ...Object.fromEntries(Object.entries(groups).map(([name, schema]) => [name, read(schema, name)])),
  };
  if (!environment.PHOTO_DIR?.trim() && !environment.S3_BUCKET_URL?.trim()) {
    faults.push('PHOTO_DIR: is required, unless S3_BUCKET_URL is set');
  }
  if (faults.length > 0) throw new Error(['Some settings need attention.', ...faults].join('\n  '));
  return settings as Settings;
}
