import { readFileSync } from 'node:fs';
import { listMissingCoverage, REQUIRED_CASES } from '../../../scripts/conformance/coverage';

/** Returns the names in the first column of the table under `heading`. */
const listDocumentedTypes = (heading) => {
  const sections = readFileSync('docs/watch-core.md', 'utf8').split('\n## ');
  const section = sections.find((text) => text.startsWith(heading));
  const firstCells = section.match(/^\| `[^|]+/gm);
  return firstCells.flatMap((cell) => cell.match(/\w+/g));
};

describe('REQUIRED_CASES', () => {
  it('holds every documented event', () => {
    expect(REQUIRED_CASES.event.toSorted()).toEqual(listDocumentedTypes('Events').toSorted());
  });

  it('holds every documented effect', () => {
    expect(REQUIRED_CASES.effect.toSorted()).toEqual(listDocumentedTypes('Effects').toSorted());
  });
});

describe('listMissingCoverage', () => {
  const steps = [
    { event: { type: 'motion' }, output: { view: null, effects: [{ type: 'playHaptic' }] } },
  ];

  it('lists a case that no step produced', () => {
    expect(listMissingCoverage(steps)).toContain('notice recovered');
  });

  it('leaves out a case that a step produced', () => {
    expect(listMissingCoverage(steps)).not.toContain('effect playHaptic');
  });
});
