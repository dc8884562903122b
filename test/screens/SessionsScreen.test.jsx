import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createStoredHistory } from '../../dev/sampleData/storedEntries';
import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import Touchable from '../../src/components/common/Touchable';
import SessionRow from '../../src/components/SessionRow';
import { getSummaryKey, SUMMARY_KEY_PREFIX } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload, buildSwings } from '../support/builders';
import {
  DEFAULT_NOW,
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  sendPayloads,
} from '../support/renderApp';

const EMPTY_TEXT = 'No sessions yet — start one on your watch.';
const ROW_NAME = /\d swings?, /;

const todayPayload = buildPayload({ swings: buildSwings(20, { speedKmh: 90 }) });
const yesterdayPayload = buildPayload({ startedAt: '2027-01-09T18:30:00Z' });
const decemberPayload = buildPayload({ startedAt: '2026-12-28T18:00:00Z' });

const getRows = () => screen.queryAllByRole('button', { name: ROW_NAME });
const listRowLabels = () => getRows().map((row) => row.props.accessibilityLabel);

/** A simulated drag does not open a row, so this presses the action that a swipe uncovers. */
const pressSwipeAction = (rowIndex) =>
  pressElement(screen.getAllByLabelText('Delete session', { hidden: true })[rowIndex]);

describe('the sessions list', () => {
  test('acceptance check 1: a fresh install shows the empty state', async () => {
    await renderApp();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('lists sessions by month, newest first, with their totals and records', async () => {
    await renderApp({ payloads: [yesterdayPayload, decemberPayload, todayPayload] });

    expect(listRowLabels()).toEqual([
      'Today 09:00, 20 swings, 30 min, 90 km/h max, 100% pronation, record',
      'Yesterday 18:30, 15 swings, 30 min, 60 km/h max, 67% pronation',
      '28 Dec 2026 18:00, 15 swings, 30 min, 60 km/h max, 67% pronation, record',
    ]);
    const monthHeadings = screen.getAllByRole('heading', { name: /\d{4}$/ });
    expect(monthHeadings.map((heading) => heading.props.children)).toEqual([
      'January 2027',
      'December 2026',
    ]);
  });

  test('summarizes this week only', async () => {
    await renderApp({ payloads: [todayPayload, yesterdayPayload, decemberPayload] });

    expect(screen.getByLabelText('35 swings this week')).toBeOnTheScreen();
    expect(screen.getByLabelText('Swings per day: Saturday 15, Sunday 20')).toBeOnTheScreen();
    expect(screen.getByLabelText('On court: 1:00 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pronation: 86 %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });
});

describe('deleting from the list', () => {
  test('acceptance check 12: a deleted session disappears from the list', async () => {
    await renderApp({ payloads: [todayPayload, yesterdayPayload] });

    await pressSwipeAction(0);
    await pressButton('Delete');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Yesterday/)]);
    expect(screen.getByLabelText('15 swings this week')).toBeOnTheScreen();
  });

  test('names the session and says that the health store keeps its copy', async () => {
    await renderApp({ profile: { healthSyncEnabled: true }, payloads: [todayPayload] });

    await pressSwipeAction(0);

    expect(screen.getByText('Today, 09:00 · 20 swings')).toBeOnTheScreen();
    expect(screen.getByText(/Apple Health keeps its copy/)).toBeOnTheScreen();
  });

  test('keeps the session after Cancel', async () => {
    await renderApp({ payloads: [todayPayload] });

    await pressSwipeAction(0);
    await pressButton('Cancel');

    expect(getRows()).toHaveLength(1);
  });

  test('offers Delete to a screen reader', async () => {
    await renderApp({ payloads: [todayPayload] });
    const [row] = getRows();
    const [{ name: actionName }] = row.props.accessibilityActions;

    await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
    await pressButton('Delete');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  test('keeps the session and says so when the deletion fails', async () => {
    const { keyValueStore } = await renderApp({ payloads: [todayPayload] });
    keyValueStore.failWrites();

    await pressSwipeAction(0);
    await pressButton('Delete');

    expect(screen.getByText(/The session could not be deleted/)).toBeOnTheScreen();
    expect(getRows()).toHaveLength(1);
  });
});

describe('the sync state', () => {
  test.each([
    ['notPaired', 'Watch not paired'],
    ['appNotInstalled', 'Watch app not installed'],
  ])('shows only the pairing banner for the status %s', async (pairingStatus, expectedTitle) => {
    await renderApp({ services: { watchLink: createFakeWatchLink({ pairingStatus }) } });

    expect(within(screen.getByRole('alert')).getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('waits for watch data until the first session arrives', async () => {
    const services = await renderApp();
    expect(screen.getByText('Waiting for watch data')).toBeOnTheScreen();

    await sendPayloads(services, [todayPayload]);

    expect(screen.queryByText('Waiting for watch data')).toBeNull();
  });

  test('follows the connection to the watch', async () => {
    const { watchLink } = await renderApp();
    expect(screen.getByLabelText('Watch: Connected')).toBeOnTheScreen();

    await act(async () => watchLink.watchSide.setReachable(false));

    expect(screen.getByLabelText('Watch: Not connected')).toBeOnTheScreen();
  });

  test('reports a rejected payload until the banner is dismissed', async () => {
    await renderApp({ payloads: [{ ...todayPayload, version: 7 }] });
    expect(screen.getByText('A session could not be imported')).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText('A session could not be imported')).toBeNull();
  });

  test('saves an arriving session on Retry after a failed write', async () => {
    const services = await renderApp();
    services.keyValueStore.failWrites();
    await sendPayloads(services, [todayPayload]);
    expect(screen.getByText('A new session could not be saved')).toBeOnTheScreen();

    services.keyValueStore.clearFailures();
    await pressButton('Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getRows()).toHaveLength(1);
  });
});

describe('a storage failure', () => {
  test('offers a retry that loads the sessions', async () => {
    const services = await renderApp({ payloads: [todayPayload] });
    screen.unmount();
    services.keyValueStore.failWhen(({ keys }) => keys[0]?.startsWith(SUMMARY_KEY_PREFIX));
    await launchApp(services);
    expect(screen.getByText('Your sessions could not be loaded')).toBeOnTheScreen();

    services.keyValueStore.clearFailures();
    await pressButton('Try again');

    expect(getRows()).toHaveLength(1);
  });

  test('counts an unreadable session and lists the others', async () => {
    const services = await renderApp({ payloads: [todayPayload, yesterdayPayload] });
    screen.unmount();
    services.keyValueStore.entries.set(getSummaryKey(todayPayload.session.id), '{"id":');

    await launchApp(services);

    expect(screen.getByText('1 session could not be read')).toBeOnTheScreen();
    expect(listRowLabels()).toEqual([expect.stringMatching(/^Yesterday/)]);
  });
});

describe('a list of 1,000 sessions', () => {
  const entries = createStoredHistory({ nowMs: Date.parse(DEFAULT_NOW), sessionCount: 1000 });
  const renderLongHistory = () =>
    renderApp({ services: { keyValueStore: createFakeKeyValueStore(entries) } });

  /** A row that renders gives its Touchable a new props object; one that does not keeps it. */
  const listRenderedProps = () =>
    screen.UNSAFE_getAllByType(SessionRow).map((row) => row.findByType(Touchable).props);

  test('mounts only the first rows', async () => {
    await renderLongHistory();

    expect(getRows().length).toBeLessThan(30);
  });

  test('renders one row again when a note is edited', async () => {
    await renderLongHistory();
    const propsBefore = listRenderedProps();

    await pressElement(getRows()[2]);
    await pressButton(/^(Add a|Edit) note/);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Looser grip');
    await pressButton('Save');

    const renderedIndexes = listRenderedProps().flatMap((props, index) =>
      props === propsBefore[index] ? [] : index,
    );
    expect(renderedIndexes).toEqual([2]);
  });
});
