import { createAccount, createOwnPhoto } from '../../../test/fixtures/account.js';
import { findHiddenReason } from './findHiddenReason.js';

const createPhotos = (...statuses) => statuses.map(moderation => createOwnPhoto({ moderation }));

describe('findHiddenReason', () => {
  it.each([
    ['selfieMissing', { profile: { verification: 'none' } }],
    ['selfieRejected', { profile: { verification: 'rejected' } }],
    ['profileRejected', { profile: { moderation: 'rejected' } }],
    ['photosRejected', { photos: createPhotos('rejected') }],
    ['correctionNeeded', { profile: { moderation: 'rejected', isHiddenByModerator: true } }],
    ['correctionPending', { profile: { moderation: 'pending', isHiddenByModerator: true } }],
    ['paused', { user: { isPaused: true } }],
    ['selfiePending', { profile: { verification: 'pending' } }],
    ['profilePending', { profile: { moderation: 'pending' } }],
    ['photosPending', { photos: createPhotos('rejected', 'pending') }],
  ])('returns %s', (expectedReason, overrides) => {
    expect(findHiddenReason(createAccount(overrides))).toBe(expectedReason);
  });

  it('returns a reason that the member can act on before a pending one', () => {
    const account = createAccount({
      profile: { verification: 'pending' },
      photos: createPhotos('rejected'),
    });

    expect(findHiddenReason(account)).toBe('photosRejected');
  });

  it('returns photosRejected before selfieMissing', () => {
    const account = createAccount({
      profile: { verification: 'none' },
      photos: createPhotos('rejected'),
    });

    expect(findHiddenReason(account)).toBe('photosRejected');
  });

  it('returns null when one of several photos is approved', () => {
    expect(
      findHiddenReason(createAccount({ photos: createPhotos('rejected', 'approved') })),
    ).toBeNull();
  });

  it('returns null when only an edit is rejected', () => {
    expect(findHiddenReason(createAccount({ profile: { revisionStatus: 'rejected' } }))).toBeNull();
  });
});
