import { after, describe, it } from 'node:test';
import {
  createChallenge,
  createSelfie,
  SELFIE_UPLOAD_RESPONSE,
} from '../../../test/fixtures/verification.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createModerator } from '../support/factories.js';
import { postDecision } from '../support/moderation.js';
import {
  createPendingSelfie,
  createUnverifiedMember,
  requestChallenge,
  uploadSelfie,
} from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('verification fixtures', () => {
  it('match POST /me/selfie-challenge', async () => {
    const challenge = await requestChallenge(await createUnverifiedMember(server));

    assertSameShape(createChallenge(), challenge);
  });

  it('match POST /media', async () => {
    const member = await createUnverifiedMember(server);

    const response = await uploadSelfie(member, {
      challengeId: (await requestChallenge(member)).id,
    });

    assertSameShape(SELFIE_UPLOAD_RESPONSE, response.data);
  });

  it('match the selfie in GET /me', async () => {
    const member = await createUnverifiedMember(server);
    await createPendingSelfie(member);

    const response = await member.http.get('/me');

    assertSameShape(createSelfie(), response.data.selfie);
  });

  it('match a rejected selfie in GET /me', async () => {
    const member = await createUnverifiedMember(server);
    const { selfieId } = await createPendingSelfie(member);
    const decision = { decision: 'reject', reason: 'no_face', note: 'Too dark' };
    await postDecision(await createModerator(server), 'selfies', selfieId, decision);

    const response = await member.http.get('/me');

    assertSameShape(
      createSelfie({ status: 'rejected', rejectReason: 'no_face', rejectNote: 'Too dark' }),
      response.data.selfie,
    );
  });
});
