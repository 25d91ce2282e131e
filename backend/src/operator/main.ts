import { exitWith } from '../exitWith';
import { createLogger } from '../logger';
import { openServices } from '../serverServices';
import { readSettings } from '../settings';
import { findCommand } from './commands';

async function operate(words: string[]): Promise<void> {
  const command = findCommand(words);
  const services = await openServices(readSettings(process.env), createLogger('warn'));
  console.log(await command(services).finally(() => services.dataSource.destroy()));
}

await operate(process.argv.slice(2)).catch(exitWith);
