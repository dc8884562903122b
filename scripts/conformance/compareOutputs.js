const isObject = (value) => typeof value === 'object' && value !== null;

const omitNullFields = (value) => {
  if (Array.isArray(value)) return value.map(omitNullFields);
  if (!isObject(value)) return value;
  const fields = Object.entries(value).filter(([, field]) => field !== null && field !== undefined);
  return Object.fromEntries(fields.map(([key, field]) => [key, omitNullFields(field)]));
};

/** Key order is free, but the line breaks of a journal entry are part of its format. */
const parseTextLines = (text) => text.split('\n').map((line) => line && JSON.parse(line));

/** Swift omits the key of a nil. Inside `text`, which goes into a file, null must be explicit. */
const normalizeOutput = (output) => {
  const { view, effects } = omitNullFields(output);
  return {
    view,
    effects: effects.map((effect) =>
      'text' in effect ? { ...effect, text: parseTextLines(effect.text) } : effect,
    ),
  };
};

const formatValue = (value) => String(JSON.stringify(value)).slice(0, 300);

const findValueDifference = (expected, actual, path) => {
  if (expected === actual) return null;
  const isSameKind =
    isObject(expected) && isObject(actual) && Array.isArray(expected) === Array.isArray(actual);
  if (!isSameKind) return `${path} must be ${formatValue(expected)}, got ${formatValue(actual)}`;

  for (const key of new Set([...Object.keys(expected), ...Object.keys(actual)])) {
    const difference = findValueDifference(expected[key], actual[key], `${path}.${key}`);
    if (difference) return difference;
  }
  return null;
};

/** Describes the first difference between two outputs of the core, or returns null. */
export const findOutputDifference = (expected, actual) =>
  findValueDifference(normalizeOutput(expected), normalizeOutput(actual), 'output');

/** `outputs` has one item for each step of `scenarios`, in order. Returns null if all match. */
export const findFirstMismatch = (scenarios, outputs) => {
  const stepCount = scenarios.reduce((sum, { steps }) => sum + steps.length, 0);
  if (outputs.length !== stepCount) return `Expected ${stepCount} outputs, got ${outputs.length}`;

  let outputIndex = 0;
  for (const { name, steps } of scenarios) {
    for (const [stepIndex, { event, output }] of steps.entries()) {
      const difference = findOutputDifference(output, outputs[outputIndex]);
      if (difference) return `Scenario "${name}", step ${stepIndex} (${event.type}): ${difference}`;
      outputIndex += 1;
    }
  }
  return null;
};
