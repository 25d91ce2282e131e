import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';

/** Made afresh by each run, for the stand-ins to sign and check with. Apple uses the first kind, Google the second. */
export const ecKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const rsaKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export function privatePem({ privateKey }: KeyPairKeyObjectResult): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
