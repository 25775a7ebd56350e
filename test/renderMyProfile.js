import { screen } from '@testing-library/react-native';
import { createAccount } from './fixtures/account.js';
import { waitForRequestBody } from './formActions.js';
import { pressControl, renderApp } from './renderApp.jsx';

export const SAVE_ROUTE = 'PATCH /me/profile';

export async function openMyProfile(accountOverrides, responses) {
  const app = await renderApp({ account: createAccount(accountOverrides), responses });
  await pressControl('Profile', 'tab');
  await screen.findByRole('heading', { name: 'Photos' });
  return app;
}

/** Opens the editor of the section with `title`, for a member with the answers in `profile`. */
export async function openSectionEditor(title, profile) {
  const app = await openMyProfile({ profile }, { [SAVE_ROUTE]: createAccount({ profile }) });
  await pressControl(/^Edit profile/);
  await pressControl(`Edit: ${title}`);
  await screen.findByRole('button', { name: 'Save' });
  return app;
}

/** Presses Save, and resolves to the body of its request. */
export async function saveSection(app) {
  const requestIndex = app.api.getRequests(SAVE_ROUTE).length;
  await pressControl('Save');
  return waitForRequestBody(app, SAVE_ROUTE, requestIndex);
}

/** Changes the account as a moderator or another phone does. */
export async function emitAccountChange(app, account) {
  await app.waitForSocket();
  app.api.setResponse('GET /me', account);
  app.sockets.emitEvent('account:changed', {});
}
