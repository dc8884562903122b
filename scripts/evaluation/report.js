import Table from 'cli-table3';
import { METRICS } from './metrics.constants.js';

const LIMITS_TEXT = [
  'Swing times are model-labelled, so recall is optimistic. Sides are labelled per recording.',
  'The recordings are fed drills, and pronation figures depend on an estimated sensor lag.',
  'Definitions, credits and limits: docs/detection.md',
].join('\n');

/** NaN meets no bound, so a missing dataset fails. */
const meetsBound = (metric, value, bound) =>
  metric.isLowerBetter ? value <= bound : value >= bound;

export const listRegressions = (coreMetrics) =>
  METRICS.filter((metric) => !meetsBound(metric, coreMetrics[metric.key], metric.floor));

const formatValue = ({ decimalCount = 1 }, value) => {
  if (value === undefined) return '';
  return Number.isNaN(value) ? 'no data' : value.toFixed(decimalCount);
};

const formatBound = (metric, value, bound) => {
  if (bound === undefined) return '';
  const comparison = `${metric.isLowerBetter ? '≤' : '≥'} ${bound}`;
  return meetsBound(metric, value, bound) ? comparison : `${comparison} MISSED`;
};

export const formatReport = ({ core, baseline }) => {
  const table = new Table({
    head: ['Metric', 'First peak', 'Featherturn', 'Target', 'Floor'],
    colAligns: ['left', 'right', 'right', 'left', 'left'],
    style: { head: [], border: [], compact: true },
  });
  for (const metric of METRICS) {
    const value = core[metric.key];
    table.push([
      metric.name,
      formatValue(metric, baseline[metric.key]),
      formatValue(metric, value),
      formatBound(metric, value, metric.target),
      formatBound(metric, value, metric.floor),
    ]);
  }
  return `${table.toString()}\n${LIMITS_TEXT}`;
};
