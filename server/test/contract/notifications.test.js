import { after, describe, it } from 'node:test';
import { createNotification } from '../../../test/fixtures/notifications.js';
import { likeMutually, storeNotification } from '../notifications/support.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createSocket, waitForEvent } from '../support/clients.js';
import { createMan, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function getUnseenNotification(member) {
  return waitForEvent(createSocket(server, member), 'notification:new');
}

describe('notification fixtures', () => {
  for (const content of [
    { type: 'selfie_verified' },
    { type: 'photo_rejected', reason: 'no_face' },
  ]) {
    it(`match a notification of type ${content.type}`, async () => {
      const member = await createWoman(server);

      await storeNotification(server, member, content);

      assertSameShape(createNotification(content), await getUnseenNotification(member));
    });
  }

  it('match a notification of type match', async () => {
    const [woman, man] = [await createWoman(server), await createMan(server)];

    await likeMutually(woman, man);

    assertSameShape(
      createNotification({ type: 'match', matchId: 'match-1', userId: 'yusuf' }),
      await getUnseenNotification(woman),
    );
  });
});
