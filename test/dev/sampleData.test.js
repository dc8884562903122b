import { createEdgeCases } from '../../dev/sampleData/edgeCases';
import { createSampleHistory, planSampleHistory } from '../../dev/sampleData/sampleHistory';
import { parsePayload } from '../../src/domain/payload';

const EVENING_MS = Date.parse('2027-01-10T20:00:00Z');

describe.each(['00:00:00', '00:10:00', '07:00:00', '23:59:59'])('sample data at %s', (time) => {
  const nowMs = Date.parse(`2027-01-10T${time}Z`);
  const history = createSampleHistory({ nowMs, sessionCount: 4 });
  const payloads = [...history, ...createEdgeCases({ nowMs }).map(({ payload }) => payload)];

  it('is valid and not in the future', () => {
    for (const payload of payloads) {
      const { session } = parsePayload(JSON.stringify(payload), payload.session.id);
      expect(Date.parse(session.endedAt)).toBeLessThanOrEqual(nowMs);
    }
  });

  it('has a session today and one yesterday', () => {
    const days = history.slice(0, 2).map(({ session }) => session.startedAt.slice(0, 10));
    expect(days).toEqual(['2027-01-10', '2027-01-09']);
  });
});

describe('createSampleHistory', () => {
  it('returns the same sessions for the same time', () => {
    const options = { nowMs: EVENING_MS, sessionCount: 2 };
    expect(createSampleHistory(options)).toEqual(createSampleHistory(options));
  });

  it('gives each of 1,000 sessions its own seed, and so its own id', () => {
    const plans = planSampleHistory({ nowMs: EVENING_MS, sessionCount: 1000 });
    expect(new Set(plans.map(({ seed }) => seed)).size).toBe(1000);
  });
});
