import { readGpxFixes, Refusal, type Fix } from '@odomark/core';
import type { ReactElement } from 'react';
import { generateDrive, generateLoop } from '../drives';
import { chooseFiles } from '../standIns/chooseFiles';
import { usePermissionSwitch, type PermissionSwitch } from '../standIns/location';
import { showNotice } from '../standIns/notice';
import { endReplay, queueReplay, REPLAY_SPEEDS, useReplay } from '../standIns/replay';
import { Action, Choice, Note, Section } from './controls';

const PERMISSIONS: readonly PermissionSwitch[] = [
  'browser',
  'granted',
  'unasked',
  'denied',
  'foregroundOnly',
  'approximate',
  'servicesOff',
];

const DRIVES: Record<string, (seed: number) => Fix[]> = {
  'a 2 km loop': (seed) => generateLoop({ seed, startAt: 0, lengthM: 2000 }),
  'a 15 km mountain road': (seed) => generateDrive({ seed, startAt: 0, kind: 'mountain', lengthM: 15_000 }),
  'a 120 km motorway drive': (seed) =>
    generateDrive({ seed, startAt: 0, kind: 'motorway', lengthM: 120_000 }),
};

function switchPermission(position: PermissionSwitch): void {
  usePermissionSwitch.setState({ position });
  // On a phone this happens in Settings, and the app learns of it on its return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

function replay(name: string, fixes: Fix[]): void {
  queueReplay(name, fixes);
  switchPermission('granted');
}

async function replayFile(): Promise<void> {
  const [file] = await chooseFiles({ accept: '.gpx' });
  try {
    if (file) replay(file.name, readGpxFixes(await file.text()).flat());
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showNotice(error.toBody('en').fields?.file ?? error.message);
  }
}

function Progress(): ReactElement {
  const queued = useReplay((state) => state.replay);
  if (!queued) return <Note>Fixes come from the browser. A replay takes its place while you record.</Note>;
  const { name, played, fixes } = queued;
  if (played === fixes.length) return <Note>Finished {name}. Tap Stop on Record.</Note>;
  return (
    <>
      <Note>
        {played === 0
          ? `Ready to replay ${name}. Tap Start on Record.`
          : `Replaying ${name}: fix ${played} of ${fixes.length}.`}
      </Note>
      <Action label="End the replay" onPress={endReplay} />
    </>
  );
}

export function LocationSection(): ReactElement {
  const position = usePermissionSwitch((state) => state.position);
  const speed = useReplay((state) => state.speed);
  return (
    <Section title="Location">
      <Progress />
      {Object.entries(DRIVES).map(([name, generate]) => (
        <Action key={name} label={`Replay ${name}`} onPress={() => replay(name, generate(Date.now()))} />
      ))}
      <Action label="Replay a GPX file" onPress={replayFile} />
      <Choice
        label="Replay speed (times real time)"
        options={REPLAY_SPEEDS}
        value={speed}
        onChange={(chosen) => useReplay.setState({ speed: chosen })}
      />
      <Choice
        label="Location permission"
        options={PERMISSIONS}
        value={position}
        onChange={switchPermission}
      />
    </Section>
  );
}
