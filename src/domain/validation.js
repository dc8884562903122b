const MAX_QUOTED_LENGTH = 40;

/** Data that was read in full and breaks a rule, as opposed to data that could not be read. */
export class ValidationError extends Error {
  name = 'ValidationError';
}

const formatValue = (value) => {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  if (value.length > MAX_QUOTED_LENGTH) return `a string of length ${value.length}`;
  return JSON.stringify(value);
};

const formatPath = (path) =>
  path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`)).join('');

const formatBound = (issue, bound) =>
  issue.origin === 'array' || issue.origin === 'string' ? `${bound} in length` : bound;

const describeExpectation = (issue) => {
  switch (issue.code) {
    case 'invalid_type':
      return `of type ${issue.expected}`;
    case 'invalid_value':
      return issue.values.map(formatValue).join(' or ');
    case 'invalid_format':
      return `a ${issue.format}`;
    case 'too_small':
      return `at least ${formatBound(issue, issue.minimum)}`;
    case 'too_big':
      return `at most ${formatBound(issue, issue.maximum)}`;
    default:
      return `valid (${issue.message})`;
  }
};

export const createValidationError = (path, expectation, value) =>
  new ValidationError(`${path} must be ${expectation}, got ${formatValue(value)}`);

/** Returns the output of `schema`, or throws for the first issue. `name` is the root of its path. */
export const parseValue = (schema, value, name) => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const invalidValue = issue.path.reduce((parent, key) => parent?.[key], value);
  const path = `${name}${formatPath(issue.path)}`;
  throw createValidationError(path, describeExpectation(issue), invalidValue);
};

export const parseJson = (text, name) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ValidationError(`${name} must be valid JSON: ${error.message}`, { cause: error });
  }
};

/** Returns null where `parse` throws a `ValidationError`; any other error propagates. */
export const parseOrNull = (parse, text) => {
  try {
    return parse(text);
  } catch (error) {
    if (error instanceof ValidationError) return null;
    throw error;
  }
};
