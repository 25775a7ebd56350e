import { after, describe, it } from 'node:test';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { createLikesPage } from '../../../test/fixtures/likes.js';
import { createPremiumAccount } from '../../../test/fixtures/subscription.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createMan, createSwipe, createWoman, PREMIUM_USER } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('Premium fixtures', () => {
  it('match PUT /me/subscription', async () => {
    const member = await createMan(server);

    const response = await member.http.put('/me/subscription', { receipt: 'dev:premium' });

    assertSameShape(createPremiumAccount(), response.data);
  });

  it('match GET /likes', async () => {
    const member = await createMan(server, { user: PREMIUM_USER });
    await createSwipe(server, await createWoman(server), member);

    const response = await member.http.get('/likes');

    assertSameShape(createLikesPage([createProfile()]), response.data);
  });
});
