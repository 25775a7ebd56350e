import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount, ROTATED_TOKENS } from '../../../test/fixtures/account.js';
import { EXPIRED_EXPORT, READY_EXPORT, REQUESTED_EXPORT } from '../../../test/fixtures/settings.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { isSamePhrase } from './isSamePhrase.js';

async function openSettings(responses) {
  const fileDownload = { saveFile: jest.fn(async () => 'downloaded') };
  const app = await renderApp({ responses, services: { fileDownload } });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  return app;
}

function waitForAccountChange(api, body) {
  return waitFor(() => expect(api.getRequests('PATCH /me')).toMatchObject([{ body }]));
}

describe('Settings', () => {
  it('applies a language at once', async () => {
    await openSettings();

    await pressControl('Français', 'tab');

    expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('stores the language on the server', async () => {
    const { api } = await openSettings({ 'PATCH /me': createAccount({ user: { locale: 'fr' } }) });

    await pressControl('Français', 'tab');

    await waitForAccountChange(api, { locale: 'fr' });
  });

  it("reloads Discover's town names once the server has the language", async () => {
    const { api } = await openSettings({ 'PATCH /me': createAccount({ user: { locale: 'fr' } }) });

    await pressControl('Français', 'tab');

    await waitFor(() => expect(api.getRequests('GET /discovery')).toHaveLength(2));
  });

  it('stores a notification switch on the server', async () => {
    const { api } = await openSettings({ 'PATCH /me': createAccount() });

    await pressControl('New messages', 'switch');

    await waitForAccountChange(api, { notifications: { messages: false } });
  });

  it('reverts a switch when saving fails', async () => {
    await openSettings({ 'PATCH /me': createErrorBody('internal_error') });

    await pressControl('New matches', 'switch');

    await screen.findByText('Something went wrong on our side. Please try again.');
    await waitFor(() => expect(screen.getByRole('switch', { name: 'New matches' })).toBeChecked());
  });

  it('shows the support address on a phone without a mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for mailto'));
    await openSettings();

    await pressControl(/^Contact support/);

    expect(await screen.findByText(/Write to support@wiama.example/)).toBeOnTheScreen();
  });

  it('puts the support ID in the subject of a mail to support', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce();
    await openSettings();

    await pressControl(/^Contact support/);

    expect(openUrl).toHaveBeenLastCalledWith(
      'mailto:support@wiama.example?subject=Support%20ID%204F2A-9C1B-77D0',
    );
  });

  it('copies the support ID', async () => {
    const { services } = await openSettings();

    await pressControl('Copy support ID 4F2A-9C1B-77D0');

    expect(await screen.findByText(/^Support ID copied/)).toBeOnTheScreen();
    expect(services.clipboard.copyText).toHaveBeenCalledWith('4F2A-9C1B-77D0');
  });

  it('states the purge delay in the privacy policy', async () => {
    await openSettings();

    await pressControl('Privacy policy');

    expect(await screen.findByText(/hidden at once and erased 21 days later/)).toBeOnTheScreen();
  });
});

describe('Export my data', () => {
  async function openExport(exportResponse) {
    const app = await openSettings({
      'GET /me/export': exportResponse,
      'POST /me/export': REQUESTED_EXPORT,
      'POST /auth/refresh': ROTATED_TOKENS,
    });
    await pressControl('Export my data');
    return app;
  }

  it.each([
    ['Request my export', createErrorBody('not_found')],
    ['Request a new export', EXPIRED_EXPORT],
  ])('shows the status requested after "%s"', async (buttonLabel, exportResponse) => {
    await openExport(exportResponse);

    await pressControl(buttonLabel);

    expect(await screen.findByText('Export requested')).toBeOnTheScreen();
  });

  it('polls a requested export until it can show the expiry time', async () => {
    await openExport(jest.fn(() => READY_EXPORT).mockReturnValueOnce(REQUESTED_EXPORT));

    expect(
      await screen.findByText('The download expires on 14 January at 10:30.'),
    ).toBeOnTheScreen();
  });

  it('downloads with a refreshed token when the access token has expired', async () => {
    const exportResponse = jest.fn(() => READY_EXPORT);
    const { services, url } = await openExport(exportResponse);
    await screen.findByText('Your export is ready');
    exportResponse.mockReturnValueOnce(createErrorBody('unauthorized'));

    await pressControl('Download the archive');

    await screen.findByText('Your archive is in your Downloads folder.');
    expect(services.fileDownload.saveFile).toHaveBeenCalledWith({
      url: `${url}/me/export/file`,
      headers: { Authorization: 'Bearer access-token-2', 'X-App-Version': '1.1.0' },
      fileName: 'wiama-export.zip',
      mimeType: 'application/zip',
      isCancelled: expect.any(Function),
    });
  });

  it('downloads nothing when the export expired while the screen was open', async () => {
    const { api, services } = await openExport(READY_EXPORT);
    await screen.findByText('Your export is ready');
    api.setResponse('GET /me/export', EXPIRED_EXPORT);

    await pressControl('Download the archive');

    await screen.findByText('Your export has expired');
    expect(services.fileDownload.saveFile).not.toHaveBeenCalled();
  });
});

describe('Delete account', () => {
  async function typePhrase(phrase, deletionResponse = {}) {
    const app = await openSettings({ 'DELETE /me': deletionResponse });
    await pressControl('Delete account');
    fireEvent.changeText(await screen.findByLabelText(/^To confirm, type/), phrase);
    return app;
  }

  it('disables the button while the phrase is incomplete', async () => {
    await typePhrase('delete my');

    expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  });

  it('signs out after the deletion', async () => {
    const { services } = await typePhrase('delete my account');

    await pressControl('Delete permanently');

    await screen.findByText('Your account has been deleted.');
    expect(await services.keychain.readCredentials()).toBeNull();
  });

  it('confirms a deletion whose response was lost, and leaves no Retry', async () => {
    const { api } = await typePhrase('delete my account');
    api.setResponse('DELETE /me', () => {
      api.setResponse('GET /me', createErrorBody('unauthorized'));
      api.setResponse('POST /auth/refresh', createErrorBody('account_deleted'));
      return createErrorBody('service_unavailable');
    });

    await pressControl('Delete permanently');

    await screen.findByText('Your account has been deleted.');
    expect(screen.queryAllByText('Retry').length).toBe(0);
  });

  it('stays signed in when the deletion fails', async () => {
    const { services } = await typePhrase('delete my account', createErrorBody('internal_error'));

    await pressControl('Delete permanently');

    await screen.findByRole('button', { name: 'Retry' });
    expect(await services.keychain.readCredentials()).not.toBeNull();
  });

  it.each([
    ['SUPPRIMER MON COMPTE', true],
    ['Supprimer mon compte ', true],
    ['supprimer  mon\u00A0compte. ', true],
    ['supprimer mon', false],
    ['ne pas supprimer mon compte', false],
    ['', false],
  ])('compares "%s" with the French phrase as %s', (typedPhrase, expectedResult) => {
    expect(isSamePhrase(typedPhrase, 'supprimer mon compte')).toBe(expectedResult);
  });
});

describe('Suspended', () => {
  it('shows the support ID', async () => {
    const user = { status: 'suspended', suspensionReason: 'scam' };
    await renderApp({ account: createAccount({ user }) });

    expect(await screen.findByText('4F2A-9C1B-77D0')).toBeOnTheScreen();
  });
});
