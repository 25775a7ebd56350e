import { screen } from '@testing-library/react-native';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import {
  createAccount,
  createSessionResponse,
  CREDENTIALS,
} from '../../../test/fixtures/account.js';
import { waitForRequestBody } from '../../../test/formActions.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

async function openSignInScreen(sessionResponse = createSessionResponse()) {
  const app = await renderApp({
    isSignedIn: false,
    responses: { 'POST /auth/session': sessionResponse },
  });
  await pressControl('Sign in');
  return app;
}

describe('Welcome', () => {
  it('keeps the chosen language after a restart', async () => {
    const app = await renderApp({ isSignedIn: false });
    await pressControl('Français', 'tab');
    await screen.findByRole('button', { name: 'Se connecter' });

    await app.restartApp();

    expect(screen.getByRole('button', { name: 'Se connecter' })).toBeOnTheScreen();
  });

  it("makes the chosen language that of a returning member's account", async () => {
    const app = await renderApp({
      isSignedIn: false,
      responses: {
        'POST /auth/session': createSessionResponse(),
        'PATCH /me': createAccount({ user: { locale: 'fr' } }),
      },
    });
    await pressControl('Français', 'tab');
    await pressControl('Se connecter');

    await pressControl('Continuer avec mon compte');

    expect((await waitForRequestBody(app, 'PATCH /me')).locale).toBe('fr');
  });
});

describe('Sign-in', () => {
  it('stores the credentials and opens Discover for a returning member', async () => {
    const app = await openSignInScreen();

    await pressControl('Continue with my account');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
    expect(await app.services.keychain.readCredentials()).toMatchObject(CREDENTIALS);
  });

  it('disables Back while the request is pending', async () => {
    await openSignInScreen(withholdResponse);

    await pressControl('Continue with my account');

    expect(await screen.findByRole('button', { name: 'Back', disabled: true })).toBeDisabled();
  });

  it('shows an error toast when the server refuses the identity token', async () => {
    await openSignInScreen(createErrorBody('identity_token_invalid'));

    await pressControl('Continue with my account');

    expect(await screen.findByText('Sign-in was refused. Please try again.')).toBeOnTheScreen();
  });

  it('signs in on Retry after the provider refuses', async () => {
    const app = await openSignInScreen();
    app.services.accountProvider.requestIdentity.mockRejectedValueOnce(new Error('access_denied'));
    await pressControl('Continue with my account');

    await pressControl('Retry');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('sends no request when the member closes the provider page', async () => {
    const app = await openSignInScreen();
    app.services.accountProvider.requestIdentity.mockResolvedValueOnce(null);

    await pressControl('Continue with my account');

    await screen.findByRole('button', { name: 'Continue with my account', disabled: false });
    expect(app.api.getRequests('POST /auth/session')).toEqual([]);
  });
});

describe('launch', () => {
  it('completes a late sign-in redirect', async () => {
    const accountProvider = {
      subscribeToLateRedirects(onRedirect) {
        const timer = setTimeout(onRedirect, 0, 'com.wiama.app://oauth/callback?code=late');
        return () => clearTimeout(timer);
      },
      completeRedirect: async () => ({ identityToken: 'identity-token', nonce: 'nonce' }),
    };

    await renderApp({
      isSignedIn: false,
      services: { accountProvider },
      responses: { 'POST /auth/session': createSessionResponse() },
    });

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('restores the sign-in from the keychain', async () => {
    await renderApp();

    expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('returns to Sign-in when the server refuses the refresh token', async () => {
    await renderApp({
      responses: {
        'GET /me': createErrorBody('unauthorized'),
        'POST /auth/refresh': createErrorBody('refresh_token_invalid'),
      },
    });

    expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  });

  it('offers Retry when the account cannot be loaded', async () => {
    await renderApp({ responses: { 'GET /me': createErrorBody('internal_error') } });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
