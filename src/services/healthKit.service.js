import {
  AuthorizationStatus,
  authorizationStatusFor,
  ComparisonPredicateOperator,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { greatest } from 'd3-array';
import { getSampleDate, getWorkoutInterval, groupSamplesByWindow } from '../domain/workout';

const ENERGY_TYPE = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const HEART_RATE_TYPE = 'HKQuantityTypeIdentifierHeartRate';
const WRITTEN_TYPES = [WorkoutTypeIdentifier, ENERGY_TYPE, HEART_RATE_TYPE];

// The library copies a workout's metadata to each sample, where HKSyncIdentifier would collide.
const SESSION_ID_KEY = 'FeatherturnSessionId';

// Each sample is one HealthKit object and all travel in one call: at most 4,320 for six hours.
const HEART_RATE_WINDOW_S = 5;

const isAuthorized = (type) =>
  authorizationStatusFor(type) === AuthorizationStatus.sharingAuthorized;

const getWriteStatus = async () => {
  if (!isHealthDataAvailable()) return 'unavailable';
  return WRITTEN_TYPES.every(isAuthorized) ? 'granted' : 'denied';
};

const requestWrite = async () => {
  // The result says only that the sheet closed, not what the user chose.
  if (isHealthDataAvailable()) await requestAuthorization({ toShare: WRITTEN_TYPES });
  return getWriteStatus();
};

const deleteSessionObjects = async (sessionId) => {
  const metadata = {
    withMetadataKey: SESSION_ID_KEY,
    operatorType: ComparisonPredicateOperator.equalTo,
    value: sessionId,
  };
  for (const type of WRITTEN_TYPES) await deleteObjects(type, { metadata });
};

const createHeartRateQuantities = (session, hrSamples) =>
  groupSamplesByWindow(hrSamples, HEART_RATE_WINDOW_S).map((samples) => {
    const { t, bpm } = greatest(samples, (sample) => sample.bpm);
    const date = getSampleDate(session, t);
    return {
      quantityType: HEART_RATE_TYPE,
      quantity: bpm,
      unit: 'count/min',
      startDate: date,
      endDate: date,
    };
  });

const writeWorkout = async (session, hrSamples) => {
  const { startDate, endDate } = getWorkoutInterval(session);
  const { calories } = session;
  const energyQuantities =
    calories > 0
      ? [{ quantityType: ENERGY_TYPE, quantity: calories, unit: 'kcal', startDate, endDate }]
      : [];

  // After a pause the workout ends before the session does. HealthKit does not document whether
  // a later sample can be attached, and a refusal would fail every retry.
  const workoutSamples = hrSamples.filter(({ t }) => t <= session.activeSeconds);

  // The workout and its samples are saved in two steps, so an earlier attempt may have left either.
  await deleteSessionObjects(session.id);
  await saveWorkoutSample(
    WorkoutActivityType.badminton,
    [...energyQuantities, ...createHeartRateQuantities(session, workoutSamples)],
    startDate,
    endDate,
    { energyBurned: calories },
    { [SESSION_ID_KEY]: session.id },
  );
};

export const createHealthKitStore = () => ({
  name: 'Apple Health',
  getWriteStatus,
  requestWrite,
  writeWorkout,
});
