import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import {
  createMatch,
  createMatchPage,
  MATCH_ID,
  MATCHED_USER_ID,
} from '../../../test/fixtures/chat.js';
import { createProfile } from '../../../test/fixtures/discovery.js';
import { waitForRequestBody } from '../../../test/formActions.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { renderUnlockedApp } from '../../../test/renderLockedApp.js';
import {
  listPhotos,
  openMatch,
  openMatchedProfile,
  openPrivacy,
  renderPrivateApp,
} from '../../../test/renderPrivateApp.js';
import { isAppLockEnabled } from '../../services/appLock/appLockSetting.js';

const WOMAN = { gender: 'female', seekingGender: 'male' };

async function renderPrivacy({ user, profile = WOMAN, responses } = {}) {
  const app = await renderApp({
    account: createAccount({ user, profile }),
    responses: {
      'PATCH /me': ({ body }) => createAccount({ user: { ...user, ...body }, profile }),
      ...responses,
    },
  });
  await openPrivacy();
  return app;
}

describe('Privacy', () => {
  it.each([
    ['Only people I like', 'radio', { isIncognito: true }],
    ['When I choose', 'radio', { photoAccessMode: 'manual' }],
    ['Women moderators only', 'switch', { requiresFemaleModerator: true }],
  ])('saves "%s"', async (name, role, expectedBody) => {
    const app = await renderPrivacy();

    await pressControl(name, role);

    expect(await waitForRequestBody(app, 'PATCH /me')).toEqual(expectedBody);
    expect(await screen.findByRole(role, { name, disabled: false })).toBeChecked();
  });

  it('cannot be left while a choice is being saved', async () => {
    await renderPrivacy({ responses: { 'PATCH /me': withholdResponse } });

    await pressControl('Only people I like', 'radio');

    expect(await screen.findByRole('button', { name: 'Back', disabled: true })).toBeOnTheScreen();
  });

  it('returns to the stored choice and offers Retry when saving fails', async () => {
    await renderPrivacy({ responses: { 'PATCH /me': createErrorBody('internal_error') } });

    await pressControl('Only people I like', 'radio');

    await screen.findByRole('button', { name: 'Retry' });
    expect(
      await screen.findByRole('radio', { name: 'Members near me', disabled: false }),
    ).toBeChecked();
  });

  it('leaves incognito only after a confirmation', async () => {
    const app = await renderPrivacy({ user: { isIncognito: true } });
    await pressControl('Members near me', 'radio');
    await screen.findByText('Appear in Discover?');
    expect(app.api.getRequests('PATCH /me')).toHaveLength(0);

    await pressControl('Show my profile');

    expect(await waitForRequestBody(app, 'PATCH /me')).toEqual({ isIncognito: false });
  });

  it('does not offer women moderators to a man', async () => {
    await renderPrivacy({ profile: { gender: 'male' } });

    expect(screen.queryByText('Women moderators only')).not.toBeOnTheScreen();
  });

  it("opens from onboarding's photo step", async () => {
    const profile = { ...WOMAN, lat: null, lng: null, city: null };
    await renderApp({
      account: createAccount({ user: { status: 'onboarding' }, profile, photos: [] }),
    });

    await pressControl(/^Choose who sees you/);

    expect(await screen.findByRole('switch', { name: 'Women moderators only' })).toBeOnTheScreen();
  });
});

describe('an incognito member', () => {
  const account = createAccount({ user: { isIncognito: true } });

  it('sees the incognito message in an empty Liked you', async () => {
    await renderApp({ account });

    await pressControl('Liked you', 'tab');

    expect(await screen.findByText(/only the people you like can find you/)).toBeOnTheScreen();
  });

  it('is warned on the Paywall that no like can arrive', async () => {
    await renderApp({ account });
    await pressControl('Profile', 'tab');

    await pressControl(/Premium/);

    expect(await screen.findByText(/nobody new can like you first/)).toBeOnTheScreen();
  });
});

describe('Who sees my photos now', () => {
  const ACCESS_ROUTE = `PUT /matches/${MATCH_ID}/photo-access`;
  const createOtherMatch = (firstName, fields) =>
    createMatch({ id: firstName, member: { userId: firstName, firstName }, ...fields });
  const responses = {
    'GET /matches': createMatchPage([
      createMatch(),
      createOtherMatch('Amina', { isPhotoAccessGranted: false }),
      createOtherMatch('Nora', { isAvailable: false }),
    ]),
  };

  async function openHideSheet() {
    const app = await renderPrivacy({ responses });
    await pressControl(/^Who sees my photos now/);
    await pressControl('Hide Salma');
    await screen.findByText('Hide your photos from Salma?');
    return app;
  }

  it('counts the available matches who have a grant', async () => {
    await renderPrivacy({ responses });

    expect(
      await screen.findByRole('button', { name: 'Who sees my photos now, 1 match' }),
    ).toBeOnTheScreen();
  });

  it('hides the photos from one match', async () => {
    const app = await openHideSheet();
    const match = createMatch({ isPhotoAccessGranted: false });
    app.api.setResponse(ACCESS_ROUTE, () => {
      app.api.setResponse('GET /matches', createMatchPage([match]));
      return match;
    });

    await pressControl('Hide');

    expect(await waitForRequestBody(app, ACCESS_ROUTE)).toEqual({ isGranted: false });
    expect(await screen.findByText('No member sees your photos clearly')).toBeOnTheScreen();
  });

  it('closes the sheet of a match that ends', async () => {
    const app = await openHideSheet();
    await app.waitForSocket();

    app.sockets.emitEvent('match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID });

    expect(await screen.findByRole('button', { name: 'Reveal Amina' })).toBeOnTheScreen();
  });

  it('shows an error instead of the empty state when loading fails', async () => {
    await renderPrivacy({ responses: { 'GET /matches': createErrorBody('internal_error') } });

    await pressControl('Who sees my photos now');

    expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
  });
});

describe('a match', () => {
  function renderWithMatch(isPhotoAccessGranted, isClear) {
    const photo = { ...createMatch().member.photo, isClear };
    const profile = createProfile({ userId: MATCHED_USER_ID, matchId: MATCH_ID, photos: [photo] });
    return renderPrivateApp({
      responses: {
        'GET /matches': createMatchPage([createMatch({ isPhotoAccessGranted, member: { photo } })]),
        [`GET /profiles/${MATCHED_USER_ID}`]: profile,
      },
    });
  }

  it.each([
    ['You can now see each other’s photos.', true, true, 2],
    ['You can see her photos. Yours stay blurred until you reveal them.', false, true, 1],
    ['Salma can see your photos, and will choose when to reveal hers.', true, false, 1],
    ['Photos stay blurred on both sides. You each choose when to reveal yours.', false, false, 0],
  ])('is announced with "%s"', async (expectedText, isGranted, isClear, expectedClearCount) => {
    await openMatch(await renderWithMatch(isGranted, isClear));

    await screen.findByText(expectedText);

    await waitFor(() => expect(listPhotos('clear')).toHaveLength(expectedClearCount));
  });

  it('explains blurred photos on her profile', async () => {
    await openMatchedProfile(await renderWithMatch(true, false));

    expect(screen.getByText('Salma chooses when to reveal these photos to you.')).toBeOnTheScreen();
  });
});

describe('the App lock switch', () => {
  async function pressSwitch(app, result) {
    await openPrivacy();
    app.services.authenticator.authenticateOwner.mockResolvedValueOnce(result);
    await pressControl('Lock the app', 'switch');
  }

  it('stores the setting after the owner is authenticated', async () => {
    await pressSwitch(await renderPrivateApp(), 'authenticated');

    await screen.findByRole('switch', { name: 'Lock the app', checked: true });
    expect(await isAppLockEnabled()).toBe(true);
  });

  it('asks for a passcode on a phone without one', async () => {
    await pressSwitch(await renderPrivateApp(), 'no_passcode');

    await screen.findByText('First set a passcode in your phone’s settings.');
    expect(await isAppLockEnabled()).toBe(false);
  });

  it('stays on when authentication fails', async () => {
    await pressSwitch(await renderUnlockedApp(), 'failed');

    await screen.findByText(/couldn’t confirm that it’s you/);
    expect(await isAppLockEnabled()).toBe(true);
  });
});
