import { launchWatch, startSession } from '../../support/watchHarness';

describe('the verdict', () => {
  it.each([
    ['pronatedForehand', 'Pronated'],
    ['almostForehand', 'Almost'],
    ['flatPush', 'Turn faster'],
    ['backhand', 'Good turn'],
  ])('of a %s reads "%s"', (stroke, expectedLabel) => {
    const watch = startSession();
    watch.playStrokes(stroke);
    expect(watch.view.session.lastSwing.verdictLabel).toBe(expectedLabel);
  });

  it('of a good backhand gives no tap', () => {
    const watch = startSession();
    watch.playStrokes('backhand');
    expect(watch.getEffects('playHaptic')).toEqual([]);
  });

  it('list keeps the last eight, oldest first', () => {
    const watch = startSession();
    watch.playStrokes('flatPush', 2);
    watch.playStrokes('pronatedForehand', 7);
    expect(watch.view.session.recentVerdicts).toEqual([
      'belowThreshold',
      ...Array(7).fill('correct'),
    ]);
  });
});

describe('the active time', () => {
  it.each([
    [9, '0:09'],
    [1458, '24:18'],
    [3661, '1:01:01'],
  ])('of %i s reads %s', (seconds, expectedText) => {
    const watch = startSession();
    watch.timeMs += seconds * 1000;
    watch.dispatch('tick');
    expect(watch.view.session.activeTimeText).toBe(expectedText);
  });

  it('does not go back with a late event', () => {
    const watch = startSession();
    watch.advanceSeconds(10);
    watch.dispatch('tick', { timeMs: watch.timeMs - 5000 });
    expect(watch.view.session.activeSeconds).toBe(10);
  });
});

describe('the preferences', () => {
  it('of the previous launch appear on the start screen', () => {
    const preferences = { handedness: 'left', pronationFeedback: false, lastSwingCount: 296 };
    expect(launchWatch({ preferences }).view).toMatchObject({ screen: 'start', ...preferences });
  });

  it('are saved and reported to the phone when feedback is toggled', () => {
    expect(launchWatch().dispatch('feedbackToggled')).toMatchObject([
      { type: 'savePreferences', preferences: { pronationFeedback: false } },
      { type: 'sendSettings', pronationFeedback: false },
    ]);
  });

  it("apply the phone's handedness to detection", () => {
    const watch = startSession();
    watch.dispatch('settingsReceived', { handedness: 'left' });
    watch.playStrokes('pronatedForehand', 1, { handedness: 'left' });
    expect(watch.view.session.lastSwing.pronationOk).toBe(true);
  });

  it('ignore an unknown handedness', () => {
    const watch = launchWatch();
    watch.dispatch('settingsReceived', { handedness: 'both' });
    expect(watch.view.handedness).toBe('right');
  });

  it('warn when the watch is set to the other wrist', () => {
    const watch = launchWatch();
    watch.dispatch('wristChanged', { wrist: 'left' });
    expect(watch.view.isWristMismatch).toBe(true);
  });
});

describe('dispatch', () => {
  it('names an unknown event type', () => {
    expect(() => launchWatch().dispatch('shake')).toThrow('must name a core event, got shake');
  });
});
