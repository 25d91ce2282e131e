import type { Fix } from '@odomark/core';
import { Mutex } from 'async-mutex';
import { services } from '../device/services';
import { t } from '../i18n';
import { newId } from '../store/ids';
import { Drive } from './drive';
import { useRecording } from './state';
import { eraseDrive, readDrive, readDriver } from './storedDrive';

const mutex = new Mutex();
let drive: Drive | null = null;
let hasStartedReceiver = false;

/** Fixes arrive in overlapping callbacks, and between them the user's taps. Each waits its turn. */
function inTurn(work: () => Promise<void>): Promise<void> {
  return mutex.runExclusive(async () => {
    try {
      await work();
    } finally {
      useRecording.setState({ drive: (await drive?.commit()) ?? null });
    }
  });
}

async function load(userId: string | null, arriving?: readonly Fix[]): Promise<Drive | null> {
  const stored = userId === null ? null : await readDrive(userId);
  return stored && new Drive(stored, arriving);
}

async function halt(status: 'paused' | 'stopped'): Promise<void> {
  drive?.setStatus(status);
  await services().location.stop();
}

/** Stops first, since a task that outlived a force-stop can stay silent. */
async function restartReceiver(active: Drive): Promise<void> {
  const { location } = services();
  try {
    await location.stop();
    await location.start({ title: t('record.notification.title'), body: t('record.notification.body') });
    hasStartedReceiver = true;
  } catch {
    active.setStatus('paused');
    active.notice = 'receiverFailed';
  }
}

/** Android restores a task without its foreground service. That works on screen, and all but stops off it. */
async function reviveIfNeeded(): Promise<void> {
  if (drive?.isRecording && (drive.isSilent || !hasStartedReceiver)) await restartReceiver(drive);
}

async function record(active: Drive): Promise<void> {
  active.notice = active.room === 0 ? 'longestReached' : null;
  if (active.isRecording || active.room === 0) return;
  active.setStatus('recording');
  await restartReceiver(active);
}

/** The location task's callback. It needs no screen and no session, and resolves once the fixes are on disk. */
export function receiveFixes(fixes: readonly Fix[]): Promise<void> {
  return inTurn(async () => {
    if (fixes.length === 0) return;
    if (useRecording.getState().openedFor === null) drive ??= await load(await readDriver(), fixes);
    if (!drive?.isRecording) return services().location.stop();

    drive.add(fixes);
    if (drive.room > 0) return;
    drive.notice = 'longestReached';
    await halt('stopped');
  });
}

/** Brings back this account's unsaved drive. Another account's is paused and stays on disk for them. */
export function openRecording(userId: string): Promise<void> {
  return inTurn(async () => {
    try {
      drive ??= await load(await readDriver());
      if (drive?.userId !== userId) {
        if (drive?.isRecording) await halt('paused');
        await drive?.commit();
        drive = await load(userId);
      }
      if (drive?.isAbandoned) await halt('paused');
      else await reviveIfNeeded();
      useRecording.setState({ openedFor: userId, isUnreadable: false });
    } catch {
      useRecording.setState({ openedFor: null, isUnreadable: true });
    }
  });
}

/** For each return to the foreground, the only time at which Android lets the receiver start. */
export function reviveReceiver(): Promise<void> {
  return inTurn(reviveIfNeeded);
}

export function startRecording(vehicleId: string): Promise<void> {
  return inTurn(async () => {
    const userId = useRecording.getState().openedFor;
    if (drive || userId === null) return;
    drive = new Drive({ userId, head: { routeId: newId(), vehicleId, status: 'paused' }, chunks: [] });
    await record(drive);
  });
}

/** Not in turn, since the fixes that it waits for need theirs. */
async function awaitLateFixes(): Promise<void> {
  if (drive?.isRecording) await services().location.catchUp();
}

export async function pauseRecording(): Promise<void> {
  await awaitLateFixes();
  return inTurn(async () => {
    if (drive?.isRecording) await halt('paused');
  });
}

export function resumeRecording(): Promise<void> {
  return inTurn(async () => {
    if (drive) await record(drive);
  });
}

export async function stopRecording(): Promise<void> {
  await awaitLateFixes();
  return inTurn(() => halt('stopped'));
}

export function dismissNotice(): Promise<void> {
  return inTurn(async () => {
    if (drive) drive.notice = null;
  });
}

export function discardRecording(): Promise<void> {
  return inTurn(async () => {
    if (!drive) return;
    if (drive.isRecording) await halt('stopped');
    const { userId } = drive;
    drive = null;
    await eraseDrive(userId);
  });
}

/** The route is safe by now, so a copy that could not be removed is simply left for the next launch. */
export function clearSavedRecording(): Promise<void> {
  return discardRecording().catch(() => undefined);
}
