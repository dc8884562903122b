import { z } from 'zod';

const MIN_AGE_YEARS = 5;
const MAX_AGE_YEARS = 110;
const MIN_STORED_BIRTH_YEAR = 1900;
const MAX_STORED_BIRTH_YEAR = 2100;

export const MAX_HR_OVERRIDE_RANGE = { min: 100, max: 230 };

export const DEFAULT_PROFILE = {
  birthYear: null,
  maxHrOverride: null,
  handedness: 'right',
  healthSyncEnabled: false,
  pronationFeedback: true,
  hasCompletedFirstRun: false,
};

const createIntegerSchema = ({ min, max }) => z.int().min(min).max(max);

// A stored birth year must stay valid as the years pass, so its range is wider than the form's.
export const profileSchema = z.object({
  birthYear: z.int().min(MIN_STORED_BIRTH_YEAR).max(MAX_STORED_BIRTH_YEAR).nullable(),
  maxHrOverride: createIntegerSchema(MAX_HR_OVERRIDE_RANGE).nullable(),
  handedness: z.enum(['right', 'left']),
  healthSyncEnabled: z.boolean(),
  pronationFeedback: z.boolean(),
  hasCompletedFirstRun: z.boolean(),
});

export const getBirthYearRange = (currentYear) => ({
  min: currentYear - MAX_AGE_YEARS,
  max: currentYear - MIN_AGE_YEARS,
});

/** Returns `{ isValid, value }` for the text of an optional field. Blank text is a valid null. */
export const parseOptionalInteger = (text, range) => {
  const digits = text.trim();
  if (digits === '') return { isValid: true, value: null };
  const isValid =
    /^\d+$/.test(digits) && createIntegerSchema(range).safeParse(Number(digits)).success;
  return { isValid, value: isValid ? Number(digits) : null };
};
