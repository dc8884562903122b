import {
  findFirstMismatch,
  findOutputDifference,
} from '../../../scripts/conformance/compareOutputs';

const createViewOutput = (view) => ({ view, effects: [] });
const createTextOutput = (text) => ({ view: null, effects: [{ type: 'savePayload', text }] });

describe('findOutputDifference', () => {
  it('names the path and both values of a difference', () => {
    const difference = findOutputDifference(
      createViewOutput({ session: { swingCount: 3 } }),
      createViewOutput({ session: { swingCount: 4 } }),
    );
    expect(difference).toBe('output.view.session.swingCount must be 3, got 4');
  });

  it('allows no tolerance between numbers', () => {
    expect(
      findOutputDifference(createViewOutput({ t: 0.3 }), createViewOutput({ t: 0.1 + 0.2 })),
    ).not.toBeNull();
  });

  it('accepts an omitted view field in place of null', () => {
    expect(
      findOutputDifference(createViewOutput({ notice: null }), createViewOutput({})),
    ).toBeNull();
  });

  it('reports an extra effect', () => {
    const actual = { view: null, effects: [{ type: 'playHaptic' }] };
    expect(findOutputDifference(createViewOutput(null), actual)).toContain('playHaptic');
  });

  it('ignores key order and number notation inside text', () => {
    expect(
      findOutputDifference(createTextOutput('{"a":1,"b":0}'), createTextOutput('{"b":-0,"a":1.0}')),
    ).toBeNull();
  });

  it('reports an omitted null inside text', () => {
    expect(findOutputDifference(createTextOutput('{"avgHr":null}'), createTextOutput('{}'))).toBe(
      'output.effects.0.text.0.avgHr must be null, got undefined',
    );
  });

  it('reports text without its leading newline', () => {
    expect(findOutputDifference(createTextOutput('\n{}'), createTextOutput('{}'))).not.toBeNull();
  });
});

describe('findFirstMismatch', () => {
  const createScenario = (name, screen) => ({
    name,
    steps: [{ event: { type: 'launch' }, output: createViewOutput({ screen }) }],
  });
  const scenarios = [createScenario('first', 'start'), createScenario('second', 'live')];
  const expectedOutputs = scenarios.map(({ steps }) => steps[0].output);

  it('returns null when every output matches', () => {
    expect(findFirstMismatch(scenarios, expectedOutputs)).toBeNull();
  });

  it('names the scenario, step and event of a mismatch', () => {
    expect(findFirstMismatch(scenarios, [expectedOutputs[0], expectedOutputs[0]])).toContain(
      'Scenario "second", step 0 (launch)',
    );
  });

  it('reports a host that stopped early', () => {
    expect(findFirstMismatch(scenarios, [expectedOutputs[0]])).toBe('Expected 2 outputs, got 1');
  });
});
