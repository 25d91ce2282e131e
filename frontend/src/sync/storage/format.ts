import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { parseStored } from './values';

const FORMAT_KEY = 'format';

/** A kill may cut one short, so it must be safe to run again. */
type Migration = (storage: AccountStorage) => Promise<void>;

/** The first takes format 1 to format 2, and so on. Add to the end whenever a stored shape changes. */
const MIGRATIONS: readonly Migration[] = [];

/** Brings an account's storage up to this version's format. What a newer version wrote is left untouched. */
export async function migrate(storage: AccountStorage, migrations = MIGRATIONS): Promise<void> {
  const current = migrations.length + 1;
  const [text] = await storage.read([FORMAT_KEY]);
  const stored = parseStored(z.int().min(1), text);
  if (stored === undefined) return storage.write([[FORMAT_KEY, current]]);
  if (stored > current) throw new Error(`Storage is in format ${stored}, and this version reads ${current}.`);

  for (const [step, migration] of migrations.slice(stored - 1).entries()) {
    await migration(storage);
    await storage.write([[FORMAT_KEY, stored + step + 1]]);
  }
}
