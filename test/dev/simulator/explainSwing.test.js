import { explainSwing } from '../../../dev/simulator/trace/explainSwing';

const CORRECT_FOREHAND = {
  side: 'forehand',
  verdict: 'correct',
  pronationRadS: 15,
  pronationFeedback: true,
};

describe('explainSwing', () => {
  test.each([
    ['a correct forehand', {}, /inward at 15\.0 rad\/s .* the watch tapped/],
    ['feedback that is off', { pronationFeedback: false }, /feedback is off/],
    ['a correct backhand', { side: 'backhand' }, /outward .* never taps/],
    ['a rate just over the threshold', { pronationRadS: 10.02 }, /at 10\.02 rad\/s/],
    ['a near miss', { verdict: 'nearThreshold', pronationRadS: 8 }, /just short/],
    ['a late turn', { verdict: 'nearThreshold', pronationRadS: 3 }, /too late/],
    ['a slow turn', { verdict: 'belowThreshold', pronationRadS: 2 }, /only 2\.0 rad\/s/],
  ])('explains %s', (_, changes, expectedPattern) => {
    expect(explainSwing({ ...CORRECT_FOREHAND, ...changes })).toMatch(expectedPattern);
  });
});
