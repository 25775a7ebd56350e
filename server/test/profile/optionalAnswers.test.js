import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { OPTIONAL_ANSWERS } from '../../../test/fixtures/profile.js';
import { getAccount } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { fetchAllProfiles } from '../support/discoveryRequests.js';
import {
  createMan,
  createModerator,
  createSwipe,
  createWoman,
  PREMIUM_USER,
  signInMember,
} from '../support/factories.js';
import { getQueueItems, postDecision } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const moderator = await createModerator(server);
const viewer = await createMan(server, { user: PREMIUM_USER });
after(() => server.close());

function createPrompt(answer, promptId = 'daily_faith') {
  return { promptId, answer };
}

function pickOptionalAnswers(profile) {
  return Object.fromEntries(Object.keys(OPTIONAL_ANSWERS).map(field => [field, profile[field]]));
}

function createAnsweredMember() {
  return createWoman(server, { profile: OPTIONAL_ANSWERS });
}

async function patchProfile(member, changes) {
  return (await member.http.patch('/me/profile', changes)).data;
}

async function approveRevision(member) {
  const [item] = await getQueueItems(moderator, 'profiles', member);
  await postDecision(moderator, 'profiles', item.id);
}

async function fetchPublicProfile(member) {
  return (await viewer.http.get(`/profiles/${member.userId}`)).data;
}

describe('prompts, marriage plans and facts', () => {
  it('are on the public profile after the approval', async () => {
    const member = await createWoman(server);
    await patchProfile(member, OPTIONAL_ANSWERS);

    await approveRevision(member);

    assert.deepEqual(pickOptionalAnswers(await fetchPublicProfile(member)), OPTIONAL_ANSWERS);
  });

  for (const url of ['/discovery', '/likes']) {
    it(`are in GET ${url}`, async () => {
      const member = await createAnsweredMember();
      await createSwipe(server, member, viewer);

      const profiles = await fetchAllProfiles(viewer, url);

      const profile = profiles.find(({ userId }) => userId === member.userId);
      assert.deepEqual(pickOptionalAnswers(profile), OPTIONAL_ANSWERS);
    });
  }

  it('are kept by a request that omits them', async () => {
    const { profile } = await patchProfile(await createAnsweredMember(), { education: 'other' });

    assert.deepEqual(pickOptionalAnswers(profile), OPTIONAL_ANSWERS);
  });

  it('are in the export', async () => {
    const member = await createAnsweredMember();
    await createReadyExport(server, member);

    const entries = await downloadExportEntries(member);

    assert.deepEqual(pickOptionalAnswers(entries['profile.json']), OPTIONAL_ANSWERS);
  });

  it('leave the score unchanged', async () => {
    assert.equal((await fetchPublicProfile(await createAnsweredMember())).score, 100);
  });
});

describe('a prompt answer', () => {
  for (const [description, answer, expectedAnswer = answer] of [
    ['160 emoji', '🌙'.repeat(160)],
    ['quotes, braces and a backslash', 'Elle dit "oui", {peut-être} \\ NULL'],
    ['line breaks as spaces', ' Fajr, \r\n\nthen a run.\n', 'Fajr, then a run.'],
  ]) {
    it(`stores ${description}`, async () => {
      const changes = { prompts: [createPrompt(answer)] };

      const { profile } = await patchProfile(await createWoman(server), changes);

      assert.deepEqual(profile.prompts, [createPrompt(expectedAnswer)]);
    });
  }

  it('drops an unknown key, which no moderator would read', async () => {
    const changes = { prompts: [{ ...createPrompt('Fajr'), phone: '06 39 98 12 34' }] };

    const { profile } = await patchProfile(await createWoman(server), changes);

    assert.deepEqual(profile.prompts, [createPrompt('Fajr')]);
  });

  it('is stored during onboarding', async () => {
    const changes = { prompts: [createPrompt('Fajr')], hasSensitiveDataConsent: true };

    const { profile } = await patchProfile(await signInMember(server), changes);

    assert.deepEqual(profile.prompts, changes.prompts);
  });

  it('needs consent', async () => {
    const changes = { prompts: [createPrompt('Fajr')] };

    const { error } = await patchProfile(await signInMember(server), changes);

    assert.equal(error?.code, 'consent_required');
  });

  it('labels the revision with its screening result', async () => {
    const member = await createWoman(server);

    await patchProfile(member, { prompts: [createPrompt('Appelez le 06 39 98 12 34')] });

    const [item] = await getQueueItems(moderator, 'profiles', member);
    assert.deepEqual(item.labels, ['phone_number']);
  });

  it('queues nothing when it is saved unchanged', async () => {
    const { profile } = await patchProfile(await createAnsweredMember(), OPTIONAL_ANSWERS);

    assert.equal(profile.revisionStatus, null);
  });
});

describe('marriagePlans', () => {
  for (const marriagePlans of [{ wedding: 'small' }, {}]) {
    it(`is replaced at once by ${JSON.stringify(marriagePlans)}`, async () => {
      const member = await createAnsweredMember();

      await patchProfile(member, { marriagePlans });

      assert.deepEqual((await fetchPublicProfile(member)).marriagePlans, marriagePlans);
    });
  }
});

describe('a fact', () => {
  it('is cleared by null, and the others are kept', async () => {
    const { profile } = await patchProfile(await createAnsweredMember(), { smoking: null });

    assert.deepEqual(pickOptionalAnswers(profile), { ...OPTIONAL_ANSWERS, smoking: null });
  });

  it('lets a divorced member state her children', async () => {
    const changes = { familyStatus: 'divorced', childrenStatus: 'living_with_me' };

    const { profile } = await patchProfile(await createWoman(server), changes);

    assert.equal(profile.childrenStatus, 'living_with_me');
  });

  for (const changes of [{ tradition: 'shia' }, { isConvert: true }, { headCovering: 'hijab' }]) {
    it(`needs consent for ${Object.keys(changes)}`, async () => {
      const { error } = await patchProfile(await signInMember(server), changes);

      assert.equal(error.code, 'consent_required');
    });
  }
});

describe('headCovering', () => {
  it('is refused for a man', async () => {
    const { error } = await patchProfile(await createMan(server), { headCovering: 'none' });

    assert.deepEqual(error.fields, { headCovering: 'invalid' });
  });

  it('is not public while the approved gender is male', async () => {
    const member = await createMan(server);

    await patchProfile(member, { gender: 'female', headCovering: 'hijab' });

    assert.equal((await fetchPublicProfile(member)).headCovering, null);
  });

  it('is cleared when the gender male is approved', async () => {
    const member = await createAnsweredMember();
    await patchProfile(member, { gender: 'male' });

    await approveRevision(member);

    assert.equal((await getAccount(member)).profile.headCovering, null);
  });
});

describe('invalid answers', async () => {
  const member = await createAnsweredMember();
  const fourPromptIds = ['daily_faith', 'small_joy', 'working_on', 'friends_say'];

  for (const [description, changes, expectedFields] of [
    [
      'an unknown prompt',
      { prompts: [createPrompt('A', 'x')] },
      { 'prompts[0].promptId': 'invalid' },
    ],
    ['a blank answer', { prompts: [createPrompt(' \n')] }, { 'prompts[0].answer': 'required' }],
    [
      'an answer of 161 emoji',
      { prompts: [createPrompt('🌙'.repeat(161))] },
      { 'prompts[0].answer': 'too_long' },
    ],
    ['a null prompt', { prompts: [null] }, { 'prompts[0]': 'invalid' }],
    [
      'a repeated prompt',
      { prompts: [createPrompt('A'), createPrompt('B')] },
      { prompts: 'duplicate' },
    ],
    [
      'four prompts',
      { prompts: fourPromptIds.map(id => createPrompt('A', id)) },
      { prompts: 'too_many' },
    ],
    [
      'with_children after no children',
      { familyStatus: 'with_children' },
      { familyStatus: 'contradicts_children_status' },
    ],
    [
      'with_children beside no children',
      { familyStatus: 'with_children', childrenStatus: 'none' },
      { childrenStatus: 'contradicts_family_status' },
    ],
  ]) {
    it(`returns a field error for ${description}`, async () => {
      const { error } = await patchProfile(member, changes);

      assert.deepEqual(error.fields, expectedFields);
    });
  }
});
