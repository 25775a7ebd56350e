import { act, renderHook } from '@testing-library/react-native';
import { fakeAppState } from '../../test/fakeAppState.js';
import { useToday } from './useToday.js';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 4, 23, 59) });
});
afterEach(() => {
  jest.useRealTimers();
});

describe('useToday', () => {
  it('changes at midnight', () => {
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(60_000));

    expect(new Date(result.current)).toEqual(new Date(2027, 0, 5));
  });

  it('changes when the app returns on a later day', () => {
    const { result } = renderHook(useToday);
    jest.setSystemTime(new Date(2027, 0, 7, 8, 0));

    act(() => fakeAppState.setAppState('active'));

    expect(new Date(result.current)).toEqual(new Date(2027, 0, 7));
  });
});
