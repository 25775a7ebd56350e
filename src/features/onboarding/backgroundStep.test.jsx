import { screen } from '@testing-library/react-native';
import { createAccount } from '../../../test/fixtures/account.js';
import { enterText, waitForRequestBody } from '../../../test/formActions.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { emitAccountChange } from '../../../test/renderMyProfile.js';

const ONBOARDING_USER = { status: 'onboarding' };

describe('the background step', () => {
  const account = createAccount({ user: ONBOARDING_USER, profile: { profession: null, bio: '' } });

  async function fillBackgroundStep() {
    const app = await renderApp({ account, responses: { 'PATCH /me/profile': account } });
    await enterText('Profession', 'Nurse');
    await screen.findByDisplayValue('Nurse');
    return app;
  }

  it('continues without an answer to the offered prompt', async () => {
    const app = await fillBackgroundStep();

    await pressControl('Continue');

    expect(await waitForRequestBody(app, 'PATCH /me/profile')).toEqual({ profession: 'Nurse' });
  });

  it('sends a prompt answer typed before a restart', async () => {
    const app = await fillBackgroundStep();
    await enterText('A Friday in our home would be…', 'A long lunch');
    await screen.findByDisplayValue('A long lunch');
    await app.restartApp();

    await pressControl('Continue');

    const { prompts } = await waitForRequestBody(app, 'PATCH /me/profile');
    expect(prompts).toEqual([{ promptId: 'friday_at_home', answer: 'A long lunch' }]);
  });

  it('replaces a restored draft with the bio that another phone saves', async () => {
    const app = await fillBackgroundStep();
    await enterText('About me', 'Draft');
    await screen.findByDisplayValue('Draft');
    await app.restartApp();
    await screen.findByDisplayValue('Draft');

    await emitAccountChange(app, createAccount({ user: ONBOARDING_USER }));

    expect(await screen.findByDisplayValue('Happiest outdoors.')).toBeOnTheScreen();
  });
});
