import type { Api } from '../api/api';
import type { Billing } from './billing';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkMonitor } from './network';
import type { PhotoPicker } from './photos';
import type { ReminderScheduler } from './reminders';
import type { FilePicker, ShareSheet } from './sharing';
import type { FileStore, KeyValueStore, SecretStore } from './storage';
import type { DatePicker, SignInBrowser, SystemServices } from './system';

/** Everything outside the app's own code. An entry file builds these and hands them to `createApp`. */
export interface Services {
  api: Api;
  keyValue: KeyValueStore;
  files: FileStore;
  secret: SecretStore;
  network: NetworkMonitor;
  location: LocationService;
  map: MapService;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  reminders: ReminderScheduler;
  system: SystemServices;
  signInBrowser: SignInBrowser;
  DatePicker: DatePicker;
  /** Null in a build with no store adapter. */
  billing: Billing | null;
}

let provided: Services | null = null;

export function provideServices(given: Services): void {
  provided = given;
}

export function services(): Services {
  if (!provided) throw new Error('createApp has not been given its services yet.');
  return provided;
}
