import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { ADVANCED_FILTERS } from '@wiama/common/enums.js';
import fc from 'fast-check';
import { getAllPages } from '../support/clients.js';
import {
  createBlock,
  deleteAllMembers,
  fetchAllProfiles,
  limitConcurrency,
  listUserIds,
} from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman, PREMIUM_USER } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { createMemberArbitrary } from './createMemberArbitrary.js';
import { listExpectedCandidates } from './referenceDiscovery.js';

const MEMBER_COUNT = 80;
const VIEWER_COUNT = 25;

const server = await startTestServer();
after(() => server.close());

const relationsArbitrary = fc.uniqueArray(
  fc
    .record({
      type: fc.constantFrom('like', 'block'),
      fromIndex: fc.nat(MEMBER_COUNT - 1),
      toIndex: fc.nat(MEMBER_COUNT - 1),
    })
    .filter(relation => relation.fromIndex !== relation.toIndex),
  { minLength: 200, maxLength: 200, selector: relation => JSON.stringify(relation) },
);

function insertRelation({ type, from, to }) {
  return type === 'like' ? createSwipe(server, from, to) : createBlock(server, from, to);
}

async function insertPopulation(memberAttributes, indexedRelations) {
  await deleteAllMembers(server);
  const members = await Promise.all(
    memberAttributes.map(async attributes => ({
      ...attributes,
      ...(await limitConcurrency(createWoman, server, attributes)),
    })),
  );
  const relations = indexedRelations.map(({ type, fromIndex, toIndex }) => ({
    type,
    from: members[fromIndex],
    to: members[toIndex],
  }));
  await Promise.all(relations.map(relation => limitConcurrency(insertRelation, relation)));
  return { members, relations };
}

function canUseDiscover({ user, profile }) {
  return user.status === 'active' && ['pending', 'verified'].includes(profile.verification);
}

async function assertDiscoverEqualsReference(viewer, population) {
  const profiles = await fetchAllProfiles(viewer, '/discovery');
  assert.deepEqual(
    profiles.map(({ userId, age, score, distanceKm }) => ({ userId, age, score, distanceKm })),
    listExpectedCandidates(viewer, population),
  );
  return profiles.length;
}

const SCENARIOS = {
  'around Lyon': {
    today: '2027-02-28',
    latitudes: [45.3, 45.73, 45.75, 45.77, 46],
    longitudes: [4.2, 4.82, 4.85, 4.88, 5.15],
  },
  'across the equator and the antimeridian, on a leap day': {
    today: '2028-02-29',
    latitudes: [-0.4, -0.02, 0, 0.02, 0.2],
    longitudes: [179.6, 179.98, 180, -179.98, -179.8],
  },
  'across the North Pole': {
    today: '2027-03-01',
    latitudes: [89.5, 89.8, 89.98, 90],
    longitudes: [-120, 0, 60, 180],
  },
};

describe('GET /discovery', () => {
  for (const [description, { today, ...area }] of Object.entries(SCENARIOS)) {
    it(`equals the reference implementation ${description}`, async () => {
      server.clock.setTime(`${today}T12:00:00Z`);
      const candidateCounts = [];

      await fc.assert(
        fc.asyncProperty(
          fc.array(createMemberArbitrary(area), {
            minLength: MEMBER_COUNT,
            maxLength: MEMBER_COUNT,
          }),
          relationsArbitrary,
          async (memberAttributes, relations) => {
            const population = { ...(await insertPopulation(memberAttributes, relations)), today };
            const viewers = population.members.filter(canUseDiscover).slice(0, VIEWER_COUNT);
            for (const viewer of viewers) {
              candidateCounts.push(await assertDiscoverEqualsReference(viewer, population));
            }
          },
        ),
        // Shrinking would rebuild the population thousands of times.
        { seed: Date.parse(today), numRuns: 2, unbiased: true, endOnFailure: true },
      );

      assert.ok(Math.max(...candidateCounts) > 20, 'At least one viewer must need a second page');
    });
  }
});

describe('a later page of GET /discovery', () => {
  const { today, ...area } = SCENARIOS['around Lyon'];
  const PATH_BY_SECTION = { user: '/me', profile: '/me/profile', preferences: '/me/preferences' };

  async function updateMember(member, section, values) {
    assert.equal((await member.http.patch(PATH_BY_SECTION[section], values)).status, 200);
    member[section] = { ...member[section], ...values };
  }

  function addRelation(relations, relation) {
    relations.push(relation);
    return insertRelation(relation);
  }

  const CHANGES = {
    like: (to, from, relations) => addRelation(relations, { type: 'like', from, to }),
    block: (from, to, relations) => addRelation(relations, { type: 'block', from, to }),
    pause: member => updateMember(member, 'user', { isPaused: true }),
    incognito: member => updateMember(member, 'user', { isIncognito: true }),
    smoking: member => updateMember(member, 'profile', { smoking: 'regularly' }),
    plans: member => updateMember(member, 'profile', { marriagePlans: { children: 'no' } }),
    score: member => updateMember(member, 'profile', { practiceLevel: 1 }),
    ageRange: member => updateMember(member, 'preferences', { ageMin: 60, ageMax: 99 }),
    viewerFilter: (_member, viewer) =>
      updateMember(viewer, 'preferences', { languages: ['fr', 'ar', 'en'] }),
    viewerDealBreakers: (_member, viewer) =>
      updateMember(viewer, 'preferences', { exclusionFilters: ['children', 'smoking'] }),
  };
  const womanArbitrary = createMemberArbitrary(area).map(member => ({
    ...member,
    profile: { ...member.profile, gender: 'female', seekingGender: 'male' },
  }));

  async function createViewer({ profile }) {
    const attributes = {
      user: PREMIUM_USER,
      profile: {
        ...profile,
        gender: 'male',
        seekingGender: 'female',
        verification: 'verified',
        marriagePlans: { children: 'yes' },
      },
      preferences: {
        ...Object.fromEntries(ADVANCED_FILTERS.map(name => [name, []])),
        ageMin: 18,
        ageMax: 99,
        maxDistanceKm: 500,
        exclusionFilters: ['children'],
      },
    };
    return { ...attributes, ...(await createMan(server, attributes)) };
  }

  async function assertLaterPagesEqualReference(memberAttributes, changeNames) {
    const population = { ...(await insertPopulation(memberAttributes, [])), today };
    const viewer = await createViewer(memberAttributes[0]);
    const rankedIds = listUserIds(listExpectedCandidates(viewer, population));
    const { nextCursor } = (await viewer.http.get('/discovery')).data;
    for (const [index, changeName] of changeNames.entries()) {
      // The changed members are on both sides of the first page's end.
      const member = population.members.find(({ userId }) => userId === rankedIds[18 + index]);
      await CHANGES[changeName](member, viewer, population.relations);
    }

    const profiles = await getAllPages(viewer, '/discovery', 'profiles', nextCursor);

    const currentIds = listUserIds(listExpectedCandidates(viewer, population));
    assert.deepEqual(
      listUserIds(profiles),
      rankedIds.slice(20).filter(userId => currentIds.includes(userId)),
    );
  }

  it("lists the members who are still candidates, in the first page's order", async () => {
    server.clock.setTime(`${today}T12:00:00Z`);

    await fc.assert(
      fc.asyncProperty(
        fc.array(womanArbitrary, { minLength: 120, maxLength: 120 }),
        fc.shuffledSubarray(Object.keys(CHANGES), { minLength: 8 }),
        assertLaterPagesEqualReference,
      ),
      { seed: 23, numRuns: 3, unbiased: true, endOnFailure: true },
    );
  });
});
