import { analyzePronation } from '../../src/domain/pronation';
import { formatCoachingSentence } from '../../src/helpers/report.helper';
import { parseSwingPattern } from '../support/swingPatterns';

const formatSentence = (pattern) =>
  formatCoachingSentence(analyzePronation(parseSwingPattern(pattern)));

describe('formatCoachingSentence', () => {
  test.each([
    ['a rise', 'S'.repeat(15) + 'C'.repeat(15), /from 0% .* to 100% .* warm up/],
    ['a fall', 'C'.repeat(15) + 'S'.repeat(15), /from 100% .* to 0% .* take a break/],
    ['a high rate', 'CCCCS'.repeat(6), /^With 80% of your forehands/],
    ['near misses', 'CNS'.repeat(12), /^12 of your 24 slow turns were within 2\srad\/s/],
    ['a middling rate', 'CCSSS'.repeat(6), /^40% of your forehands .* easy clears/],
    ['a low rate', 'CSSSS'.repeat(6), /^20% of your forehands .* without a shuttle/],
  ])('quotes the numbers of the session for %s', (_description, pattern, expectedText) => {
    expect(formatSentence(pattern)).toMatch(expectedText);
  });

  test('returns null for too few forehands', () => {
    expect(formatSentence('CCC')).toBeNull();
  });
});
