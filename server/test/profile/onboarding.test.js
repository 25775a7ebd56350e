import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

/** Creates a member who has saved every step, and has not completed onboarding. */
function createOnboardingMember({ user, profile, photos } = {}) {
  return createWoman(server, {
    user: { status: 'onboarding', onboardedAt: null, ...user },
    profile: { verification: 'none', moderation: 'pending', ...profile },
    photos: photos ?? [{ moderation: 'pending' }],
  });
}

function findRevisions(member) {
  return server.database.queryRows(
    'SELECT first_name, status FROM profile_revisions WHERE user_id = $1',
    [member.userId],
  );
}

describe('POST /me/onboarding', () => {
  it('activates the member, still unverified and unapproved', async () => {
    const member = await createOnboardingMember();

    const { user, profile } = (await member.http.post('/me/onboarding')).data;

    assert.deepEqual(
      [user.status, profile.verification, profile.moderation],
      ['active', 'none', 'pending'],
    );
  });

  it('names every missing field of a new account', async () => {
    const member = await signInMember(server);

    const { error } = (await member.http.post('/me/onboarding')).data;

    assert.equal(error.code, 'onboarding_incomplete');
    assert.deepEqual(Object.keys(error.fields), [
      'firstName',
      'birthDate',
      'gender',
      'seekingGender',
      'practiceLevel',
      'prayer',
      'diet',
      'marriageTimeline',
      'priorities',
      'profession',
      'education',
      'languages',
      'familyStatus',
      'hasAcceptedTerms',
      'hasSensitiveDataConsent',
      'photos',
      'location',
    ]);
  });

  for (const [field, attributes] of [
    ['hasAcceptedTerms', { user: { termsAcceptedAt: null } }],
    ['hasSensitiveDataConsent', { user: { sensitiveDataConsentedAt: null } }],
    ['photos', { photos: [] }],
    ['location', { profile: { lat: null, lng: null, city: null } }],
  ]) {
    it(`returns 400 when only ${field} is missing`, async () => {
      const member = await createOnboardingMember(attributes);

      const response = await member.http.post('/me/onboarding');

      assert.deepEqual(
        [response.status, response.data.error.fields],
        [400, { [field]: 'required' }],
      );
    });
  }

  it('queues one revision for parallel requests', async () => {
    const member = await createOnboardingMember();

    const responses = await Promise.all([1, 2, 3].map(() => member.http.post('/me/onboarding')));

    assert.deepEqual(
      responses.map(response => response.status),
      [200, 200, 200],
    );
    assert.deepEqual(await findRevisions(member), [{ firstName: 'Salma', status: 'pending' }]);
  });

  it('queues only the last of the names saved during onboarding', async () => {
    const member = await createOnboardingMember();
    await member.http.patch('/me/profile', { firstName: 'Nadia' });

    await member.http.post('/me/onboarding');

    assert.deepEqual(await findRevisions(member), [{ firstName: 'Nadia', status: 'pending' }]);
  });
});
