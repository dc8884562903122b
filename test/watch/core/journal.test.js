import { launchWatch, SESSION_ID, START_EPOCH_MS, startSession } from '../../support/watchHarness';

const ONE_DAY_S = 86400;

/** Each stroke lasts one second, so the swing count is also the time played. */
const playSeconds = (seconds) => {
  const watch = startSession();
  watch.playStrokes('pronatedForehand', seconds);
  return watch;
};

const relaunchWatch = (text, secondsAfterStart, launchFields) =>
  launchWatch({
    epochMs: START_EPOCH_MS + secondsAfterStart * 1000,
    journals: [{ sessionId: SESSION_ID, text }],
    ...launchFields,
  });

const restartWorkout = (watch, fields) => {
  watch.grantPermissions();
  watch.confirmWorkoutStart({ sessionId: 'unused', ...fields });
};

describe('the journal', () => {
  it('loses at most 10 s when the crash also tears its last line', () => {
    const tornText = playSeconds(24).getJournalText().slice(0, -20);
    expect(relaunchWatch(tornText, 30).view.session.swingCount).toBeGreaterThanOrEqual(14);
  });

  it('survives a second crash during recovery', () => {
    const tornText = playSeconds(15).getJournalText().slice(0, -20);
    const recovering = relaunchWatch(tornText, 30);
    restartWorkout(recovering);
    recovering.playStrokes('backhand', 5);
    const { view } = relaunchWatch(tornText + recovering.getJournalText(), 60);
    expect(view.session).toMatchObject({ forehandCount: 10, backhandCount: 5 });
  });

  it('writes only what is new', () => {
    const lastEntry = JSON.parse(playSeconds(60).getEffects('appendJournal').at(-1).text);
    expect(lastEntry.swings).toHaveLength(5);
  });

  it('repeats what a failed write lost', () => {
    const watch = playSeconds(5);
    watch.effects = [];
    watch.dispatch('journalWriteFailed', { sessionId: SESSION_ID });
    watch.playStrokes('pronatedForehand', 5);
    expect(relaunchWatch(watch.getJournalText(), 20).view.session.swingCount).toBe(10);
  });
});

describe('a launch with a journal', () => {
  it('continues under the same id, with the downtime as a pause', () => {
    const watch = relaunchWatch(playSeconds(10).getJournalText(), 70);
    restartWorkout(watch);
    expect(watch.view).toMatchObject({ notice: 'recovered', session: { isPaused: false } });
    watch.endSession();
    expect(watch.getPayload().session).toMatchObject({
      id: SESSION_ID,
      activeSeconds: 10,
      pauses: [{ startT: 10, endT: 70 }],
    });
  });

  it('leaves a paused session paused', () => {
    const crashed = playSeconds(5);
    crashed.dispatch('pausePressed');
    const watch = relaunchWatch(crashed.getJournalText(), 20);
    expect(watch.effects).toEqual([]);
    expect(watch.view.session.isPaused).toBe(true);
  });

  it("counts a reattached workout's energy once", () => {
    const crashed = startSession();
    crashed.dispatch('energy', { activeKcal: 50 });
    crashed.advanceSeconds(5);
    const watch = relaunchWatch(crashed.getJournalText(), 10);
    restartWorkout(watch, { isReattached: true });
    watch.dispatch('energy', { activeKcal: 52 });
    expect(watch.view.session.calories).toBe(52);
  });

  it('ends the session at its last line after a long downtime', () => {
    const watch = relaunchWatch(playSeconds(10).getJournalText(), ONE_DAY_S);
    expect(watch.view).toMatchObject({ screen: 'summary', notice: 'recovered' });
    expect(watch.getPayload().session.endedAt).toBe('2027-01-10T18:00:10.000Z');
  });

  it('rebuilds the same payload after a crash between End and the save', () => {
    const crashed = playSeconds(7);
    crashed.endSession();
    expect(relaunchWatch(crashed.getJournalText(), 10).getPayload()).toEqual(crashed.getPayload());
  });

  it('deletes a journal whose payload is already saved', () => {
    const watch = relaunchWatch(playSeconds(5).getJournalText(), 10, {
      payloadSessionIds: [SESSION_ID],
    });
    expect(watch.effects).toEqual([{ type: 'deleteJournal', sessionId: SESSION_ID }]);
  });

  it('opens the start screen when the journal has no whole line', () => {
    expect(relaunchWatch('\n{"version":1,"sta', 10).view).toMatchObject({
      screen: 'start',
      notice: null,
    });
  });
});
