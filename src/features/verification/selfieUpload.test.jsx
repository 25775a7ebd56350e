import { screen, waitFor } from '@testing-library/react-native';
import { registerCleanup } from '../../../test/cleanups.js';
import { createErrorBody, withholdResponse } from '../../../test/createFakeApi.js';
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

const PENDING_TITLE = 'Checking your selfie';

async function failUpload() {
  const app = await renderCamera({
    responses: { 'POST /media': createErrorBody('service_unavailable') },
  });
  await captureBothFrames(app);
  await screen.findByText('Your selfie wasn’t sent');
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
    const challenges = [
      createChallenge({ expiresInSeconds: 90.2 }),
      createChallenge({ pose: 'turn_right' }),
    ];
    const app = await renderCamera({
      responses: { 'POST /me/selfie-challenge': () => challenges.shift() },
    });

    await captureFrontFrame(app);

    expect(await screen.findByText('Turn your head right')).toBeOnTheScreen();
  });

  it('keeps the challenge that unsent frames answer', async () => {
    const app = await failUpload();
    app.setAppState('background');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 240_000);
    registerCleanup(() => clock.mockRestore());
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

  it('shows the pending status when the server already holds the selfie', async () => {
    const app = await renderCamera();
    app.api.setResponse('POST /media', () => {
      app.api.setResponse('GET /me', createAccountWithSelfie());
      return createErrorBody('selfie_pending');
    });

    await captureBothFrames(app);

    expect(await screen.findByText(PENDING_TITLE)).toBeOnTheScreen();
  });
});
