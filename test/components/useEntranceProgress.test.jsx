import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useEntranceProgress from '../../src/hooks/useEntranceProgress';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const readFirstProgress = (isMotionReduced) => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(isMotionReduced);
  return renderHook(() => useEntranceProgress()).result.current.get();
};

describe('useEntranceProgress', () => {
  it('starts at 0', () => {
    expect(readFirstProgress(false)).toBe(0);
  });

  it('starts at 1 with reduced motion', () => {
    expect(readFirstProgress(true)).toBe(1);
  });
});
