import { NativeModules } from 'react-native';
import { createHealthConnectStore } from '../../src/services/healthConnect.service';
import { buildSession } from '../support/builders';

// The library's JavaScript runs, with its checks, over a replaced native module.
jest.mock('react-native', () => ({
  Platform: { select: (options) => options.android },
  NativeModules: {
    HealthConnect: {
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      getGrantedPermissions: jest.fn(),
      requestPermission: jest.fn(),
      insertRecords: jest.fn(),
    },
  },
}));

const [SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED, SDK_AVAILABLE] = [1, 2, 3];
const BADMINTON = 2;
const PERMISSIONS = [
  { accessType: 'write', recordType: 'ExerciseSession' },
  { accessType: 'write', recordType: 'ActiveCaloriesBurned' },
  { accessType: 'write', recordType: 'HeartRate' },
];

const nativeModule = NativeModules.HealthConnect;
const store = createHealthConnectStore();
const session = buildSession({
  startedAt: '2027-01-10T10:00:00+01:00',
  activeSeconds: 1800,
  pauses: [{ startT: 60, endT: 660 }],
  calories: 210.5,
});
const HR_SAMPLES = [
  { t: 10, bpm: 140 },
  { t: 15, bpm: 150 },
];

const buildMetadata = (clientRecordId) => ({
  clientRecordId,
  recordingMethod: 1,
  device: { type: 1 },
});

const listInsertedBatches = () => nativeModule.insertRecords.mock.calls.map(([records]) => records);

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  nativeModule.initialize.mockResolvedValue(true);
  nativeModule.getGrantedPermissions.mockResolvedValue(PERMISSIONS);
});

describe('requestWrite', () => {
  it('initializes the client, then asks for three write permissions and no read', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValueOnce([]);

    expect(await store.requestWrite()).toBe('granted');

    expect(nativeModule.requestPermission.mock.calls).toEqual([[PERMISSIONS]]);
    expect(nativeModule.initialize.mock.invocationCallOrder[0]).toBeLessThan(
      nativeModule.getGrantedPermissions.mock.invocationCallOrder[0],
    );
  });

  it('is denied if only some permissions are granted', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue(PERMISSIONS.slice(0, 2));

    expect(await store.requestWrite()).toBe('denied');
  });

  it.each([SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED])(
    'is unavailable for the SDK status %i',
    async (sdkStatus) => {
      nativeModule.getSdkStatus.mockResolvedValue(sdkStatus);

      expect(await store.requestWrite()).toBe('unavailable');
      expect(nativeModule.initialize).not.toHaveBeenCalled();
    },
  );
});

describe('getWriteStatus', () => {
  it('is denied after a revocation, and does not prompt', async () => {
    nativeModule.getGrantedPermissions.mockResolvedValue([]);

    expect(await store.getWriteStatus()).toBe('denied');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });
});

describe('writeWorkout', () => {
  it('inserts heart rate, energy and then a badminton session of the active time', async () => {
    await store.writeWorkout(session, HR_SAMPLES);

    const interval = { startTime: '2027-01-10T09:00:00.000Z', endTime: '2027-01-10T09:30:00.000Z' };
    expect(listInsertedBatches()).toEqual([
      [
        {
          recordType: 'HeartRate',
          startTime: '2027-01-10T09:00:10.000Z',
          endTime: '2027-01-10T09:00:16.000Z',
          samples: [
            { time: '2027-01-10T09:00:10.000Z', beatsPerMinute: 140 },
            { time: '2027-01-10T09:00:15.000Z', beatsPerMinute: 150 },
          ],
          metadata: buildMetadata(`${session.id}:heartRate:0`),
        },
      ],
      [
        {
          recordType: 'ActiveCaloriesBurned',
          ...interval,
          energy: { value: 210.5, unit: 'kilocalories' },
          metadata: buildMetadata(`${session.id}:energy`),
        },
      ],
      [
        {
          recordType: 'ExerciseSession',
          ...interval,
          exerciseType: BADMINTON,
          metadata: buildMetadata(session.id),
        },
      ],
    ]);
  });

  it('keeps heart rate after the end of the workout inside a record of its own', async () => {
    await store.writeWorkout(session, [{ t: 2400, bpm: 140 }]);

    expect(listInsertedBatches()[0]).toMatchObject([
      { startTime: '2027-01-10T09:40:00.000Z', endTime: '2027-01-10T09:40:01.000Z' },
    ]);
  });

  it('reuses each client record id when it retries a half-finished write', async () => {
    nativeModule.insertRecords
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('Rate limited'));
    await expect(store.writeWorkout(session, HR_SAMPLES)).rejects.toThrow('Rate limited');

    await store.writeWorkout(session, HR_SAMPLES);

    const clientRecordIds = listInsertedBatches().map(([record]) => record.metadata.clientRecordId);
    expect(clientRecordIds).toHaveLength(5);
    expect(new Set(clientRecordIds).size).toBe(3);
  });

  it('inserts only the exercise session when there is no energy or heart rate', async () => {
    await store.writeWorkout({ ...session, calories: 0 }, []);

    expect(listInsertedBatches()).toMatchObject([[{ recordType: 'ExerciseSession' }]]);
  });

  it('splits six hours at 1 Hz into 36 records of 600 samples', async () => {
    const hrSamples = Array.from({ length: 21600 }, (_, t) => ({ t, bpm: 140 }));

    await store.writeWorkout(buildSession({ activeSeconds: 21600 }), hrSamples);

    const [records] = listInsertedBatches();
    expect(records.map((record) => record.samples.length)).toEqual(Array(36).fill(600));
    expect(new Set(records.map((record) => record.metadata.clientRecordId)).size).toBe(36);
  });

  it('rejects when Health Connect is unavailable', async () => {
    nativeModule.getSdkStatus.mockResolvedValue(SDK_UNAVAILABLE);

    await expect(store.writeWorkout(session, [])).rejects.toThrow('Health Connect is unavailable');
  });
});
