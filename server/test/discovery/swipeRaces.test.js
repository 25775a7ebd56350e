import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { SWIPE_ACTIONS } from '@wiama/common/enums.js';
import fc from 'fast-check';
import {
  createMembers,
  createPair,
  createQuotaUsage,
  deleteAllMembers,
  postSwipe,
  putSwipe,
} from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const RACE_COUNT = 20;

const server = await startTestServer();
server.clock.setTime('2027-03-10T12:00:00Z');
after(() => server.close());

/** Runs `runRace({man, woman})` for RACE_COUNT pairs at once. Resolves to the distinct outcomes. */
async function collectOutcomes(runRace) {
  const pairs = await createMembers(server, createPair, RACE_COUNT);
  return [...new Set(await Promise.all(pairs.map(runRace)))];
}

async function countActiveMatches({ userId }) {
  const statement = 'SELECT count(*) FROM active_match_sides WHERE user_id = $1';
  return (await server.database.queryRow(statement, [userId])).count;
}

describe('a change of a swipe', () => {
  it('either withdraws the like or is refused for the match, during a like back', async () => {
    const outcomes = await collectOutcomes(async ({ man, woman }) => {
      await createSwipe(server, woman, man);
      const [withdrawal] = await Promise.all([putSwipe(woman, man, 'pass'), postSwipe(man, woman)]);
      return `status ${withdrawal.status}, matchCount ${await countActiveMatches(woman)}`;
    });

    const validOutcomes = ['status 200, matchCount 0', 'status 409, matchCount 1'];
    assert.deepEqual(
      outcomes.filter(outcome => !validOutcomes.includes(outcome)),
      [],
    );
  });

  it('makes one match when both members reconsider simultaneously', async () => {
    const matchCounts = await collectOutcomes(async ({ man, woman }) => {
      await createSwipe(server, man, woman, 'pass');
      await createSwipe(server, woman, man, 'pass');
      await Promise.all([putSwipe(man, woman, 'like'), putSwipe(woman, man, 'like')]);
      return countActiveMatches(woman);
    });

    assert.deepEqual(matchCounts, [1]);
  });

  it('leaves no match after a simultaneous block', async () => {
    const matchCounts = await collectOutcomes(async ({ man, woman }) => {
      await createSwipe(server, man, woman, 'pass');
      await createSwipe(server, woman, man, 'like');
      await Promise.all([
        putSwipe(man, woman, 'like'),
        woman.http.post('/blocks', { blockedId: man.userId }),
      ]);
      return countActiveMatches(woman);
    });

    assert.deepEqual(matchCounts, [0]);
  });

  it('uses one discovery when it is sent ten times simultaneously', async () => {
    const { man, woman } = await createPair(server);
    await createSwipe(server, man, woman, 'pass');

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => putSwipe(man, woman, 'like')),
    );

    const usedCounts = responses.map(response => response.data.quota.discoveriesUsed);
    assert.deepEqual(usedCounts, Array(10).fill(1));
  });

  it('shares the last discovery with simultaneous first swipes', async () => {
    const man = await createMan(server);
    const passedWomen = await createMembers(server, createWoman, 10);
    const otherWomen = await createMembers(server, createWoman, 10);
    await Promise.all(passedWomen.map(woman => createSwipe(server, man, woman, 'pass')));
    await createQuotaUsage(server, man, { discoveriesUsed: 24 });

    const responses = await Promise.all([
      ...passedWomen.map(woman => putSwipe(man, woman, 'like')),
      ...otherWomen.map(woman => postSwipe(man, woman)),
    ]);

    const statuses = responses.map(response => response.status).sort();
    assert.deepEqual(statuses, [200, ...Array(19).fill(429)]);
  });
});

describe('any sequence of swipes and changes', () => {
  const MEMBER_COUNT = 8;
  const ROUND_COUNT = 12;
  const INITIAL_DISCOVERIES_USED = 21;

  // In a round, every member sends one request, simultaneously. An odd offset changes the gender.
  const roundArbitrary = fc.array(
    fc.record({
      sendSwipe: fc.constantFrom(postSwipe, putSwipe),
      indexOffset: fc.constantFrom(1, 3, 5, 7),
      action: fc.constantFrom(...SWIPE_ACTIONS, 'pass'),
    }),
    { minLength: MEMBER_COUNT, maxLength: MEMBER_COUNT },
  );
  const dayArbitrary = fc.array(roundArbitrary, { minLength: ROUND_COUNT, maxLength: ROUND_COUNT });

  /** Adds the cost of the change to `storedAction`, if it is one, to the `member`'s own record. */
  function applyResponse(member, toUser, storedAction) {
    const previousAction = member.actionByUserId.get(toUser);
    const isWithdrawal = previousAction !== undefined && storedAction === 'pass';
    if (storedAction !== previousAction && !isWithdrawal) {
      member.discoveryCount += 1;
      member.superLikeCount += Number(storedAction === 'superlike');
    }
    member.actionByUserId.set(toUser, storedAction);
  }

  /** Resolves to the error code, 'match' or 'ok' for each request of `round`. */
  function sendRound(members, round) {
    return Promise.all(
      round.map(async ({ sendSwipe, indexOffset, action }, index) => {
        const toMember = members[(index + indexOffset) % MEMBER_COUNT];
        const { data } = await sendSwipe(members[index], toMember, action);
        if (data.error) {
          return data.error.code;
        }
        applyResponse(members[index], toMember.userId, data.action);
        return data.match ? 'match' : 'ok';
      }),
    );
  }

  async function assertInvariants(members) {
    const sides = await server.database.queryRows('SELECT user_id, other_user_id FROM match_sides');
    const hasLike = (from, to) => (from.actionByUserId.get(to.userId) ?? 'pass') !== 'pass';
    for (const member of members) {
      const mutualMembers = members.filter(
        other => hasLike(member, other) && hasLike(other, member),
      );
      const ownSides = sides.filter(side => side.userId === member.userId);
      assert.deepEqual(
        ownSides.map(side => side.otherUserId).sort(),
        mutualMembers.map(other => other.userId).sort(),
      );
      assert.ok(member.discoveryCount <= 25, `discoveryCount is ${member.discoveryCount}`);
      assert.ok(member.superLikeCount <= 1, `superLikeCount is ${member.superLikeCount}`);
    }
  }

  async function startDay(members) {
    server.clock.advanceTime({ days: 1 });
    for (const member of members) {
      await createQuotaUsage(server, member, { discoveriesUsed: INITIAL_DISCOVERIES_USED });
      Object.assign(member, { discoveryCount: INITIAL_DISCOVERIES_USED, superLikeCount: 0 });
    }
  }

  it("keeps a day's limits, and matches exactly the pairs with two standing likes", async () => {
    const outcomes = [];

    await fc.assert(
      fc.asyncProperty(fc.tuple(dayArbitrary, dayArbitrary), async days => {
        await deleteAllMembers(server);
        const pairs = await createMembers(server, createPair, MEMBER_COUNT / 2);
        const members = pairs
          .flatMap(({ man, woman }) => [man, woman])
          .map(member => ({ ...member, actionByUserId: new Map() }));
        for (const rounds of days) {
          await startDay(members);
          for (const round of rounds) {
            outcomes.push(...(await sendRound(members, round)));
            await assertInvariants(members);
          }
        }
      }),
      // Shrinking would repeat hundreds of requests for each step.
      { seed: 20270310, numRuns: 3, unbiased: true, endOnFailure: true },
    );

    assert.deepEqual([...new Set(outcomes)].sort(), [
      'already_matched',
      'discovery_quota_exceeded',
      'match',
      'not_found',
      'ok',
      'super_like_quota_exceeded',
    ]);
  });
});
