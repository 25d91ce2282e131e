import type { StorePlatform } from '@odomark/core';
import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';
import { openDatabase } from './database/dataSource';
import { smtpMailer, type Mailer } from './mail/mailer';
import { appStore } from './services/billing/appStore';
import { playStore } from './services/billing/playStore';
import type { Store } from './services/billing/store';
import { bucketStore } from './services/photos/bucketStore';
import { folderStore } from './services/photos/folderStore';
import type { PhotoStore } from './services/photos/photoStore';
import type { Settings } from './settings';

/** Everything outside the process that the server depends on. */
export interface Services {
  settings: Settings;
  log: Logger;
  dataSource: DataSource;
  mailer: Mailer;
  photos: PhotoStore;
  stores: Partial<Record<StorePlatform, Store>>;
}

export async function openServices(settings: Settings, log: Logger): Promise<Services> {
  return {
    settings,
    log,
    mailer: smtpMailer(settings),
    photos: settings.s3 ? bucketStore(settings.s3) : await folderStore(settings.photoDir),
    stores: {
      ios: settings.appStore && appStore(settings.appStore, settings.storeProductIds),
      android: settings.play && playStore(settings.play, settings.storeProductIds),
    },
    dataSource: await openDatabase(settings),
  };
}
