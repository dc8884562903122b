import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createHealthKitStore } from '../../src/services/healthKit.service';
import { buildSession } from '../support/builders';

// The library's own constants, with its native functions replaced.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const WORKOUT_TYPE = 'HKWorkoutTypeIdentifier';
const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const [NOT_DETERMINED, SHARING_DENIED, SHARING_AUTHORIZED] = [0, 1, 2];
const BADMINTON = 4;
const EQUAL_TO = 4;

const store = createHealthKitStore();
const session = buildSession({
  startedAt: '2027-01-10T09:00:00Z',
  activeSeconds: 1800,
  pauses: [{ startT: 60, endT: 660 }],
  calories: 210.5,
});

const getSavedQuantities = () => HealthKit.saveWorkoutSample.mock.calls[0][1];

beforeEach(() => {
  jest.resetAllMocks();
  HealthKit.isHealthDataAvailable.mockReturnValue(true);
  HealthKit.authorizationStatusFor.mockReturnValue(SHARING_AUTHORIZED);
  HealthKit.requestAuthorization.mockResolvedValue(true);
});

describe('requestWrite', () => {
  it('asks to share three types and to read none', async () => {
    expect(await store.requestWrite()).toBe('granted');

    expect(HealthKit.requestAuthorization.mock.calls).toEqual([
      [{ toShare: [WORKOUT_TYPE, ENERGY_TYPE, HEART_RATE_TYPE] }],
    ]);
  });

  it('is denied if one type is refused, although the request resolves to true', async () => {
    HealthKit.authorizationStatusFor.mockImplementation((type) =>
      type === HEART_RATE_TYPE ? SHARING_DENIED : SHARING_AUTHORIZED,
    );

    expect(await store.requestWrite()).toBe('denied');
  });

  it('asks nothing on a device without HealthKit', async () => {
    HealthKit.isHealthDataAvailable.mockReturnValue(false);

    expect(await store.requestWrite()).toBe('unavailable');
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('getWriteStatus', () => {
  it('is denied before the first request, and does not prompt', async () => {
    HealthKit.authorizationStatusFor.mockReturnValue(NOT_DETERMINED);

    expect(await store.getWriteStatus()).toBe('denied');
    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('writeWorkout', () => {
  it('saves a badminton workout of the active time with energy and heart rate', async () => {
    await store.writeWorkout(session, [{ t: 10, bpm: 140 }]);

    const startDate = new Date('2027-01-10T09:00:00Z');
    const endDate = new Date('2027-01-10T09:30:00Z');
    const sampleDate = new Date('2027-01-10T09:00:10Z');
    expect(HealthKit.saveWorkoutSample.mock.calls).toEqual([
      [
        BADMINTON,
        [
          { quantityType: ENERGY_TYPE, quantity: 210.5, unit: 'kcal', startDate, endDate },
          {
            quantityType: HEART_RATE_TYPE,
            quantity: 140,
            unit: 'count/min',
            startDate: sampleDate,
            endDate: sampleDate,
          },
        ],
        startDate,
        endDate,
        { energyBurned: 210.5 },
        { FeatherturnSessionId: session.id },
      ],
    ]);
  });

  it('attaches no sample that lies after the end of the workout', async () => {
    await store.writeWorkout({ ...session, calories: 0 }, [
      { t: 1800, bpm: 140 },
      { t: 1801, bpm: 150 },
      { t: 2400, bpm: 160 },
    ]);

    expect(getSavedQuantities()).toMatchObject([{ quantity: 140 }]);
  });

  it('first deletes whatever an earlier attempt saved for this session', async () => {
    await store.writeWorkout(session, []);

    const metadata = {
      withMetadataKey: 'FeatherturnSessionId',
      operatorType: EQUAL_TO,
      value: session.id,
    };
    expect(HealthKit.deleteObjects.mock.calls).toEqual([
      [WORKOUT_TYPE, { metadata }],
      [ENERGY_TYPE, { metadata }],
      [HEART_RATE_TYPE, { metadata }],
    ]);
    expect(HealthKit.deleteObjects.mock.invocationCallOrder[2]).toBeLessThan(
      HealthKit.saveWorkoutSample.mock.invocationCallOrder[0],
    );
  });

  it('saves nothing if the deletion fails, which could leave two workouts', async () => {
    HealthKit.deleteObjects.mockRejectedValue(new Error('Protected health data is inaccessible'));

    await expect(store.writeWorkout(session, [])).rejects.toThrow('inaccessible');

    expect(HealthKit.saveWorkoutSample).not.toHaveBeenCalled();
  });

  it('saves no samples for a session without energy or heart rate', async () => {
    await store.writeWorkout({ ...session, calories: 0 }, []);

    expect(getSavedQuantities()).toEqual([]);
  });

  it('reduces six hours at 1 Hz to one sample per 5 s and keeps the peak', async () => {
    const hrSamples = Array.from({ length: 21600 }, (_, t) => ({ t, bpm: t === 1003 ? 199 : 140 }));

    await store.writeWorkout(buildSession({ activeSeconds: 21600, calories: 0 }), hrSamples);

    expect(getSavedQuantities()).toHaveLength(4320);
    expect(getSavedQuantities()[200].quantity).toBe(199);
  });
});
