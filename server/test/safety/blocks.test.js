import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { connectSocket, getAllPages, waitForEvent } from '../support/clients.js';
import { postSwipe } from '../support/discoveryRequests.js';
import {
  createMan,
  createMatchedPair,
  createSwipe,
  createWoman,
  signInMember,
} from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import { postBlock } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

async function getProfileStatus(viewer, member) {
  return (await viewer.http.get(`/profiles/${member.userId}`)).status;
}

async function isInDiscover(viewer, member) {
  const { profiles } = (await viewer.http.get('/discovery')).data;
  return profiles.some(profile => profile.userId === member.userId);
}

for (const [actionName, hideMember] of Object.entries({ block: postBlock, report: postReport })) {
  describe(`the effect of a ${actionName}`, () => {
    it('hides each profile from the other member', async () => {
      const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);

      await hideMember(woman, man);

      assert.deepEqual(
        [await getProfileStatus(woman, man), await getProfileStatus(man, woman)],
        [404, 404],
      );
    });

    it('removes the member from Discover', async () => {
      // Far from the other tests' members, so that the man is on the first page.
      const profile = { lat: 33.6, lng: -7.6 };
      const [woman, man] = await Promise.all([
        createWoman(server, { profile }),
        createMan(server, { profile }),
      ]);
      assert.equal(await isInDiscover(woman, man), true);

      await hideMember(woman, man);

      assert.equal(await isInDiscover(woman, man), false);
    });

    it('removes the like from Liked you', async () => {
      const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
      await createSwipe(server, man, woman);

      await hideMember(woman, man);

      assert.equal((await woman.http.get('/likes')).data.likeCount, 0);
    });

    it("ends the match's access to the photos", async () => {
      const { woman, man } = await createMatchedPair(server);

      await hideMember(woman, man);

      assert.equal((await man.http.get(`/photos/${woman.photoIds[0]}`)).status, 404);
    });

    it('emits only match:ended to the other member', async () => {
      const { woman, man, matchId } = await createMatchedPair(server);
      const socket = await connectSocket(server, man);
      const events = [];
      socket.onAny((...event) => events.push(event));
      const lastEvent = waitForEvent(socket, 'account:changed');

      await hideMember(woman, man);

      // Events arrive in order, so any event of the action comes before this one.
      await man.http.patch('/me', { locale: 'fr' });
      await lastEvent;
      assert.deepEqual(events.slice(0, -1), [['match:ended', { matchId, userId: woman.userId }]]);
    });

    it('refuses a message on a socket that was already open', async () => {
      const { woman, man, matchId } = await createMatchedPair(server);
      const socket = await connectSocket(server, man);

      await hideMember(woman, man);

      const ack = await socket.emitWithAck('message:send', {
        matchId,
        body: 'Salam',
        clientId: randomUUID(),
      });
      assert.equal(ack.error.code, 'not_found');
    });

    it('emits member:hidden to the member who acted', async () => {
      const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
      const memberHidden = waitForEvent(await connectSocket(server, woman), 'member:hidden');

      await hideMember(woman, man);

      assert.deepEqual(await memberHidden, { userId: man.userId, cause: actionName });
    });

    it('leaves no active match when it races a like', async () => {
      const woman = await createWoman(server);
      const men = await Promise.all(Array.from({ length: 20 }, () => createMan(server)));
      await Promise.all(men.map(man => createSwipe(server, woman, man)));

      for (const man of men) {
        await Promise.all([
          man.http.post('/swipes', { toUser: woman.userId, action: 'like' }),
          hideMember(woman, man),
        ]);
      }

      const activeMatches = await server.database.queryRows(
        `SELECT match_id FROM match_sides WHERE user_id = $1 AND status = 'active'`,
        [woman.userId],
      );
      assert.deepEqual(activeMatches, []);
    });

    it('applies to a member who blocked first', async () => {
      const { woman, man } = await createMatchedPair(server);
      await postBlock(man, woman);

      assert.equal((await hideMember(woman, man)).status, 201);
    });

    it('is refused for the caller, an unknown id and a profile that was never shown', async () => {
      const woman = await createWoman(server);
      const unapprovedMan = await createMan(server, { profile: { moderation: 'pending' } });
      const unverifiedMan = await createMan(server, { profile: { verification: 'pending' } });
      const targets = [woman, { userId: randomUUID() }, unapprovedMan, unverifiedMan];

      const responses = await Promise.all(targets.map(target => hideMember(woman, target)));

      assert.deepEqual(
        responses.map(response => response.status),
        [404, 404, 404, 404],
      );
    });

    for (const [change, leaveDiscover] of Object.entries({
      paused: ({ http }) => http.patch('/me', { isPaused: true }),
      'went incognito': ({ http }) => http.patch('/me', { isIncognito: true }),
      'deleted the account': ({ http }) => http.delete('/me'),
    })) {
      it(`applies to a member who ${change} after the caller joined`, async () => {
        const [woman, man] = await Promise.all([createWoman(server), createMan(server)]);
        await leaveDiscover(woman);

        assert.equal((await hideMember(man, woman)).status, 201);
      });

      it(`is refused for a member who ${change} before the caller joined`, async () => {
        const woman = await createWoman(server);
        await leaveDiscover(woman);

        assert.equal((await hideMember(await createMan(server), woman)).status, 404);
      });
    }

    it('is refused for a member who has always been incognito', async () => {
      const man = await createMan(server);
      const woman = await createWoman(server, { user: { isIncognito: true } });
      await woman.http.patch('/me/profile', { practiceLevel: 2 });

      assert.equal((await hideMember(man, woman)).status, 404);
    });

    it('applies to an incognito member who has withdrawn her like', async () => {
      const man = await createMan(server);
      const woman = await createWoman(server, { user: { isIncognito: true } });
      await postSwipe(woman, man);
      await woman.http.put(`/swipes/${man.userId}`, { action: 'pass' });

      assert.equal((await hideMember(man, woman)).status, 201);
    });

    it('is refused to an account without a profile', async () => {
      const response = await hideMember(await signInMember(server), await createWoman(server));

      assert.equal(response.status, 404);
    });

    for (const [verification, expectedStatus] of [
      ['none', 404],
      ['pending', 201],
      ['rejected', 201],
    ]) {
      it(`returns ${expectedStatus} to a member whose verification is ${verification}`, async () => {
        const woman = await createWoman(server, { profile: { verification } });

        assert.equal((await hideMember(woman, await createMan(server))).status, expectedStatus);
      });
    }
  });
}

describe('GET /blocks', () => {
  it('lists a member who was blocked twice once', async () => {
    const { woman, man } = await createMatchedPair(server);
    await postBlock(woman, man);
    await postBlock(woman, man);

    const { blocks } = (await woman.http.get('/blocks')).data;

    assert.deepEqual(
      blocks.map(block => [block.blockedId, block.firstName]),
      [[man.userId, 'Yusuf']],
    );
  });

  it('does not list the members who blocked the caller', async () => {
    const { woman, man } = await createMatchedPair(server);
    await postBlock(woman, man);

    assert.deepEqual((await man.http.get('/blocks')).data.blocks, []);
  });

  it('does not list a reported member', async () => {
    const { woman, man } = await createMatchedPair(server);
    await postReport(woman, man);

    assert.deepEqual((await woman.http.get('/blocks')).data.blocks, []);
  });

  it('pages through 51 blocks without a repeat', async () => {
    const woman = await createWoman(server);
    const men = await Promise.all(Array.from({ length: 51 }, () => createMan(server)));
    await Promise.all(men.map(man => postBlock(woman, man)));

    const blocks = await getAllPages(woman, '/blocks', 'blocks');

    assert.deepEqual(
      blocks.map(block => block.blockedId).sort(),
      men.map(man => man.userId).sort(),
    );
  });
});
