import { generateRandomScenario } from '../../../scripts/conformance/randomScenarios';

describe('generateRandomScenario', () => {
  it('repeats the same steps for the same seed', () => {
    expect(generateRandomScenario(5).steps).toEqual(generateRandomScenario(5).steps);
  });

  it('takes other steps for another seed', () => {
    expect(generateRandomScenario(5).steps).not.toEqual(generateRandomScenario(6).steps);
  });
});
