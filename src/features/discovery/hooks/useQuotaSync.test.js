import { focusManager } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { reloadAccount } from '../../account/api.js';
import { useQuotaSync } from './useQuotaSync.js';

jest.mock('@tanstack/react-query', () => ({
  ...jest.requireActual('@tanstack/react-query'),
  useQueryClient: jest.fn(),
}));
jest.mock('../../account/api.js', () => ({
  reloadAccount: jest.fn(),
  useAccount: select => select({ quota: { resetsAt: '2027-03-11T23:00:00.000Z' } }),
}));
jest.mock('../store/swipeStore.js', () => ({
  useSwipeStore: () => ({ getState: () => ({ confirmQuota() {} }) }),
}));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-11T22:59:00.000Z') }));
afterEach(() => jest.useRealTimers());

describe('useQuotaSync', () => {
  it('reloads the account at resetsAt', () => {
    focusManager.setFocused(true);
    renderHook(useQuotaSync);

    jest.advanceTimersByTime(60_000);

    expect(reloadAccount).toHaveBeenCalledTimes(1);
  });

  it('does not reload the account in the background', () => {
    focusManager.setFocused(false);
    renderHook(useQuotaSync);

    jest.advanceTimersByTime(60_000);

    expect(reloadAccount).not.toHaveBeenCalled();
  });
});
