import { selectCoachingTopic } from '../../src/domain/coaching';
import { analyzePronation } from '../../src/domain/pronation';
import { omitTurnSpeeds, parseSwingPattern } from '../support/swingPatterns';

const selectTopic = (pattern) => selectCoachingTopic(analyzePronation(parseSwingPattern(pattern)));

describe('selectCoachingTopic', () => {
  test.each([
    [null, '19 forehands, however many backhands', 'C'.repeat(19) + 'B'.repeat(50)],
    ['consistent', '20 forehands, 80% of them correct', 'CCCCS'.repeat(4)],
    ['improved', 'a rise from 0% to 100%', 'S'.repeat(15) + 'C'.repeat(15)],
    ['declined', 'a fall from 100% to 0%', 'C'.repeat(15) + 'S'.repeat(15)],
    ['nearMiss', 'half of the slow turns near the line', 'CNS'.repeat(12)],
    ['developing', '40% correct', 'CCSSS'.repeat(6)],
    ['beginning', '20% correct', 'CSSSS'.repeat(6)],
    ['beginning', 'no correct forehand', 'S'.repeat(30)],
  ])('selects %s for %s', (expectedTopic, _description, pattern) => {
    expect(selectTopic(pattern)).toBe(expectedTopic);
  });

  test('treats a rise from 4 of 10 to 7 of 10 as chance', () => {
    expect(selectTopic('CCCCSSSSSS' + 'CSCSCSCSCS' + 'CCCCCCCSSS')).toBe('developing');
  });

  test('reports the same rise over ten times the forehands', () => {
    const thirds = ['CCCCSSSSSS', 'CSCSCSCSCS', 'CCCCCCCSSS'].map((part) => part.repeat(10));

    expect(selectTopic(thirds.join(''))).toBe('improved');
  });

  test('ignores a rise of 10 points, even over 3,000 forehands', () => {
    const thirds = ['CSCSCSCSCS', 'CSCSCSCSCS', 'CCCCCCSSSS'].map((part) => part.repeat(100));

    expect(selectTopic(thirds.join(''))).toBe('developing');
  });

  test('claims no near misses without turn speeds', () => {
    const swings = omitTurnSpeeds(parseSwingPattern('CN'.repeat(15)));

    expect(selectCoachingTopic(analyzePronation(swings))).toBe('developing');
  });
});
