import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
import { TURNED_FACE } from '../../../test/createFakeCamera.jsx';
import { createChallenge, SELFIE_UPLOAD_RESPONSE } from '../../../test/fixtures/verification.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  captureBothFrames,
  captureFaces,
  captureFrontFrame,
  createAccountWithSelfie,
  openCamera,
  renderCamera,
  renderSelfieScreen,
} from '../../../test/selfieSteps.js';

const PENDING_TITLE = 'Verification pending';

async function failUpload() {
  const app = await renderCamera({
    responses: { 'POST /media': createErrorBody('service_unavailable') },
  });
  await captureBothFrames(app);
  await screen.findByText('Sending was interrupted');
  return app;
}

function advanceClock(durationMs) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
  registerCleanup(() => clock.mockRestore());
}

/** Renders the camera, and waits until it has asked for the `nextChallenge` response. */
async function renewChallenge(nextChallenge) {
  const app = await renderCamera();
  app.api.setResponse('POST /me/selfie-challenge', nextChallenge);
  app.setAppState('background');
  advanceClock(210_000);
  app.setAppState('active');
  await waitFor(() => expect(app.api.getRequests('POST /me/selfie-challenge')).toHaveLength(2));
  return app;
}

async function waitForUploadedForm(app) {
  await screen.findByText(PENDING_TITLE);
  return app.api.getRequests('POST /media').at(-1).body;
}

describe('the upload', () => {
  it('sends only the two frames that passed the check', async () => {
    const app = await renderCamera();
    await captureFaces(app, []);
    await screen.findByText('We can’t see your face');

    await captureBothFrames(app);

    expect(await waitForUploadedForm(app)).toEqual({
      mediaType: 'selfie',
      challengeId: 'challenge-1',
      isMirrored: 'true',
      allowFaceMatching: 'true',
      frontFile: { uri: 'file:///frame-2.jpg', name: 'frame.jpg', type: 'image/jpeg' },
      poseFile: { uri: 'file:///frame-3.jpg', name: 'frame.jpg', type: 'image/jpeg' },
    });
  });

  it('sends no consent when the member chooses a moderator only', async () => {
    const app = await renderSelfieScreen();
    await openCamera(/^A moderator only/);

    await captureBothFrames(app);

    expect((await waitForUploadedForm(app)).allowFaceMatching).toBe('false');
  });

  it('sends the same frames again after a transient failure', async () => {
    const app = await failUpload();
    app.api.setResponse('POST /media', SELFIE_UPLOAD_RESPONSE);

    await pressControl('Send again');

    expect((await waitForUploadedForm(app)).frontFile.uri).toBe('file:///frame-1.jpg');
  });

  it.each([
    ['challenge_expired', 'Time ran out'],
    ['image_corrupt', 'Let’s try that again'],
  ])('starts again with a new challenge after %s', async (errorCode, expectedAdvice) => {
    const app = await renderCamera({ responses: { 'POST /media': createErrorBody(errorCode) } });
    app.api.setResponse('POST /me/selfie-challenge', createChallenge({ id: 'challenge-2' }));
    await captureBothFrames(app);
    await screen.findByText(expectedAdvice);
    app.api.setResponse('POST /media', SELFIE_UPLOAD_RESPONSE);

    await captureBothFrames(app);

    expect((await waitForUploadedForm(app)).challengeId).toBe('challenge-2');
  });

  it('renews a challenge 90 seconds before it expires', async () => {
    const app = await renewChallenge(createChallenge({ pose: 'turn_right' }));

    await captureFrontFrame(app);

    expect(await screen.findByText('Turn your head right')).toBeOnTheScreen();
  });

  it('disables the shutter until the new challenge arrives', async () => {
    await renewChallenge(withholdResponse);

    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeDisabled();
  });

  it('keeps the challenge whose pose the member has read', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);
    app.setOnline(false);
    advanceClock(240_000);
    app.setOnline(true);
    await app.waitForSocket();

    await captureFaces(app, [TURNED_FACE]);

    await waitFor(() => expect(app.api.getRequests('POST /media')).toHaveLength(1));
    expect(app.api.getRequests('POST /me/selfie-challenge')).toHaveLength(1);
  });

  it('offers Retry instead of the camera when an expired challenge cannot be replaced', async () => {
    const app = await renderCamera({
      responses: { 'POST /media': createErrorBody('challenge_expired') },
    });
    app.api.setResponse('POST /me/selfie-challenge', createErrorBody('internal_error'));

    await captureBothFrames(app);

    await waitFor(() => expect(screen.getByText('We couldn’t load this')).toBeOnTheScreen());
  });

  it('keeps unsent frames when the stopped camera reports an error', async () => {
    await failUpload();

    fireEvent(screen.getByTestId('camera-view'), 'error', new Error('Camera in use'));

    expect(screen.getByRole('button', { name: 'Send again' })).toBeOnTheScreen();
  });

  it('keeps the challenge that unsent frames answer', async () => {
    const app = await failUpload();
    app.setAppState('background');
    advanceClock(240_000);
    app.setAppState('active');

    await pressControl('Send again');

    await waitFor(() => expect(app.api.getRequests('POST /media')).toHaveLength(2));
    expect(app.api.getRequests('POST /me/selfie-challenge')).toHaveLength(1);
  });

  it('asks before closing the screen discards unsent frames', async () => {
    await failUpload();

    await pressControl('Close');

    expect(await screen.findByRole('heading', { name: 'Leave now?' })).toBeOnTheScreen();
  });

  it('cannot be closed while the frames are being sent', async () => {
    const app = await renderCamera({ responses: { 'POST /media': withholdResponse } });

    await captureBothFrames(app);

    expect(await screen.findByRole('button', { name: 'Close', disabled: true })).toBeDisabled();
  });

  it.each(['selfie_pending', 'service_unavailable'])(
    'shows the pending status after %s when the server holds the selfie',
    async errorCode => {
      const app = await renderCamera();
      app.api.setResponse('POST /media', () => {
        app.api.setResponse('GET /me', createAccountWithSelfie());
        return createErrorBody(errorCode);
      });

      await captureBothFrames(app);

      expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
    },
  );
});
