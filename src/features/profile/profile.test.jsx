import { screen } from '@testing-library/react-native';
import { createAccount, createOwnPhoto, USER_ID } from '../../../test/fixtures/account.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { emitAccountChange, openMyProfile } from '../../../test/renderMyProfile.js';

describe('My profile', () => {
  it('shows the reason of a rejected photo', async () => {
    const rejectedPhoto = createOwnPhoto({
      id: 'own-photo-2',
      moderation: 'rejected',
      rejectReason: 'no_face',
    });

    await openMyProfile({ photos: [createOwnPhoto(), rejectedPhoto] });

    expect(screen.getByText('Photo 2 rejected: Face not visible')).toBeOnTheScreen();
  });

  it('shows the reason of a rejected selfie in the visibility banner', async () => {
    await openMyProfile({
      profile: { verification: 'rejected' },
      selfie: { id: 'selfie-1', status: 'rejected', rejectReason: 'low_quality', rejectNote: null },
    });

    expect(screen.getByText(/^Reason: Quality too low\. Take a new selfie/)).toBeOnTheScreen();
  });

  it.each([
    ['member', 0],
    ['moderator', 1],
  ])('shows a %s %i Moderation rows', async (role, expectedRowCount) => {
    await openMyProfile({ user: { role } });

    expect(screen.queryAllByRole('button', { name: 'Moderation' }).length).toBe(expectedRowCount);
  });

  it('pauses the profile after a confirmation', async () => {
    const app = await openMyProfile(
      {},
      { 'PATCH /me': createAccount({ user: { isPaused: true } }) },
    );
    await pressControl('Pause my profile, Off');

    await pressControl('Pause profile');

    await screen.findByRole('button', { name: 'Pause my profile, On' });
    expect(app.api.getRequests('PATCH /me')[0].body).toEqual({ isPaused: true });
  });

  it('resumes a paused profile from the visibility banner', async () => {
    const app = await openMyProfile({ user: { isPaused: true } }, { 'PATCH /me': createAccount() });

    await pressControl('Resume profile');

    await screen.findByRole('button', { name: 'Pause my profile, Off' });
    expect(app.api.getRequests('PATCH /me')[0].body).toEqual({ isPaused: false });
  });
});

describe('See how others see me', () => {
  it.each([
    ['approved', 'Stored bio'],
    ['pending', 'Edited bio'],
  ])('shows an edited profile that is %s with "%s"', async (moderation, expectedBio) => {
    await openMyProfile(
      {
        profile: {
          moderation,
          bio: 'Edited bio',
          revisionStatus: 'pending',
          unpublishedFields: ['bio'],
        },
      },
      { [`GET /profiles/${USER_ID}`]: createProfile({ userId: USER_ID, bio: 'Stored bio' }) },
    );

    await pressControl('See how others see me');

    expect(await screen.findByText(expectedBio)).toBeOnTheScreen();
  });

  it('keeps the corrected text when it is approved', async () => {
    const app = await openMyProfile(
      { profile: { moderation: 'pending', bio: 'Corrected bio', revisionStatus: 'pending' } },
      { [`GET /profiles/${USER_ID}`]: createProfile({ userId: USER_ID, bio: 'Rejected bio' }) },
    );
    await pressControl('See how others see me');
    await screen.findByText('Corrected bio');

    await emitAccountChange(app, createAccount({ profile: { bio: 'Corrected bio' } }));

    await screen.findByText(/^This is your profile before a match/);
    expect(screen.getByText('Corrected bio')).toBeOnTheScreen();
  });
});

describe('an unverified member whose every photo is rejected', () => {
  const overrides = {
    profile: { verification: 'rejected' },
    photos: [createOwnPhoto({ moderation: 'rejected', rejectReason: 'no_face' })],
  };

  it.each([
    ['Selfie verification', 'button'],
    ['Discover', 'tab'],
  ])('is asked for a photo by %s', async (name, role) => {
    await openMyProfile(overrides);

    await pressControl(name, role);

    expect(await screen.findByText('First, a new photo')).toBeOnTheScreen();
  });
});
