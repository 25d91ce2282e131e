import { cleanTrack, countPoints, HOUR_MS, LIMITS } from '@odomark/core';

let mockIds = 0;
jest.mock('../store/ids', () => ({ newId: () => `route-${(mockIds += 1)}` }));
jest.mock('../i18n', () => ({ t: (key) => key }));

const START = Date.UTC(2026, 4, 1, 8);

let phone;
let app;

const fix = (index) => ({
  lat: 48 + index * 0.0001,
  lon: 11 + 0.01 * Math.sin(index / 40),
  alt: 500 + (index % 50),
  t: START + index * 2000,
  accuracyM: 5,
  speedMps: 11,
});
const fixes = (from, to) => Array.from({ length: to - from }, (_, index) => fix(from + index));
const drive = () => app.useRecording.getState().drive;

const keyValue = {
  keys: async () => [...phone.disk.keys()],
  async getMany(keys) {
    if (phone.isUnreadable) throw new Error('disk I/O error');
    return keys.map((key) => phone.disk.get(key) ?? null);
  },
  async setMany(entries) {
    if (phone.isFull) throw new Error('database or disk is full');
    for (const [key, value] of entries) {
      phone.disk.set(key, value);
      phone.bytesWritten += value.length;
    }
  },
  removeMany: async (keys) => keys.forEach((key) => phone.disk.delete(key)),
};

const location = {
  async start() {
    if (phone.refusesGps) throw new Error('Not authorized');
    phone.isTracking = true;
  },
  catchUp: () => app.receiveFixes(phone.lateFixes?.splice(0) ?? []),
  stop: async () => void (phone.isTracking = false),
};

/** Kills the app, and opens it again with only the disk left. */
async function launch(userId = 'owner', firstFixes = []) {
  jest.resetModules();
  phone.isTracking = false;
  require('../device/services').provideServices({ keyValue, location });
  app = { ...require('./controls'), ...require('./state'), ...require('./live') };
  await app.receiveFixes(firstFixes);
  await app.openRecording(userId);
}

async function receive(received, batch = 1) {
  for (let at = 0; at < received.length; at += batch) {
    phone.now = received[at].t;
    await app.receiveFixes(received.slice(at, at + batch));
  }
}

async function stoppedTrack() {
  await app.stopRecording();
  return drive().segments;
}

beforeEach(async () => {
  phone = { disk: new Map(), bytesWritten: 0, now: START };
  jest.spyOn(Date, 'now').mockImplementation(() => phone.now);
  await launch();
  await app.startRecording('car');
});

describe('recording', () => {
  test('the GPS runs only between Start and Pause or Stop, and fixes outside that count as nothing', async () => {
    await receive(fixes(0, 150));
    await app.pauseRecording();
    expect(phone.isTracking).toBe(false);
    await receive(fixes(150, 160));
    await app.resumeRecording();
    expect(phone.isTracking).toBe(true);
    await receive(fixes(160, 300));
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 150), fixes(160, 300)]));
    expect(phone.isTracking).toBe(false);
  });

  test('fixes that the system still holds at Pause or Stop are kept', async () => {
    phone.lateFixes = fixes(0, 50);
    await app.pauseRecording();
    await app.resumeRecording();
    phone.lateFixes = fixes(60, 90);
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 50), fixes(60, 90)]));
  });

  test('overlapping callbacks and taps take their turns', async () => {
    const { routeId } = drive();
    await Promise.all([
      ...fixes(0, 250).map((each) => app.receiveFixes([each])),
      app.startRecording('van'),
      app.stopRecording(),
    ]);
    await launch();
    expect(drive()).toMatchObject({ routeId, vehicleId: 'car', segments: cleanTrack([fixes(0, 250)]) });
  });

  test('the signal is searching, good, weak or lost, and the clock runs on through a tunnel', async () => {
    expect(app.signalAt(drive(), phone.now)).toBe('searching');
    await receive(fixes(0, 6));
    expect(app.signalAt(drive(), phone.now)).toBe('good');
    await receive([{ ...fix(6), accuracyM: 90 }]);
    expect(app.signalAt(drive(), phone.now)).toBe('weak');
    expect(app.signalAt(drive(), START + 60_000)).toBe('lost');
    expect(app.elapsedSecondsAt(drive(), START + 60_000)).toBe(60);
    await app.pauseRecording();
    expect(app.elapsedSecondsAt(drive(), START + 600_000)).toBe(10);
  });

  test('a GPS that will not start leaves the drive paused, and says so', async () => {
    await app.pauseRecording();
    phone.refusesGps = true;
    await app.resumeRecording();
    expect(drive()).toMatchObject({ status: 'paused', notice: 'receiverFailed' });
  });

  test('discarding leaves no point on the phone', async () => {
    await receive(fixes(0, 250));
    await app.discardRecording();
    expect([drive(), phone.isTracking, [...phone.disk.keys()]]).toEqual([null, false, ['recording/driver']]);
  });
});

describe('after a kill', () => {
  test.each([1, 5, 33, 121, 219, 220, 400])(
    'all of %i fixes come back, and recording goes on',
    async (count) => {
      await receive(fixes(0, count));
      const { totals, routeId } = drive();
      await launch();
      expect(drive()).toMatchObject({ routeId, totals, status: 'recording', notice: 'recovered' });
      expect([totals.recordedS, phone.isTracking]).toEqual([2 * (count - 1), true]);

      await receive(fixes(400, 420));
      expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, count), fixes(400, 420)]));
    },
  );

  test('the GPS is started afresh even if the task that the system restored reports first', async () => {
    await receive(fixes(0, 33));
    await launch('owner', [fix(33)]);
    expect([drive().segments.length, phone.isTracking]).toEqual([1, true]);
  });

  test('a drive from hours ago comes back paused, with the GPS off', async () => {
    await receive(fixes(0, 33));
    phone.now += 3 * HOUR_MS;
    await launch();
    expect([drive().status, phone.isTracking]).toEqual(['paused', false]);
  });

  test('a damaged chunk costs only its own points, with no line across the hole', async () => {
    await receive(fixes(0, 400));
    phone.disk.set(`recording/owner/${drive().routeId}/1`, '["gvx8');
    await launch();
    expect(drive().notice).toBe('partlyRecovered');
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 100), fixes(200, 400)]));
  });

  test('a damaged head costs no points', async () => {
    await receive(fixes(0, 150));
    const { routeId } = drive();
    phone.disk.set('recording/owner/head', '{"rou');
    await launch();
    expect(drive()).toMatchObject({ routeId, status: 'stopped', segments: cleanTrack([fixes(0, 150)]) });
  });

  test('storage that cannot be read does not let a new drive replace the old', async () => {
    await receive(fixes(0, 33));
    phone.isUnreadable = true;
    await launch();
    await app.startRecording('van');
    expect(app.useRecording.getState()).toMatchObject({ isUnreadable: true, drive: null });

    phone.isUnreadable = false;
    await app.openRecording('owner');
    expect(drive()).toMatchObject({ vehicleId: 'car', totals: { recordedS: 64 } });
  });
});

test('another account neither sees a drive nor adds to it', async () => {
  await receive(fixes(0, 33));
  await app.openRecording('guest');
  expect([drive(), phone.isTracking]).toEqual([null, false]);
  await receive(fixes(33, 40));
  await app.startRecording('van');
  await receive(fixes(40, 60));
  await app.discardRecording();

  await launch('owner');
  expect(drive()).toMatchObject({ status: 'paused', vehicleId: 'car', segments: cleanTrack([fixes(0, 33)]) });
});

describe('a full disk', () => {
  beforeEach(async () => {
    await receive(fixes(0, 50));
    phone.isFull = true;
    await receive(fixes(50, 350));
  });

  test('is shown, and the whole drive can still be saved', async () => {
    expect(drive().isDiskFull).toBe(true);
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 350)]));
  });

  test('is caught up with at the first fix after there is room', async () => {
    phone.isFull = false;
    await receive([fix(350)]);
    expect(drive().isDiskFull).toBe(false);
    await launch();
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 351)]));
  });

  test('and a kill leave all that was written before', async () => {
    await launch();
    expect(await stoppedTrack()).toEqual(cleanTrack([fixes(0, 50)]));
  });
});

describe('a very long drive', () => {
  test('writes and draws no more for a fix after 60,000 than after 200, and comes back whole', async () => {
    await receive(fixes(0, 200));
    phone.bytesWritten = 0;
    await receive(fixes(200, 400));
    const earlyBytes = phone.bytesWritten;
    await receive(fixes(400, 59_800), 200);
    phone.bytesWritten = 0;
    await receive(fixes(59_800, 60_000));

    expect(phone.bytesWritten).toBeLessThan(1.1 * earlyBytes);
    expect(Math.max(...[...phone.disk.values()].map((value) => value.length))).toBeLessThan(2000);
    const [whole] = cleanTrack([fixes(0, 60_000)]);
    const [outline, ...others] = drive().segments;
    expect(outline.length).toBeLessThanOrEqual(400);
    expect([outline[0], outline.slice(-100), others]).toEqual([whole[0], whole.slice(-100), []]);

    await launch();
    expect(JSON.stringify(await stoppedTrack())).toBe(JSON.stringify([whole]));
  });

  test('stops by itself while the server would still take it', async () => {
    await receive(fixes(0, LIMITS.trackPoints + 1), 30_000);
    expect([drive().status, drive().notice, phone.isTracking]).toEqual(['stopped', 'longestReached', false]);
    expect(countPoints(drive().segments)).toBe(199_000);
  });
});
