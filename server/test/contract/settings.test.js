import { after, describe, it } from 'node:test';
import { READY_EXPORT, REQUESTED_EXPORT } from '../../../test/fixtures/settings.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createReadyExport } from '../support/dataExports.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('export fixtures', () => {
  it('match POST /me/export', async () => {
    const member = await createWoman(server);

    assertSameShape(REQUESTED_EXPORT, (await member.http.post('/me/export')).data);
  });

  it('match GET /me/export', async () => {
    const member = await createWoman(server);

    assertSameShape(READY_EXPORT, await createReadyExport(server, member));
  });
});
