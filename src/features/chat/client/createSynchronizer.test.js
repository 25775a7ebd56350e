import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createTestDatabaseFactory } from '../../../../test/createTestDatabaseFactory.js';
import { USER_ID } from '../../../../test/fixtures/account.js';
import {
  createMatch,
  createMessage,
  createMessagePage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../../test/fixtures/chat.js';
import { openDatabase } from '../../../database/openDatabase.js';
import { RequestError } from '../../../services/http/RequestError.js';
import { createChatCache } from './createChatCache.js';
import { createSynchronizer } from './createSynchronizer.js';

const FAST_POLLING = { interval: 5 };

function startSynchronizer(transport, reportError = console.error) {
  const services = { createDatabaseAdapter: createTestDatabaseFactory(), crashReporter: {} };
  const cache = createChatCache(openDatabase(services, USER_ID), USER_ID);
  const taskOptions = { retryDelayMs: 1000, reportError };
  const synchronizer = createSynchronizer({ cache, transport, onMatchEnded() {}, taskOptions });
  synchronizer.task.startTask();
  return { cache, synchronizer };
}

function waitForMatchList({ store }) {
  return waitFor(() => expect(store.getState().hasSucceeded).toBe(true), FAST_POLLING);
}

describe('a GET /matches response that is overtaken', () => {
  /** Runs `action` while the request is in flight, and resolves to the number of chats after it. */
  async function countChatsAfterRace(matches, action) {
    const { cache, synchronizer } = startSynchronizer({
      async fetchAllMatches() {
        await action({ cache, synchronizer });
        return matches;
      },
    });
    await waitForMatchList(synchronizer);
    return (await cache.listChats()).length;
  }

  it('by a new match does not delete it', async () => {
    const addMatch = ({ cache }) => cache.storeMatches([createMatch()]);

    expect(await countChatsAfterRace([], addMatch)).toBe(1);
  });

  it('by an unmatch does not restore the chat', async () => {
    const removeChat = ({ synchronizer }) =>
      synchronizer.removeChat(MATCHED_USER_ID, { isOwnAction: true });

    expect(await countChatsAfterRace([createMatch()], removeChat)).toBe(0);
  });

  it('by a sign-out is not stored', async () => {
    const stopTask = ({ synchronizer }) => synchronizer.task.stopTask();

    expect(await countChatsAfterRace([createMatch()], stopTask)).toBe(0);
  });
});

describe('a failed GET /matches', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['service_unavailable', 7],
    ['account_suspended', 1],
    ['app_update_required', 1],
  ])('with %s has a request count of %d after a minute', async (code, expectedCount) => {
    const fetchAllMatches = jest.fn().mockRejectedValue(new RequestError({ code }));
    startSynchronizer({ fetchAllMatches }, jest.fn());

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fetchAllMatches).toHaveBeenCalledTimes(expectedCount);
  });

  it('with account_suspended is repeated by the next check', async () => {
    const error = new RequestError({ code: 'account_suspended' });
    const fetchAllMatches = jest.fn().mockRejectedValue(error);
    const { synchronizer } = startSynchronizer({ fetchAllMatches }, jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    synchronizer.requestCheck();
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchAllMatches).toHaveBeenCalledTimes(2);
  });
});

it('counts a resent message once when it carries a missed reaction', async () => {
  const match = createMatch({ lastMessage: createMessage(), unreadCount: 1 });
  const { cache, synchronizer } = startSynchronizer({ fetchAllMatches: async () => [match] });
  await waitForMatchList(synchronizer);
  const reactions = [{ userId: MATCHED_USER_ID, emoji: '👍' }];

  await synchronizer.receiveNewMessage(createMessage({ version: 2, reactions }));

  expect((await cache.findChat(MATCH_ID)).unreadCount).toBe(1);
});

it('counts five unread messages whichever of their events arrive, in any order', async () => {
  const messages = [1, 2, 3, 4, 5].map(sequence => createMessage({ sequence }));
  const eventLists = fc.array(fc.constantFrom(...messages), { maxLength: 6 });

  const property = fc.asyncProperty(eventLists, eventLists, async (earlyEvents, lateEvents) => {
    const { cache, synchronizer } = startSynchronizer({
      fetchAllMatches: async () => [createMatch()],
      fetchMessages: async (_matchId, { afterVersion }) =>
        createMessagePage(messages.slice(afterVersion), { version: 5, unreadCount: 5 }),
    });
    await waitForMatchList(synchronizer);

    for (const message of [...earlyEvents, messages[4], ...lateEvents]) {
      await synchronizer.receiveNewMessage(message);
    }

    const chat = await cache.findChat(MATCH_ID);
    await waitFor(() => expect(chat.version).toBe(5), FAST_POLLING);
    expect(chat.unreadCount).toBe(5);
  });

  await fc.assert(property, { seed: 1, numRuns: 20 });
});
