import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import { INITIAL_SESSIONS_STATE, sessionsReducer } from '../../src/reducers/sessions.reducer';
import { createSessionController } from '../../src/workflows/sessionController';
import { createFakeBackupFiles } from '../fakes/fakeBackupFiles';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';

export const flushPromises = () => new Promise(setImmediate);

/** Runs what `SessionsProvider` runs, without React. `state` is the reducer's latest state. */
export const createSessionHarness = ({
  keyValueStore = createFakeKeyValueStore(),
  watchLink = createFakeWatchLink(),
  backupFiles = createFakeBackupFiles(),
} = {}) => {
  const loggedMessages = [];
  const logger = { logError: (message) => loggedMessages.push(message) };
  const services = { keyValueStore, watchLink, backupFiles, logger };
  const harness = { ...services, loggedMessages, state: INITIAL_SESSIONS_STATE };

  const { startSync, actions } = createSessionController(services, (action) => {
    harness.state = sessionsReducer(harness.state, action);
  });
  const sendJson = async (json, sessionId) => {
    watchLink.watchSide.sendPayload(json, sessionId);
    await flushPromises();
  };

  return Object.assign(harness, actions, {
    stopSync: startSync(),
    sendJson,
    sendPayload: (payload) => sendJson(JSON.stringify(payload), payload.session.id),
    listSessionIds: () => harness.state.sessions.map((session) => session.id),
  });
};

export const launchSessionHarness = async (services) => {
  const harness = createSessionHarness(services);
  await flushPromises();
  return harness;
};
