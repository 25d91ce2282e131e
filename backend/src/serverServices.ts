import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { openDatabase } from './database/dataSource';
import { createLogger } from './logger';
import { smtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything outside the process that the server depends on. */
export interface Services {
  settings: Settings;
  log: Logger;
  dataSource: DataSource;
  mailer: Mailer;
}

export async function openServices(
  settings: Settings,
  log: Logger = createLogger(settings.logLevel),
): Promise<Services> {
  return { settings, log, mailer: smtpMailer(settings), dataSource: await openDatabase(settings) };
}
