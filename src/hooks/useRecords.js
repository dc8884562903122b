import { useMemo } from 'react';
import { findRecords } from '../domain/records';
import useSessions from './useSessions';

const useRecords = () => {
  const { sessions } = useSessions();
  return useMemo(() => findRecords(sessions), [sessions]);
};

export default useRecords;
