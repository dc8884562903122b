import { omitOptionalFields } from '../../dev/sampleData/samplePayload';
import { MAX_PAYLOAD_BYTES, parsePayload } from '../../src/domain/payload';
import { buildPayload } from '../support/builders';

const ID = '00000000-0000-4000-8000-00000000abcd';
const OTHER_ID = '00000000-0000-4000-8000-000000000000';

// 30 minutes from 09:00, with 10 correct forehands and 5 backhands at 60 km/h.
const createPayload = (fields) => buildPayload({ id: ID, ...fields });

const parseObject = (payload) => parsePayload(JSON.stringify(payload), ID);

const createPayloadWith = (path, value) => {
  const payload = createPayload();
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], payload)[keys.at(-1)] = value;
  return payload;
};

describe('parsePayload', () => {
  it('returns a valid payload unchanged', () => {
    expect(parseObject(createPayload())).toEqual(createPayload());
  });

  it('accepts a payload without the optional fields', () => {
    const payload = omitOptionalFields(createPayload());
    expect(parseObject(payload)).toEqual(payload);
  });

  it('drops unknown fields', () => {
    expect(parseObject(createPayloadWith('session.racket', 'A')).session.racket).toBeUndefined();
  });

  it.each([0, null])('accepts the maximum speed %s for a session without swings', (maxSpeedKmh) => {
    expect(() => parseObject(createPayload({ swings: [], hr: [], maxSpeedKmh }))).not.toThrow();
  });

  it('counts an emoji in the note as one character', () => {
    expect(() => parseObject(createPayload({ note: '🏸'.repeat(200) }))).not.toThrow();
  });

  it.each([
    ['version', 7, 'payload.version must be 1, got 7'],
    ['version', '1', 'payload.version must be 1, got "1"'],
    ['version', undefined, 'payload.version must be 1, got undefined'],
    ['session', null, 'payload.session must be of type object, got null'],
    ['session.id', 'abc', 'payload.session.id must be a guid, got "abc"'],
    ['session.id', OTHER_ID, `payload.session.id must be "${ID}", got "${OTHER_ID}"`],
    ['session.startedAt', '2027-02-30T09:00:00Z', 'payload.session.startedAt must be a datetime'],
    ['session.endedAt', '2027-01-10T08:59:59Z', 'endedAt must be 0 to 86400 s after startedAt'],
    ['session.endedAt', '2027-01-11T09:00:01Z', 'endedAt must be 0 to 86400 s after startedAt'],
    ['session.activeSeconds', 1802, 'activeSeconds must be between 0 and 1801, got 1802'],
    ['session.activeSeconds', 1.5, 'payload.session.activeSeconds must be of type int, got 1.5'],
    ['session.calories', -1, 'payload.session.calories must be at least 0, got -1'],
    ['session.swingCount', 16, 'payload.session.swingCount must be 15, got 16'],
    ['session.pronationCorrectCount', 9, 'pronationCorrectCount must be 10, got 9'],
    ['session.avgSpeedKmh', 70, 'avgSpeedKmh must be within 0.5 of 60.0, got 70'],
    ['session.avgSpeedKmh', null, 'avgSpeedKmh must be within 0.5 of 60.0, got null'],
    ['session.maxSpeedKmh', 400, 'maxSpeedKmh must be within 0.5 of 60.0, got 400'],
    ['session.avgHr', 161, 'payload.session.avgHr must be between 1 and 160, got 161'],
    ['session.zoneSeconds', [0], 'must be at least 5 in length, got an array of length 1'],
    ['session.note', 'a'.repeat(201), 'must be at most 200 in length, got a string of length 201'],
    ['session.pauses', [{ startT: 9, endT: 8 }], 'pauses[0].endT must be between 9 and 1801'],
    ['swings', [], 'payload.session.swingCount must be 0, got 15'],
    ['swings', {}, 'payload.swings must be of type array, got an object'],
    ['swings.14.side', 'forehand', 'payload.session.forehandCount must be 11, got 10'],
    ['swings.2.side', 'left', 'payload.swings[2].side must be "forehand" or "backhand"'],
    ['swings.2.speedKmh', 421, 'payload.swings[2].speedKmh must be at most 420, got 421'],
    ['swings.2.t', 1900, 'payload.swings[2].t must be between 0 and 1801, got 1900'],
    ['swings.2.sessionId', OTHER_ID, `payload.swings[2].sessionId must be "${ID}"`],
    ['hr.1.bpm', 0, 'payload.hr[1].bpm must be at least 1, got 0'],
    ['hr.1.t', 1900, 'payload.hr[1].t must be between 0 and 1801, got 1900'],
  ])('rejects a defect in %s and names it (case %#)', (path, value, expectedMessage) => {
    expect(() => parseObject(createPayloadWith(path, value))).toThrow(expectedMessage);
  });

  it('rejects overlapping pauses', () => {
    const pauses = [
      { startT: 100, endT: 200 },
      { startT: 150, endT: 250 },
    ];
    expect(() => parseObject(createPayload({ pauses }))).toThrow('pauses[1].startT');
  });

  it('names the version of a later format, whatever its shape', () => {
    expect(() => parseObject({ version: 2, workout: {} })).toThrow('version must be 1, got 2');
  });

  it.each(['', '{"version":1,', 'undefined'])('rejects the malformed JSON "%s"', (json) => {
    expect(() => parsePayload(json, ID)).toThrow('payload must be valid JSON');
  });

  it('rejects a file that the link refused to read', () => {
    expect(() => parsePayload(null, ID)).toThrow('UTF-8 text of at most 16777216 bytes');
  });

  it('rejects text over the size limit before parsing it', () => {
    expect(() => parsePayload('x'.repeat(MAX_PAYLOAD_BYTES + 1), ID)).toThrow(
      'payload must be at most 16777216 in length, got a string of length 16777217',
    );
  });

  it('rejects too many swings before validating any of them', () => {
    expect(() => parseObject(createPayloadWith('swings', Array(20001).fill(0)))).toThrow(
      'payload.swings must be at most 20000 in length',
    );
  });
});
