import { createWatchLink } from '../../../src/services/watchLink.service';
import { createFakeKeyValueStore } from '../../fakes/fakeKeyValueStore';
import { createSessionHarness } from '../../support/sessionHarness';

const waitForever = () => new Promise(() => {});

/**
 * The real link service, import workflow and storage over an in-memory inbox and disk. The process
 * can crash before or after any write; a dead process never gets an answer to a call.
 */
export const createPhoneHost = ({ onSendReceipt }) => {
  const disk = createFakeKeyValueStore();
  const inbox = new Map();
  const faults = { isDiskFull: false, stepsUntilCrash: Infinity, readsUntilFailure: Infinity };
  let currentProcess = null;

  const passCrashPoint = async (appProcess) => {
    if (appProcess === currentProcess && faults.stepsUntilCrash-- === 0) launch();
    if (appProcess !== currentProcess) await waitForever();
  };

  const wrapWrite =
    (appProcess, write) =>
    async (...parameters) => {
      await passCrashPoint(appProcess);
      if (appProcess === currentProcess) await write(...parameters);
      await passCrashPoint(appProcess);
    };

  const wrapRead = (appProcess, read) => async (parameter) => {
    if (appProcess !== currentProcess) await waitForever();
    if (faults.readsUntilFailure-- === 0) throw new Error('Injected read failure');
    return read(parameter);
  };

  const setItem = async (key, value) => {
    const isGrowing = value.length > (disk.entries.get(key)?.length ?? 0);
    if (faults.isDiskFull && isGrowing) throw new Error('Injected failure: the disk is full');
    await disk.setItem(key, value);
  };

  const createKeyValueStore = (appProcess) => ({
    getItem: wrapRead(appProcess, disk.getItem),
    multiGet: wrapRead(appProcess, disk.multiGet),
    getAllKeys: wrapRead(appProcess, disk.getAllKeys),
    setItem: wrapWrite(appProcess, setItem),
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) await wrapWrite(appProcess, setItem)(key, value);
    },
    removeItem: wrapWrite(appProcess, disk.removeItem),
    multiRemove: wrapWrite(appProcess, disk.multiRemove),
  });

  const createReceiptSender = (appProcess, receipt) => async (sessionId) => {
    await wrapWrite(appProcess, onSendReceipt)({ sessionId, receipt });
    await wrapWrite(appProcess, () => inbox.delete(sessionId))();
  };

  const createNativeModule = (appProcess) => ({
    addListener: (eventName, listener) => {
      appProcess.listeners.add(listener);
      return { remove: () => appProcess.listeners.delete(listener) };
    },
    listInboxSessionIds: async () => [...inbox.keys()],
    readPayload: async (sessionId) => inbox.get(sessionId),
    acknowledgePayload: createReceiptSender(appProcess, 'stored'),
    rejectPayload: createReceiptSender(appProcess, 'rejected'),
    clearRejectedPayloads: wrapWrite(appProcess, () => {}),
  });

  const launch = () => {
    const appProcess = { listeners: new Set() };
    currentProcess = appProcess;
    appProcess.app = createSessionHarness({
      keyValueStore: createKeyValueStore(appProcess),
      watchLink: createWatchLink(createNativeModule(appProcess)),
    });
  };

  launch();
  return {
    faults,
    disk,
    inbox,
    launch,
    getApp: () => currentProcess.app,
    receivePayload: ({ json, sessionId }) => {
      inbox.set(sessionId, json);
      currentProcess.listeners.forEach((listener) => listener());
    },
  };
};
