import { launchWatch, startSession } from '../../support/watchHarness';

const pressStart = () => {
  const watch = launchWatch();
  watch.dispatch('startPressed');
  return watch;
};

describe('Start', () => {
  it('asks for permissions, starts the workout and shows the live screen', () => {
    const watch = startSession();
    expect(watch.effects.slice(0, 2)).toEqual([
      { type: 'requestPermissions' },
      { type: 'startWorkout' },
    ]);
    expect(watch.view.screen).toBe('live');
  });

  it('asks once when pressed twice', () => {
    expect(pressStart().dispatch('startPressed')).toEqual([]);
  });

  it('stays on the start screen with a notice when motion is denied', () => {
    const watch = pressStart();
    watch.dispatch('permissionsResolved', { isMotionGranted: false, isHeartRateGranted: true });
    expect(watch.view).toMatchObject({
      screen: 'start',
      notice: 'permissionDenied',
      isStarting: false,
    });
  });

  it('records a session when only heart rate is denied', () => {
    const watch = pressStart();
    watch.dispatch('permissionsResolved', { isMotionGranted: true, isHeartRateGranted: false });
    watch.confirmWorkoutStart();
    expect(watch.view).toMatchObject({ screen: 'live', isHeartRateDenied: true });
  });

  it('shows a notice when the workout fails to start', () => {
    const watch = pressStart();
    watch.grantPermissions();
    watch.dispatch('workoutFailed');
    expect(watch.view).toMatchObject({ screen: 'start', notice: 'startFailed', isStarting: false });
  });

  it('stops a workout that nothing asked for', () => {
    expect(launchWatch().confirmWorkoutStart()).toEqual([{ type: 'stopWorkout' }]);
  });
});

describe('Pause', () => {
  it('stops the duration until Resume', () => {
    const watch = startSession();
    watch.advanceSeconds(10);
    watch.dispatch('pausePressed');
    watch.advanceSeconds(60);
    watch.dispatch('resumePressed');
    watch.advanceSeconds(5);
    expect(watch.view.session.activeSeconds).toBe(15);
  });

  it('stops detection until Resume', () => {
    const watch = startSession();
    watch.dispatch('pausePressed');
    watch.playStrokes('pronatedForehand', 3);
    watch.dispatch('resumePressed');
    watch.playStrokes('pronatedForehand');
    expect(watch.view.session.swingCount).toBe(1);
  });
});

describe('a workout that the platform ends', () => {
  it('pauses the session with a notice', () => {
    const watch = startSession();
    watch.dispatch('workoutFailed');
    expect(watch.view).toMatchObject({ notice: 'workoutInterrupted', session: { isPaused: true } });
  });

  it('is replaced on Resume, and the calories of both add up', () => {
    const watch = startSession();
    watch.dispatch('energy', { activeKcal: 100 });
    watch.dispatch('workoutFailed');
    watch.dispatch('resumePressed');
    watch.grantPermissions();
    watch.confirmWorkoutStart();
    watch.dispatch('energy', { activeKcal: 20 });
    expect(watch.view.session).toMatchObject({ isPaused: false, calories: 120 });
  });
});
