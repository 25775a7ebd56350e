import { createWoman, FIXTURE_RENDITIONS } from './factories.js';

/** Creates an active member who has taken no selfie. `attributes` are those of createWoman. */
export function createUnverifiedMember(server, { profile, ...attributes } = {}) {
  return createWoman(server, { profile: { verification: 'none', ...profile }, ...attributes });
}

export async function requestChallenge(member) {
  return (await member.http.post('/me/selfie-challenge')).data;
}

/** Sends a selfie form. `parts` adds or replaces its text fields and its two Buffer files. */
export function uploadSelfie(member, parts) {
  const { clear } = FIXTURE_RENDITIONS;
  const allParts = { mediaType: 'selfie', frontFile: clear, poseFile: clear, ...parts };
  const form = new FormData();
  for (const [name, value] of Object.entries(allParts)) {
    form.append(name, Buffer.isBuffer(value) ? new File([value], `${name}.jpg`) : value);
  }
  return member.http.post('/media', form);
}

/** Uploads a selfie for a new challenge, with consent to face matching, and resolves to `{selfieId, pose}`. */
export async function createPendingSelfie(member, parts) {
  const { id: challengeId, pose } = await requestChallenge(member);
  const response = await uploadSelfie(member, { challengeId, allowFaceMatching: true, ...parts });
  return { selfieId: response.data.id, pose };
}

export function findSelfie(server, selfieId) {
  return server.database.queryRow('SELECT * FROM selfies WHERE id = $1', [selfieId]);
}
