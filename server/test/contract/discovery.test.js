import { after, describe, it } from 'node:test';
import { createMatch } from '../../../test/fixtures/chat.js';
import {
  createDiscoveryPage,
  createProfile,
  createStatusResponse,
  createSwipeHistoryPage,
  createSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { postSwipe, putSwipe } from '../support/discoveryRequests.js';
import { createMan, createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const woman = await createWoman(server);

describe('discovery fixtures', () => {
  it('match GET /discovery', async () => {
    const viewer = await createMan(server);

    const response = await viewer.http.get('/discovery');

    assertSameShape(createDiscoveryPage([createProfile()]), response.data);
  });

  it('match GET /profiles/:userId', async () => {
    const viewer = await createMan(server);

    const response = await viewer.http.get(`/profiles/${woman.userId}`);

    assertSameShape(createProfile(), response.data);
  });

  it('match POST /swipes without a match', async () => {
    const response = await postSwipe(await createMan(server), woman);

    assertSameShape(createSwipeResponse(), response.data);
  });

  it('match POST /swipes with a match', async () => {
    const man = await createMan(server);
    await createSwipe(server, woman, man);

    const response = await postSwipe(man, woman);

    assertSameShape(createSwipeResponse({ match: createMatch() }), response.data);
  });

  it('match PUT /swipes/:userId', async () => {
    const man = await createMan(server);
    await createSwipe(server, man, woman, 'pass');

    const response = await putSwipe(man, woman, 'like');

    assertSameShape(createSwipeResponse(), response.data);
  });

  it('match GET /swipes', async () => {
    const man = await createMan(server);
    await createSwipe(server, man, woman);

    const response = await man.http.get('/swipes?action=like');

    assertSameShape(
      createSwipeHistoryPage([createProfile({ viewerAction: 'like' })]),
      response.data,
    );
  });

  it('match POST /discovery/status', async () => {
    const man = await createMan(server);

    const response = await man.http.post('/discovery/status', { userIds: [woman.userId] });

    assertSameShape(createStatusResponse([createProfile()]), response.data);
  });

  it('match the payload of match:new', async () => {
    const man = await createMan(server);
    await createSwipe(server, man, woman);
    const payload = waitForEvent(await connectSocket(server, man), 'match:new');

    await postSwipe(woman, man);

    assertSameShape({ match: createMatch() }, await payload);
  });
});
