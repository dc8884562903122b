import { useMemo, useState } from 'react';
import { createChartGesture } from '../helpers/chartGesture.helper';

/**
 * Returns a chart's gesture and its last touched `{ x, y }`, or null. The point outlasts the
 * touch, so that the value can be read once the finger has left the chart.
 */
const useChartTouch = () => {
  const [touchPoint, setTouchPoint] = useState(null);
  const gesture = useMemo(() => createChartGesture(setTouchPoint), []);
  return { touchPoint, gesture };
};

export default useChartTouch;
