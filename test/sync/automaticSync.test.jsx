import { act, screen } from '@testing-library/react-native';
import { buildPayload } from '../support/builders';
import {
  advanceTime,
  DEFAULT_NOW,
  launchApp,
  pressButton,
  renderApp,
  returnToForeground,
  sendPayloads,
} from '../support/renderApp';
import { createWatchHost } from './support/watchHost';

const SIDES = [...Array(10).fill('forehand'), ...Array(5).fill('backhand')];
const SAVE_FAILURE_TITLE = 'A new session could not be saved';
const IMPORT_FAILURE_TITLE = 'A session could not be imported';

const queryRows = () => screen.queryAllByRole('button', { name: /, 15 swings, / });

const connectWatch = ({ watchLink: { watchSide } }) => {
  const watch = createWatchHost({
    startEpochMs: Date.parse(DEFAULT_NOW) - 3600000,
    onSendPayload: watchSide.sendPayload,
  });
  watchSide.onReceipt(watch.receiveReceipt);
  return watch;
};

const playSession = (watch) => {
  watch.playSwings(SIDES);
  watch.endSession();
};

describe('sync from the real watch core', () => {
  it('acceptance check 4: an ended session is listed with the same totals and no user action', async () => {
    const watch = connectWatch(await renderApp());
    await act(async () => playSession(watch));
    await advanceTime();

    // 15 swings, 2 s apart, of which the 10 forehands are pronated.
    const { session, syncStatus } = watch.getView();
    const expectedName = `Today 19:00, 15 swings, 30 s, ${Math.round(session.maxSpeedKmh)} km/h max, 67% pronation`;
    expect(screen.getByRole('button', { name: new RegExp(`^${expectedName}`) })).toBeOnTheScreen();
    expect(session).toMatchObject({ swingCount: 15, activeSeconds: 30, pronationPercent: 67 });
    expect(syncStatus).toBe('sent');
  });

  it('acceptance check 5: a session ended while the phone is off arrives exactly once', async () => {
    const services = await renderApp();
    const watch = connectWatch(services);
    screen.unmount();
    services.watchLink.watchSide.setReachable(false);
    playSession(watch);
    expect(watch.getView().syncStatus).toBe('queued');

    // Ten minutes without a receipt make the watch send a second copy.
    watch.advanceTime(10 * 60000);
    services.watchLink.watchSide.setReachable(true);
    await launchApp(services);

    expect(services.watchLink.receipts).toHaveLength(2);
    expect(queryRows()).toHaveLength(1);
    expect(watch.getView().syncStatus).toBe('sent');
    expect(watch.countFiles()).toBe(0);
  });
});

describe('a session that cannot be saved', () => {
  const failToSaveSession = async () => {
    const services = await renderApp();
    const watch = connectWatch(services);
    services.keyValueStore.failWrites();
    await act(async () => playSession(watch));
    await advanceTime();
    services.keyValueStore.clearFailures();
    return watch;
  };

  it('is reported on the phone and stays queued on the watch', async () => {
    const watch = await failToSaveSession();

    expect(screen.getByText(SAVE_FAILURE_TITLE)).toBeOnTheScreen();
    expect(watch.getView().syncStatus).toBe('queued');
  });

  it.each([
    ['Retry', () => pressButton('Retry')],
    ['a return to the foreground', returnToForeground],
  ])('is saved after %s', async (_, retry) => {
    const watch = await failToSaveSession();
    await retry();

    expect(queryRows()).toHaveLength(1);
    expect(screen.queryByText(SAVE_FAILURE_TITLE)).toBeNull();
    expect(watch.getView().syncStatus).toBe('sent');
  });
});

describe('an invalid payload', () => {
  it('shows the banner and does not block the next session', async () => {
    const services = await renderApp();
    await sendPayloads(services, [{ ...buildPayload(), version: 7 }, buildPayload()]);

    expect(screen.getByText(IMPORT_FAILURE_TITLE)).toBeOnTheScreen();
    expect(queryRows()).toHaveLength(1);
  });
});
