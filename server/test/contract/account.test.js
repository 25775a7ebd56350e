import { after, describe, it } from 'node:test';
import {
  createAccount,
  createSessionResponse,
  ROTATED_TOKENS,
} from '../../../test/fixtures/account.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createMan } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('account fixtures', () => {
  it('match GET /me', async () => {
    const member = await createMan(server);

    const response = await member.http.get('/me');

    assertSameShape(createAccount(), response.data);
  });

  it('match POST /auth/session', async () => {
    const response = await server.http.post('/auth/session', { identityToken: 'dev:subject' });

    assertSameShape(createSessionResponse(), response.data);
  });

  it('match POST /auth/refresh', async () => {
    const { refreshToken } = await createMan(server);

    const response = await server.http.post('/auth/refresh', { refreshToken });

    assertSameShape(ROTATED_TOKENS, response.data);
  });
});
