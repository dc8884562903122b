import { startSession } from '../../support/watchHarness';

describe('the watch core', () => {
  it('acceptance check 2: 10 forehands and 5 backhands read 15/10/5', () => {
    const watch = startSession();
    watch.playStrokes('pronatedForehand', 10);
    watch.playStrokes('backhand', 5);
    expect(watch.view.session).toMatchObject({
      swingCount: 15,
      forehandCount: 10,
      backhandCount: 5,
    });
  });

  it('acceptance check 3: with feedback on, a pronated forehand taps and a flat push does not', () => {
    const watch = startSession();
    watch.playStrokes('pronatedForehand');
    expect(watch.getEffects('playHaptic')).toHaveLength(1);
    watch.playStrokes('flatPush');
    expect(watch.getEffects('playHaptic')).toHaveLength(1);
    expect(watch.view.session.swingCount).toBe(2);
  });

  it('acceptance check 3: with feedback off, neither swing taps', () => {
    const watch = startSession();
    watch.dispatch('feedbackToggled');
    watch.playStrokes('pronatedForehand');
    watch.playStrokes('flatPush');
    expect(watch.getEffects('playHaptic')).toHaveLength(0);
    expect(watch.view.session.swingCount).toBe(2);
  });
});
