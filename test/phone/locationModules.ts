// The native halves of expo-location and expo-task-manager, for Jest. Import this first.
const tasks = new Set();
const unfinished = new Map();
let execute;
let events = 0;

export const location = {
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async (name) => tasks.has(name),
  startLocationUpdatesAsync: jest.fn(async (name) => void tasks.add(name)),
  async stopLocationUpdatesAsync(name) {
    if (!tasks.delete(name)) throw new Error(`Task '${name}' not found`);
  },
};

export const isTracking = () => tasks.size > 0;

export function systemLocation(latitude, timestamp, others = {}) {
  const coords = {
    latitude,
    longitude: 11,
    altitude: 500,
    altitudeAccuracy: 3,
    accuracy: 5,
    speed: 12,
    ...others,
  };
  return { coords, timestamp };
}

/** Hands an event to the running task as the system does. Resolves when the system may suspend the app again. */
export function runLocationTask(data, error = null) {
  const [taskName] = tasks;
  const eventId = String((events += 1));
  return new Promise((finished) => {
    unfinished.set(eventId, finished);
    execute({ data, error, executionInfo: { eventId, taskName } });
  });
}

// jest-expo would take the package's own empty mock before one in `expo.modules`.
jest.doMock('expo-location/build/ExpoLocation', () => location);

Object.assign(globalThis.expo.modules, {
  ExpoGo: false,
  ExpoTaskManager: {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    addListener: (_name, listener) => void (execute = listener),
    notifyTaskFinishedAsync: async (_name, { eventId }) => unfinished.get(eventId)(),
    unregisterTaskAsync: async (name) => void tasks.delete(name),
  },
});
