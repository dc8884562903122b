import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { getLocalDay } from '../domain/localDay';
import useForegroundEffect from './useForegroundEffect';

/** Returns today's day number, which advances at midnight and on return to the foreground. */
const useToday = () => {
  const [nowMs, setNowMs] = useState(Date.now);

  useForegroundEffect(() => setNowMs(Date.now()));

  useEffect(() => {
    const nextMidnight = dayjs(nowMs).add(1, 'day').startOf('day');
    const timer = setTimeout(() => setNowMs(Date.now()), nextMidnight.diff(Date.now()));
    return () => clearTimeout(timer);
  }, [nowMs]);

  return getLocalDay(nowMs);
};

export default useToday;
