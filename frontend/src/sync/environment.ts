import type { Language } from '@odomark/core';
import type { Services } from '../device/services';

export interface DeviceTime {
  now(): number;
  /** Returns how to cancel. */
  after(delayMs: number, task: () => void): () => void;
}

/** All that the data layer takes from outside, so that one process can run several phones. */
export interface Environment extends Pick<Services, 'api' | 'keyValue' | 'files' | 'secret' | 'network'> {
  time: DeviceTime;
  newId(): string;
  language(): Language;
}

export function pause(time: DeviceTime, delayMs: number): Promise<void> {
  return new Promise((resolve) => time.after(delayMs, resolve));
}

/** Waits for the work, but no longer than the limit. The work itself goes on. */
export function waitAtMost(time: DeviceTime, limitMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancel = time.after(limitMs, resolve);
    void work.then(cancel, cancel).then(resolve);
  });
}
