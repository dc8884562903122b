import { analyzePronation, PRONATION_THRESHOLD_RAD_S } from '../../src/domain/pronation';
import * as detectionConstants from '../../watch/core/detection/detection.constants';
import { omitTurnSpeeds, parseSwingPattern } from '../support/swingPatterns';

const analyzePattern = (pattern) => analyzePronation(parseSwingPattern(pattern));

describe('analyzePronation', () => {
  test('uses the threshold at which the watch taps', () => {
    expect(PRONATION_THRESHOLD_RAD_S).toBe(detectionConstants.PRONATION_THRESHOLD_RAD_S);
  });

  test('leaves backhands out of the forehand rate', () => {
    expect(analyzePattern('CCCSBBBB')).toMatchObject({ forehandCount: 4, forehandPercent: 75 });
  });

  test('continues a run through a backhand and ends it at a slow forehand', () => {
    expect(analyzePattern('CSCBCCSC').bestRun).toEqual({ count: 3, startT: 2, endT: 5 });
  });

  test('gives a tie to the earlier run', () => {
    expect(analyzePattern('CCSCC').bestRun).toEqual({ count: 2, startT: 0, endT: 1 });
  });

  test('finds no run without a correct forehand', () => {
    expect(analyzePattern('SNB').bestRun).toBeNull();
  });

  test('splits the forehands into thirds by count', () => {
    const { thirds } = analyzePattern('SSBBBBCSCC');

    expect(thirds.map((third) => third.percent)).toEqual([0, 50, 100]);
  });

  test('summarizes the turn speeds of forehands only', () => {
    expect(analyzePattern('CNSBB').turnSpeeds).toEqual({
      averageRadS: (12 + 9 + 3) / 3,
      maxRadS: 12,
      nearMissCount: 1,
    });
  });

  test('gives the rate but no turn speeds when swings lack pronationRadS', () => {
    const pronation = analyzePronation(omitTurnSpeeds(parseSwingPattern('CS')));

    expect(pronation).toMatchObject({ forehandPercent: 50, turnSpeeds: null });
  });

  test('gives no rate without swings', () => {
    expect(analyzePattern('')).toMatchObject({ forehandPercent: null, turnSpeeds: null });
  });
});
