import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { FORWARD_FACE, TURNED_FACE } from '../../../test/createFakeCamera.jsx';
import { createChallenge, SELFIE_UPLOAD_RESPONSE } from '../../../test/fixtures/verification.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  captureBothFrames,
  captureFaces,
  captureFrontFrame,
  createAccountWithSelfie,
  openCamera,
  renderSelfieScreen,
} from '../../../test/selfieSteps.js';

const PENDING_TITLE = 'Checking your selfie';

async function renderCamera(options) {
  const app = await renderSelfieScreen(options);
  await openCamera();
  await screen.findByTestId('camera-view');
  return app;
}

async function waitForUploadedForm(app) {
  await screen.findByText(PENDING_TITLE);
  return app.api.getRequests('POST /media').at(-1).body;
}

describe('the on-device check', () => {
  it('tells a woman that she can keep her hijab on', async () => {
    await renderCamera({ profile: { gender: 'female' } });

    expect(screen.getByText(/You can keep your hijab on/)).toBeOnTheScreen();
  });

  it("announces the server's pose after the front frame", async () => {
    const challenge = createChallenge({ pose: 'turn_right' });
    const app = await renderCamera({ responses: { 'POST /me/selfie-challenge': challenge } });

    await captureFrontFrame(app);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        expect.stringMatching(/^Turn your head right/),
      ),
    );
  });

  it.each([
    ['We can’t see your face', []],
    ['Only you, please', [FORWARD_FACE, FORWARD_FACE]],
    ['Come a little closer', [{ ...FORWARD_FACE, widthRatio: 0.2 }]],
    ['Face forward first', [TURNED_FACE]],
  ])('refuses a front frame with "%s"', async (expectedAdvice, faces) => {
    const app = await renderCamera();

    await captureFaces(app, faces);

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });

  it('names the direction when the head has not turned', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);

    await captureFaces(app, [FORWARD_FACE]);

    expect(await screen.findByText(/further to your left/)).toBeOnTheScreen();
  });
});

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
    const app = await renderCamera({
      responses: { 'POST /media': createErrorBody('service_unavailable') },
    });
    await captureBothFrames(app);
    await screen.findByText('Your selfie wasn’t sent');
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

  it('renews a challenge one minute before it expires', async () => {
    const challenges = [
      createChallenge({ expiresInSeconds: 60.2 }),
      createChallenge({ pose: 'turn_right' }),
    ];
    const app = await renderCamera({
      responses: { 'POST /me/selfie-challenge': () => challenges.shift() },
    });

    await captureFrontFrame(app);

    expect(await screen.findByText('Turn your head right')).toBeOnTheScreen();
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

describe('temporary files', () => {
  it('are deleted after the upload', async () => {
    const app = await renderCamera();

    await captureBothFrames(app);

    await screen.findByText(PENDING_TITLE);
    await waitFor(() => expect(app.services.camera.listFiles()).toEqual([]));
  });

  it('are deleted when the check refuses a frame', async () => {
    const app = await renderCamera();

    await captureFaces(app, []);

    await screen.findByText('We can’t see your face');
    expect(app.services.camera.listFiles()).toEqual([]);
  });

  it('are deleted when the detector fails', async () => {
    const app = await renderCamera();
    app.services.faceDetector.detectFaces.mockRejectedValueOnce(new Error('Face detection failed'));

    await pressControl('Take the photo');

    await screen.findByText('That didn’t work');
    expect(app.services.camera.listFiles()).toEqual([]);
  });

  it('are deleted when the app goes to the background', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);

    app.setAppState('background');

    expect(app.services.camera.listFiles()).toEqual([]);
  });

  it('are deleted, not uploaded, when the screen closes during the check', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);
    let resolveDetection;
    await captureFaces(app, new Promise(resolve => (resolveDetection = resolve)));
    await pressControl('Close');

    resolveDetection([TURNED_FACE]);

    await waitFor(() => expect(app.services.camera.listFiles()).toEqual([]));
    expect(app.api.getRequests('POST /media')).toEqual([]);
  });
});

describe('the live view', () => {
  it('stops while the app is in the background', async () => {
    const app = await renderCamera();

    app.setAppState('background');

    expect(screen.getByTestId('camera-view', { includeHiddenElements: true })).toHaveProp(
      'isActive',
      false,
    );
  });

  it('is not rendered before screenshot protection is confirmed', async () => {
    const app = await renderSelfieScreen();
    app.services.screenCapture.preventCapture.mockReturnValue(new Promise(() => {}));

    await openCamera();

    await screen.findByText('Look at the camera');
    expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
  });

  it('is not rendered when screenshot protection fails', async () => {
    const app = await renderSelfieScreen();
    app.services.screenCapture.preventCapture.mockRejectedValue(new Error('No window'));

    await openCamera();

    await screen.findByText('Camera hidden for now');
    expect(screen.queryByTestId('camera-view')).not.toBeOnTheScreen();
  });
});
