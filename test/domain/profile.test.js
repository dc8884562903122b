import {
  DEFAULT_PROFILE,
  getBirthYearRange,
  MAX_HR_OVERRIDE_RANGE,
  parseOptionalInteger,
  profileSchema,
} from '../../src/domain/profile';

describe('profileSchema', () => {
  it('accepts the default profile', () => {
    expect(profileSchema.parse(DEFAULT_PROFILE)).toEqual(DEFAULT_PROFILE);
  });

  it.each([{ handedness: 'both' }, { birthYear: 1990.5 }, { maxHrOverride: 20 }])(
    'rejects %j',
    (fields) => {
      expect(profileSchema.safeParse({ ...DEFAULT_PROFILE, ...fields }).success).toBe(false);
    },
  );
});

describe('getBirthYearRange', () => {
  it('covers the ages 5 to 110', () => {
    expect(getBirthYearRange(2027)).toEqual({ min: 1917, max: 2022 });
  });
});

describe('parseOptionalInteger', () => {
  it.each([
    ['100', 100],
    ['230', 230],
    [' 185 ', 185],
    ['', null],
  ])('reads %j as %j', (text, value) => {
    expect(parseOptionalInteger(text, MAX_HR_OVERRIDE_RANGE)).toEqual({ isValid: true, value });
  });

  it.each(['99', '231', '2e2', '180.5', '-180', 'abc'])('refuses %j', (text) => {
    expect(parseOptionalInteger(text, MAX_HR_OVERRIDE_RANGE).isValid).toBe(false);
  });
});
