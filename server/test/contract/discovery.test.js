import { after, describe, it } from 'node:test';
import {
  createDiscoveryPage,
  createProfile,
  createSwipeResponse,
} from '../../../test/fixtures/discovery.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { postSwipe } from '../support/discoveryRequests.js';
import { createMan, createWoman } from '../support/factories.js';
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

  it('match POST /swipes', async () => {
    const response = await postSwipe(await createMan(server), woman);

    assertSameShape(createSwipeResponse(), response.data);
  });
});
