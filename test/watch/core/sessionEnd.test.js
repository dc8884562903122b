import { SESSION_ID, startSession } from '../../support/watchHarness';

const startSessionWithSwing = () => {
  const watch = startSession();
  watch.playStrokes('pronatedForehand');
  return watch;
};

describe('End', () => {
  it('asks before it ends the session', () => {
    const watch = startSessionWithSwing();
    watch.dispatch('endPressed');
    expect(watch.view).toMatchObject({ screen: 'live', prompt: 'confirmEnd' });
  });

  it('continues the session when cancelled', () => {
    const watch = startSessionWithSwing();
    watch.dispatch('endPressed');
    watch.dispatch('endCancelled');
    expect(watch.view).toMatchObject({ screen: 'live', prompt: null });
  });

  it('ignores a confirmation that nothing asked for', () => {
    const watch = startSessionWithSwing();
    watch.dispatch('endConfirmed');
    expect(watch.view.screen).toBe('live');
  });

  it('stops the workout and shows a queued summary', () => {
    const watch = startSessionWithSwing();
    watch.endSession();
    expect(watch.getEffects('stopWorkout')).toHaveLength(1);
    expect(watch.view).toMatchObject({ screen: 'summary', syncStatus: 'queued' });
  });

  it("leads through Done to the start screen with the session's count", () => {
    const watch = startSessionWithSwing();
    watch.endSession();
    watch.dispatch('donePressed');
    expect(watch.view).toMatchObject({ screen: 'start', lastSwingCount: 1 });
  });
});

describe('a session without swings', () => {
  it.each([
    [29, 'confirmDiscard'],
    [30, 'confirmEnd'],
  ])('of %i s gets the prompt %s', (seconds, expectedPrompt) => {
    const watch = startSession();
    watch.advanceSeconds(seconds);
    watch.dispatch('endPressed');
    expect(watch.view.prompt).toBe(expectedPrompt);
  });

  it('under 30 s leaves no payload and no journal', () => {
    const watch = startSession();
    watch.endSession();
    expect(watch.getEffects('savePayload')).toEqual([]);
    expect(watch.getEffects('deleteJournal')).toEqual([
      { type: 'deleteJournal', sessionId: SESSION_ID },
    ]);
    expect(watch.view.screen).toBe('start');
  });
});

describe('a session left running', () => {
  it('ends by itself at 12 hours', () => {
    const watch = startSession();
    watch.timeMs += 13 * 3600 * 1000;
    watch.dispatch('tick');
    expect(watch.getPayload().session.activeSeconds).toBe(12 * 3600);
  });
});
