import { hkdfSync } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, errors } from 'jose';
import { createCursorError } from '../../http/pagination.js';

// A candidate holds an exact distance. Encryption keeps a member from reading it, and from forging
// cursors to find it by bisection. Padding keeps the cursor's length from revealing its magnitude.
const PADDED_CANDIDATE_LENGTH = 160;
const KEY_BYTE_COUNT = 32;

function deriveKey(config, viewerId) {
  return Buffer.from(
    hkdfSync('sha256', config.tokenSecret, viewerId, 'discovery cursor', KEY_BYTE_COUNT),
  );
}

/** Resolves to a cursor that holds `candidate` and that is valid only for `viewerId`. */
export function encryptCursor(config, viewerId, candidate) {
  return new CompactEncrypt(Buffer.from(JSON.stringify(candidate).padEnd(PADDED_CANDIDATE_LENGTH)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(config, viewerId));
}

/** Resolves to the candidate in `cursor`, or throws `validation_failed`. */
export async function decryptCursor(config, viewerId, cursor) {
  try {
    const { plaintext } = await compactDecrypt(cursor, deriveKey(config, viewerId), {
      keyManagementAlgorithms: ['dir'],
      contentEncryptionAlgorithms: ['A256GCM'],
    });
    return JSON.parse(Buffer.from(plaintext));
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw createCursorError();
    }
    throw error;
  }
}
