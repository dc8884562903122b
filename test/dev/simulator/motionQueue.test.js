import { createRecordingClip } from '../../../dev/simulator/engine/clips';
import { createMotionQueue } from '../../../dev/simulator/engine/motionQueue';

const createClip = (timesS) =>
  createRecordingClip(
    ['t,ax,ay,az,gx,gy,gz', ...timesS.map((timeS) => `${timeS},0,0,1,0,0,0`)].join('\n'),
    'rest.csv',
  );

const createQueue = (...clips) => {
  const queue = createMotionQueue(() => 'right');
  queue.addClips(clips);
  return queue;
};

const takeTimesMs = (queue, timeMs) => queue.takeRows(timeMs).map((row) => row[0]);

describe('createMotionQueue', () => {
  test('plays clips back to back on the watch’s clock', () => {
    const queue = createQueue(createClip([7, 7.01]), createClip([0, 0.01]));

    expect(takeTimesMs(queue, 500)).toEqual([500]);
    expect(takeTimesMs(queue, 9000)).toEqual([510, 520, 530]);
  });

  test('continues from the same row after a suspension', () => {
    const queue = createQueue(createClip([0, 0.01, 0.02]));
    queue.takeRows(500);

    queue.suspendPlayback();

    expect(takeTimesMs(queue, 9000)).toEqual([9000]);
    expect(takeTimesMs(queue, 9010)).toEqual([9010]);
  });

  test('waits at most 2 s for a wrong timestamp', () => {
    const queue = createQueue(createClip([0, 1e9, 0.02]));
    queue.takeRows(0);

    queue.takeRows(2000);

    expect(queue.isEmpty()).toBe(true);
  });
});
