import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount, USER_ID } from '../../../test/fixtures/account.js';
import { CITY_SEARCH_RESPONSE, createNewAccount } from '../../../test/fixtures/profile.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const DRAFT_KEY = `account:${USER_ID}:onboardingDraft`;
const ONBOARDING_USER = { status: 'onboarding' };

function openIdentityStep(saveResponse = createNewAccount({ hasAcceptedTerms: true })) {
  return renderApp({
    account: createNewAccount(),
    responses: { 'PATCH /me/profile': saveResponse },
  });
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitIdentity(birthDate = '1/3/1998') {
  await enterText('First name', ' Inès ');
  await enterText('Day of birth', birthDate);
  fireEvent.press(within(screen.getByLabelText('I am')).getByRole('radio', { name: 'A woman' }));
  await pressControl(/^I accept the Terms/, 'checkbox');
  await pressControl('Continue');
}

function openLocationStep() {
  const findPosition = jest.fn(async () => ({ lat: 45.757812, lng: 4.832011 }));
  return renderApp({
    account: createAccount({ user: ONBOARDING_USER, profile: { city: null } }),
    services: { location: { findPosition } },
    responses: {
      'GET /cities': CITY_SEARCH_RESPONSE,
      'PATCH /me/profile': createAccount({ user: ONBOARDING_USER }),
    },
  });
}

function openPreferencesStep(completionResponse) {
  const birthDate = `${new Date().getFullYear() - 20}-01-01`;
  const account = createAccount({ user: ONBOARDING_USER, profile: { birthDate } });
  return renderApp({
    account,
    responses: { 'PATCH /me/preferences': account, 'POST /me/onboarding': completionResponse },
  });
}

async function waitForRequestBody(app, route) {
  await waitFor(() => expect(app.api.getRequests(route)).toHaveLength(1));
  return app.api.getRequests(route)[0].body;
}

describe('the identity step', () => {
  it('sends the trimmed name, the ISO date and the opposite gender', async () => {
    const app = await openIdentityStep();

    await submitIdentity('١/٣/١٩٩٨');

    expect(await waitForRequestBody(app, 'PATCH /me/profile')).toEqual({
      firstName: 'Inès',
      birthDate: '1998-03-01',
      gender: 'female',
      seekingGender: 'male',
      hasAcceptedTerms: true,
    });
  });

  it('shows an error beside each empty field', async () => {
    await openIdentityStep();

    await pressControl('Continue');

    expect(await screen.findAllByRole('alert')).toHaveLength(5);
  });

  it.each([
    ['30/02/2001', 'This date doesn’t exist.'],
    [`01/01/${new Date().getFullYear() - 17}`, 'You must be 18 or over to join Wiama.'],
  ])('refuses the birth date %s', async (birthDate, expectedMessage) => {
    await openIdentityStep();

    await submitIdentity(birthDate);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it("shows the server's error beside its field", async () => {
    await openIdentityStep(createErrorBody('validation_failed', { birthDate: 'under_age' }));

    await submitIdentity();

    expect(await screen.findByText('You must be 18 or over to join Wiama.')).toBeOnTheScreen();
  });
});

describe('the faith step', () => {
  it('sends no answer until consent is given', async () => {
    const profile = { hasSensitiveDataConsent: false };
    const app = await renderApp({ account: createAccount({ user: ONBOARDING_USER, profile }) });

    await pressControl('Continue');

    expect(await screen.findByRole('alert')).toHaveTextContent('Tick this box to continue.');
    expect(app.api.getRequests('PATCH /me/profile')).toEqual([]);
  });
});

describe('a restart', () => {
  it('keeps text that was not saved', async () => {
    const app = await openIdentityStep();
    await enterText('First name', 'Inès');
    await screen.findByDisplayValue('Inès');

    await app.restartApp();

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Inès');
  });

  it('resumes at a step that the member had gone back to', async () => {
    const app = await openPreferencesStep();
    await pressControl('Back');
    await screen.findByLabelText('Step 5 of 6');

    await app.restartApp();

    expect(await screen.findByLabelText('Step 5 of 6')).toBeOnTheScreen();
  });
});

describe('the location step', () => {
  it('snaps the position before sending it', async () => {
    const app = await openLocationStep();

    await pressControl('Use my location');

    expect(await waitForRequestBody(app, 'PATCH /me/profile')).toEqual({ lat: 45.765, lng: 4.838 });
  });

  it('saves the position on Retry after a timeout', async () => {
    const app = await openLocationStep();
    app.services.location.findPosition.mockResolvedValueOnce(null);
    await pressControl('Use my location');

    await pressControl('Retry');

    expect(await waitForRequestBody(app, 'PATCH /me/profile')).toEqual({ lat: 45.765, lng: 4.838 });
  });

  it('saves a chosen city after a timeout', async () => {
    const app = await openLocationStep();
    app.services.location.findPosition.mockResolvedValueOnce(null);
    await pressControl('Use my location');
    await screen.findByText('Position not found');
    await pressControl('Choose a city');
    await enterText('City or village name', 'saint');

    await pressControl('Saint-Galmier, Near Saint-Étienne, France');

    expect(await waitForRequestBody(app, 'PATCH /me/profile')).toEqual({ cityId: 2980052 });
  });

  it('reads no position when the permission is denied', async () => {
    const app = await openLocationStep();
    app.services.permissions.requestPermission.mockResolvedValue('denied');

    await pressControl('Use my location');

    await screen.findByText('Location not shared');
    expect(app.services.location.findPosition).not.toHaveBeenCalled();
  });

  it('opens the system settings when the permission is blocked', async () => {
    const app = await openLocationStep();
    app.services.permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Use my location');

    await pressControl('Open settings');

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the cities on Retry after a failed search', async () => {
    const app = await openLocationStep();
    app.api.setResponse('GET /cities', createErrorBody('internal_error'));
    await pressControl('Choose a city');
    await enterText('City or village name', 'saint');
    await screen.findByText('We couldn’t load this');
    app.api.setResponse('GET /cities', CITY_SEARCH_RESPONSE);

    await pressControl('Retry');

    expect(await screen.findByText('Saint-Galmier')).toBeOnTheScreen();
  });
});

describe('the preferences step', () => {
  it('suggests the ages 18 to 26 to a member aged 20', async () => {
    const app = await openPreferencesStep(createAccount());

    await pressControl('Create my profile');

    const body = await waitForRequestBody(app, 'PATCH /me/preferences');
    expect(body).toEqual({ ageMin: 18, ageMax: 26, maxDistanceKm: 50 });
  });

  it('removes the draft from the phone when onboarding completes', async () => {
    await AsyncStorage.setItem(DRAFT_KEY, '{"stepName":"preferences"}');
    await openPreferencesStep(createAccount());

    await pressControl('Create my profile');

    await waitFor(async () => expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull());
  });

  it('returns to the step that the server reports as missing', async () => {
    await openPreferencesStep(createErrorBody('onboarding_incomplete', { profession: 'required' }));

    await pressControl('Create my profile');

    expect(await screen.findByLabelText('Step 3 of 6')).toBeOnTheScreen();
  });
});

describe('the account menu', () => {
  it('signs out', async () => {
    const app = await openIdentityStep();
    await pressControl('Account options');
    await pressControl('Sign out');
    await screen.findByRole('button', { name: 'Cancel' });

    await pressControl('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await app.services.keychain.readCredentials()).toBeNull();
  });

  it('opens account deletion', async () => {
    await openIdentityStep();
    await pressControl('Account options');

    await pressControl('Delete my account');

    expect(await screen.findByRole('heading', { name: /^Delete (my )?account/ })).toBeOnTheScreen();
  });
});
