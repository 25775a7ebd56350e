import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
// It is 15 June in Paris, and still 14 June in Toronto.
server.clock.setTime('2027-06-15T01:00:00Z');
after(() => server.close());

async function patchNewProfile(changes, attributes) {
  const member = await createWoman(server, attributes);
  return member.http.patch('/me/profile', changes);
}

function findAgreementTimes(member) {
  return server.database.queryRow(
    'SELECT terms_accepted_at, sensitive_data_consented_at FROM users WHERE id = $1',
    [member.userId],
  );
}

describe('birth date', () => {
  for (const timeZone of ['Europe/Paris', 'America/Toronto']) {
    it(`is returned unchanged by a server in ${timeZone}`, async testContext => {
      process.env.TZ = timeZone;
      testContext.after(() => delete process.env.TZ);

      const response = await patchNewProfile({ birthDate: '1998-03-01' });

      assert.equal(response.data.profile.birthDate, '1998-03-01');
    });
  }

  it('is accepted on the 18th birthday', async () => {
    const response = await patchNewProfile({ birthDate: '2009-06-15' });

    assert.equal(response.status, 200);
  });

  it("is refused until the 18th birthday starts in the member's time zone", async () => {
    const response = await patchNewProfile(
      { birthDate: '2009-06-15' },
      { user: { timeZone: 'America/Toronto' } },
    );

    assert.deepEqual(response.data.error.fields, { birthDate: 'under_age' });
  });
});

describe('text', () => {
  for (const [firstName, expectedName] of [
    ["N'Déye", "N'Déye"],
    ['Abd el-Karim', 'Abd el-Karim'],
    ['مريم', 'مريم'],
    ['علی\u200Cرضا', 'علی\u200Cرضا'],
    [' Inès ', 'Inès'],
  ]) {
    it(`stores the first name "${firstName}" as "${expectedName}"`, async () => {
      const response = await patchNewProfile({ firstName });

      assert.equal(response.data.profile.firstName, expectedName);
    });
  }

  it('stores a bio of 500 emoji during onboarding', async () => {
    const member = await signInMember(server);

    const response = await member.http.patch('/me/profile', { bio: '🌙'.repeat(500) });

    assert.equal(response.data.profile.bio, '🌙'.repeat(500));
  });

  it('stores a bio of 500 emoji in a revision', async () => {
    const response = await patchNewProfile({ bio: '🌙'.repeat(500) });

    assert.equal(response.data.profile.bio, '🌙'.repeat(500));
  });

  it('clears the optional bio and origins', async () => {
    const response = await patchNewProfile({ bio: '', origins: [] }, { profile: { bio: 'Salam' } });

    assert.deepEqual([response.data.profile.bio, response.data.profile.origins], ['', []]);
  });
});

describe('invalid changes', async () => {
  const member = await createWoman(server);

  for (const [description, changes, expectedFields] of [
    ['an 18th birthday tomorrow', { birthDate: '2009-06-16' }, { birthDate: 'under_age' }],
    ['30 February', { birthDate: '2001-02-30' }, { birthDate: 'invalid_date' }],
    ['a two-digit year', { birthDate: '98-03-01' }, { birthDate: 'incomplete_date' }],
    ['an empty birth date', { birthDate: '' }, { birthDate: 'required' }],
    ['an age of 100', { birthDate: '1927-06-15' }, { birthDate: 'out_of_range' }],
    ['a name of spaces', { firstName: '   ' }, { firstName: 'required' }],
    ['a null name', { firstName: null }, { firstName: 'required' }],
    ['a name without a letter', { firstName: '123' }, { firstName: 'invalid' }],
    ['a name with a line break', { firstName: 'Sal\nma' }, { firstName: 'invalid_characters' }],
    ['a name of only U+3164', { firstName: '\u3164' }, { firstName: 'required' }],
    ['a profession of only U+115F', { profession: '\u115F' }, { profession: 'required' }],
    ['a bio with U+0000', { bio: 'Sa\0lam' }, { bio: 'invalid_characters' }],
    ['a bio of 501 emoji', { bio: '🌙'.repeat(501) }, { bio: 'too_long' }],
    ['no priority', { priorities: [] }, { priorities: 'too_few' }],
    [
      'four priorities',
      { priorities: ['faith', 'family', 'career', 'travel'] },
      { priorities: 'too_many' },
    ],
    ['an unknown country', { origins: ['ZZ'] }, { 'origins[0]': 'invalid' }],
    ['practice level 6', { practiceLevel: 6 }, { practiceLevel: 'out_of_range' }],
    ['an unknown question', { marriagePlans: { pets: 'yes' } }, { marriagePlans: 'invalid' }],
    [
      "another question's answer",
      { marriagePlans: { children: 'stay' } },
      { 'marriagePlans.children': 'invalid' },
    ],
    ['plans in an array', { marriagePlans: [] }, { marriagePlans: 'invalid' }],
    ['an unknown tradition', { tradition: 'unknown' }, { tradition: 'invalid' }],
    ['a height of 17 cm', { heightCm: 17 }, { heightCm: 'out_of_range' }],
    ['lat without lng', { lat: 45 }, { lng: 'required' }],
    ['lat beyond the pole', { lat: 91, lng: 0 }, { lat: 'out_of_range' }],
    ['both a position and a city', { lat: 45, lng: 4, cityId: 1 }, { cityId: 'invalid' }],
    ['an unknown city', { cityId: 1 }, { cityId: 'invalid' }],
    ['declined terms', { hasAcceptedTerms: false }, { hasAcceptedTerms: 'must_accept' }],
  ]) {
    it(`returns 400 naming the field for ${description}`, async () => {
      const response = await member.http.patch('/me/profile', changes);

      assert.deepEqual([response.status, response.data.error.fields], [400, expectedFields]);
    });
  }

  it('ignores verification, moderation and city', async () => {
    const newMember = await signInMember(server);

    const response = await newMember.http.patch('/me/profile', {
      verification: 'verified',
      moderation: 'approved',
      city: 'Paris',
    });

    const { verification, moderation, city } = response.data.profile;
    assert.deepEqual([verification, moderation, city], ['none', 'pending', null]);
  });
});

describe('consent', () => {
  for (const changes of [
    { practiceLevel: 4 },
    { prayer: 'five_daily' },
    { diet: 'always_halal' },
    { priorities: ['faith'] },
    { origins: ['MA'] },
  ]) {
    it(`is required for ${Object.keys(changes)}, even with the terms accepted`, async () => {
      const member = await signInMember(server);

      const response = await member.http.patch('/me/profile', {
        ...changes,
        hasAcceptedTerms: true,
      });

      assert.equal(response.data.error.code, 'consent_required');
    });
  }

  it('applies to the other fields of the same request', async () => {
    const member = await signInMember(server);

    const response = await member.http.patch('/me/profile', {
      prayer: 'sometimes',
      hasSensitiveDataConsent: true,
    });

    assert.equal(response.data.profile.prayer, 'sometimes');
  });

  it('is stored with its time, separately from the terms', async () => {
    const member = await signInMember(server);

    await member.http.patch('/me/profile', { hasSensitiveDataConsent: true });

    const { termsAcceptedAt, sensitiveDataConsentedAt } = await findAgreementTimes(member);
    assert.equal(termsAcceptedAt, null);
    assert.match(sensitiveDataConsentedAt.toISOString(), /^2027-06-15T01:/);
  });

  it('keeps its first time when it is repeated', async () => {
    const member = await createWoman(server, {
      user: { sensitiveDataConsentedAt: '2027-01-01T00:00:00Z' },
    });

    await member.http.patch('/me/profile', { hasSensitiveDataConsent: true });

    const { sensitiveDataConsentedAt } = await findAgreementTimes(member);
    assert.equal(sensitiveDataConsentedAt.toISOString(), '2027-01-01T00:00:00.000Z');
  });
});
