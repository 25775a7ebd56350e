import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../test/createFakeApi.js';
import { READY_EXPORT } from '../../test/fixtures/settings.js';
import { pressControl, renderApp } from '../../test/renderApp.jsx';
import { createSendAck, renderChat, sendText } from '../../test/renderChat.js';
import { renderDiscover } from '../../test/renderDiscover.js';
import { i18n } from '../i18n/i18n.js';

const UPDATE_REQUIRED = createErrorBody('app_update_required');

const findUpdateScreen = () => screen.findByRole('heading', { name: 'Time to update Wiama' });

async function renderOutdatedApp({ responses, ...options } = {}) {
  const app = await renderApp({
    ...options,
    responses: { 'GET /me': UPDATE_REQUIRED, ...responses },
    isOnline: false,
  });
  app.sockets.setHandshakeError(() => UPDATE_REQUIRED);
  app.setOnline(true);
  return app;
}

async function refuseSocket(app) {
  await app.waitForSocket();
  app.sockets.setHandshakeError(() => UPDATE_REQUIRED);
  app.sockets.disconnectSockets();
  await findUpdateScreen();
}

describe("the app's version", () => {
  it('accompanies API requests', async () => {
    const app = await renderDiscover();

    expect(app.api.getRequests('GET /me')[0].headers['x-app-version']).toBe('1.1.0');
  });

  it('accompanies photo requests', async () => {
    await renderDiscover();

    const [image] = screen.UNSAFE_getAllByType('ExpoImage');

    expect(image.props.source.headers['X-App-Version']).toBe('1.1.0');
  });
});

describe('the update screen', () => {
  it('opens the store', async () => {
    const app = await renderOutdatedApp();

    await pressControl('Update Wiama');

    expect(app.services.application.openStorePage).toHaveBeenCalledTimes(1);
  });

  it('explains a store that cannot be opened', async () => {
    const app = await renderOutdatedApp({ locale: 'fr' });
    app.services.application.openStorePage.mockRejectedValue(new Error('No activity found'));

    await pressControl('Mettre à jour');

    expect(await screen.findByText(/cherchez Wiama/)).toBeTruthy();
  });

  it('downloads an export', async () => {
    const fileDownload = { saveFile: jest.fn(async () => 'downloaded') };
    await renderOutdatedApp({
      responses: { 'GET /me/export': READY_EXPORT },
      services: { fileDownload },
    });

    await pressControl(i18n.t('settings.export.title'));
    await pressControl(i18n.t('settings.export.download'));

    await waitFor(() => expect(fileDownload.saveFile).toHaveBeenCalledTimes(1));
  });

  it('deletes an account that never loaded', async () => {
    const app = await renderOutdatedApp({ responses: { 'DELETE /me': {} } });
    const phrase = i18n.t('settings.deletion.phrase');
    await pressControl('Delete account');
    const field = await screen.findByLabelText(i18n.t('settings.deletion.prompt', { phrase }));

    fireEvent.changeText(field, phrase);
    await pressControl(i18n.t('settings.deletion.submit'));

    await waitFor(() => expect(app.api.getRequests('DELETE /me')).toHaveLength(1));
  });

  it('signs out', async () => {
    const app = await renderOutdatedApp();
    await findUpdateScreen();
    await pressControl('Sign out');
    await screen.findByText('Sign out?');

    await pressControl('Sign out');

    await waitFor(() => expect(app.api.getRequests('DELETE /auth/session')).toHaveLength(1));
  });

  it('closes when the server accepts the version again', async () => {
    const app = await renderApp();
    await refuseSocket(app);
    app.sockets.setHandshakeError(() => null);

    app.setAppState('background');
    app.setAppState('active');

    expect(await screen.findByRole('tab', { name: /^Chats/ })).toBeTruthy();
  });
});

describe('a message that the server refused with app_update_required', () => {
  it('is sent after the update', async () => {
    const app = await renderChat();
    app.sockets.setAck('message:send', UPDATE_REQUIRED);
    await sendText('Salam');
    await waitFor(() => expect(app.sockets.getPayloads('message:send')).not.toEqual([]));
    await refuseSocket(app);
    const acceptMessage = jest.fn(createSendAck());
    app.sockets.setAck('message:send', acceptMessage);
    app.sockets.setHandshakeError(() => null);

    await app.restartApp();

    const [refusedPayload] = app.sockets.getPayloads('message:send');
    await waitFor(() => expect(acceptMessage).toHaveBeenCalledWith(refusedPayload));
  });
});
