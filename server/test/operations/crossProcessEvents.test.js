import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('events between servers', () => {
  it('delivers an event of every size around the 8,000-byte limit of NOTIFY', async test => {
    const secondServer = await createDevelopmentServer(server.context.config);
    test.after(() => secondServer.close());
    const member = await createWoman(server);
    const socket = await connectSocket({ url: await secondServer.listen() }, member);

    for (let length = 7700; length <= 8000; length += 1) {
      const delivery = waitForEvent(socket, 'sample');
      server.context.realtime.emitToUsers([member.userId], 'sample', 'a'.repeat(length));

      assert.equal((await delivery).length, length);
    }
  });
});
