import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { subYears } from 'date-fns/subYears';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount, USER_ID } from '../../../test/fixtures/account.js';
import { createNewAccount } from '../../../test/fixtures/profile.js';
import { enterText, waitForRequestBody } from '../../../test/formActions.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { emitAccountChange } from '../../../test/renderMyProfile.js';

const DRAFT_KEY = `account:${USER_ID}:onboardingDraft`;
const ONBOARDING_USER = { status: 'onboarding' };

function openIdentityStep(saveResponse = createNewAccount({ hasAcceptedTerms: true })) {
  return renderApp({
    account: createNewAccount(),
    responses: { 'PATCH /me/profile': saveResponse },
  });
}

async function submitIdentity(birthDate = '1/3/1998') {
  await enterText('First name', ' Inès ');
  await enterText('Day of birth', birthDate);
  fireEvent.press(within(screen.getByLabelText('I am')).getByRole('radio', { name: 'A woman' }));
  await pressControl(/^I accept the Terms/, 'checkbox');
  await pressControl('Continue');
}

function openPreferencesStep(completionResponse) {
  const birthDate = `${new Date().getFullYear() - 20}-01-01`;
  const account = createAccount({ user: ONBOARDING_USER, profile: { birthDate } });
  return renderApp({
    account,
    responses: { 'PATCH /me/preferences': account, 'POST /me/onboarding': completionResponse },
  });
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

  it('accepts an 18th birthday that starts while the step is open', async () => {
    const app = await openIdentityStep();
    const birthday = addDays(new Date(), 2);
    const expectedDate = lightFormat(subYears(birthday, 18), 'yyyy-MM-dd');
    await submitIdentity(expectedDate);
    await screen.findByText('You must be 18 or over to join Wiama.');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(birthday.getTime());
    registerCleanup(() => clock.mockRestore());
    app.setAppState('active');

    await pressControl('Continue');

    const { birthDate } = await waitForRequestBody(app, 'PATCH /me/profile');
    expect(birthDate).toBe(expectedDate);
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

describe('the photos step', () => {
  async function startUpload(uploadResponse) {
    const uri = 'file:///photo.jpg';
    const file = { uri, uploadPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
    await AsyncStorage.setItem(DRAFT_KEY, '{"stepName":"photos"}');
    const app = await renderApp({
      account: createAccount({ user: ONBOARDING_USER }),
      services: { imagePicker: { pickFromLibrary: async () => [file], async deleteFile() {} } },
      responses: { 'POST /media': uploadResponse },
    });
    await pressControl('Add a photo');
    await pressControl('Choose from my library');
    await waitForRequestBody(app, 'POST /media');
  }

  it('asks before going back during an upload', async () => {
    await startUpload(() => new Promise(() => {}));

    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Leave now?' })).toBeOnTheScreen();
  });

  it('continues without a failed upload after a confirmation', async () => {
    await startUpload(createErrorBody('service_unavailable'));
    await screen.findByText('Photo 2 wasn’t added');
    await pressControl('Continue');

    await pressControl('Leave');

    expect(await screen.findByLabelText('Step 5 of 6')).toBeOnTheScreen();
  });
});

describe('the preferences step', () => {
  it('suggests the ages 18 to 26 to a member aged 20', async () => {
    const app = await openPreferencesStep(createAccount());

    await pressControl('Create my profile');

    const body = await waitForRequestBody(app, 'PATCH /me/preferences');
    expect(body).toEqual({ ageMin: 18, ageMax: 26, maxDistanceKm: 50 });
  });

  it('suggests ages for a birth date corrected after the distance was moved', async () => {
    const app = await openPreferencesStep();
    fireEvent(await screen.findByLabelText('Distance'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await screen.findByText('Within 75 km of Lyon');
    const birthDate = `${new Date().getFullYear() - 40}-01-01`;

    await emitAccountChange(app, createAccount({ user: ONBOARDING_USER, profile: { birthDate } }));

    expect(await screen.findByText('Aged 34 to 46')).toBeOnTheScreen();
  });

  it('removes the draft from the phone when onboarding completes', async () => {
    await AsyncStorage.setItem(DRAFT_KEY, '{"stepName":"preferences"}');
    await openPreferencesStep(createAccount());

    await pressControl('Create my profile');

    await waitFor(async () => expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull());
  });

  it('shows no error on Selfie when only the response was lost', async () => {
    const app = await openPreferencesStep(createErrorBody('service_unavailable'));
    await pressControl('Create my profile');
    await screen.findByRole('button', { name: 'Retry' });

    await emitAccountChange(app, createAccount({ profile: { verification: 'none' } }));

    await screen.findByText('Verify it’s you');
    expect(screen.queryAllByText(/^Wiama is briefly unavailable/).length).toBe(0);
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

  it.each(['Export my data', 'Delete account'])('opens "%s"', async name => {
    await openIdentityStep();
    await pressControl('Account options');

    await pressControl(name);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});
