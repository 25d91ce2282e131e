import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { projectPath, runExpo } from '../../dev/launch/expo';

// The Hermes compiler has no build for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

let folder;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'odomark-bundles-'));
  const args = ['export', '--source-maps', '--output-dir', join(folder, 'dist'), ...BYTECODE];
  // Metro's cache keeps the address that it inlined, so this build gets a cache of its own.
  await runExpo(projectPath('frontend'), args, {
    EXPO_PUBLIC_API_URL: 'https://odomark.test',
    TMPDIR: folder,
  });
});

afterAll(() => rm(folder, { recursive: true, force: true }));

async function readExported(path) {
  return JSON.parse(await readFile(join(folder, 'dist', path), 'utf8'));
}

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  let ours, packages;

  beforeAll(async () => {
    const { bundle } = (await readExported('metadata.json')).fileMetadata[platform];
    const { sources } = await readExported(`${bundle}.map`);
    ours = sources.filter((path) => path.startsWith('/') && !path.includes('/node_modules/'));
    packages = new Set(sources.map((path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1]));
  });

  test('holds the app and core, and nothing from dev/, test/ or the server', () => {
    expect(new Set(ours.map((path) => path.split('/')[1]))).toEqual(new Set(['core', 'frontend']));
    expect(ours.filter((path) => path.includes('.test.'))).toEqual([]);
  });

  test("holds the phone's libraries and not the browser's", () => {
    expect([...packages]).toEqual(
      expect.arrayContaining([
        '@react-native-async-storage/async-storage',
        '@react-native-community/netinfo',
        'expo-file-system',
        'expo-location',
        'expo-notifications',
        'expo-secure-store',
        'expo-task-manager',
        'react-native-maps',
      ]),
    );
    expect(['idb-keyval', 'react-native-web'].filter((name) => packages.has(name))).toEqual([]);
  });
});
