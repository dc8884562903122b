import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { getSampleDate, getWorkoutInterval, groupSamplesByWindow } from '../domain/workout';

const WRITE_PERMISSIONS = ['ExerciseSession', 'ActiveCaloriesBurned', 'HeartRate'].map(
  (recordType) => ({ accessType: 'write', recordType }),
);

// Device.TYPE_WATCH in Health Connect; the library's DeviceType omits it.
const DEVICE_TYPE_WATCH = 1;

// Health Connect limits the size of a record, so each holds at most this span of samples.
const HEART_RATE_WINDOW_S = 600;

/** Resolves to false if Health Connect is missing or needs an update. */
const initializeClient = async () =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

const readGrantedStatus = async () => {
  const grantedPermissions = await getGrantedPermissions();
  const isGranted = ({ accessType, recordType }) =>
    grantedPermissions.some(
      (granted) => granted.accessType === accessType && granted.recordType === recordType,
    );
  return WRITE_PERMISSIONS.every(isGranted) ? 'granted' : 'denied';
};

const getWriteStatus = async () =>
  (await initializeClient()) ? readGrantedStatus() : 'unavailable';

const requestWrite = async () => {
  const writeStatus = await getWriteStatus();
  if (writeStatus !== 'denied') return writeStatus;
  await requestPermission(WRITE_PERMISSIONS);
  return readGrantedStatus();
};

/** Inserting a `clientRecordId` again replaces its record, which makes a retry idempotent. */
const createRecord = (recordType, clientRecordId, { startDate, endDate }, fields) => ({
  recordType,
  startTime: startDate.toISOString(),
  endTime: endDate.toISOString(),
  ...fields,
  metadata: {
    clientRecordId,
    recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
    device: { type: DEVICE_TYPE_WATCH },
  },
});

const createHeartRateRecords = (session, hrSamples) =>
  groupSamplesByWindow(hrSamples, HEART_RATE_WINDOW_S).map((samples, index) => {
    const interval = {
      startDate: getSampleDate(session, samples[0].t),
      endDate: getSampleDate(session, samples.at(-1).t + 1),
    };
    return createRecord('HeartRate', `${session.id}:heartRate:${index}`, interval, {
      samples: samples.map(({ t, bpm }) => ({
        time: getSampleDate(session, t).toISOString(),
        beatsPerMinute: bpm,
      })),
    });
  });

const writeWorkout = async (session, hrSamples) => {
  if (!(await initializeClient())) throw new Error('Health Connect is unavailable');
  const interval = getWorkoutInterval(session);

  // A call takes records of one type and throws for none. The exercise session comes last, so a
  // workout never appears without its data.
  if (hrSamples.length > 0) await insertRecords(createHeartRateRecords(session, hrSamples));
  if (session.calories > 0) {
    const energy = { value: session.calories, unit: 'kilocalories' };
    await insertRecords([
      createRecord('ActiveCaloriesBurned', `${session.id}:energy`, interval, { energy }),
    ]);
  }
  await insertRecords([
    createRecord('ExerciseSession', session.id, interval, { exerciseType: ExerciseType.BADMINTON }),
  ]);
};

export const createHealthConnectStore = () => ({
  name: 'Health Connect',
  getWriteStatus,
  requestWrite,
  writeWorkout,
});
