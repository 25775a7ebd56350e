import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FORWARD_FACE, TURNED_FACE } from '../../../test/createFakeCamera.jsx';
import { createChallenge } from '../../../test/fixtures/verification.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  captureBothFrames,
  captureFaces,
  captureFrontFrame,
  openCamera,
  renderCamera,
  renderSelfieScreen,
} from '../../../test/selfieSteps.js';

describe('the on-device check', () => {
  it('shows the hijab guidance when gender is female', async () => {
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

  it('explains the restart when a capture fails in the background', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);
    app.services.faceDetector.detectFaces.mockImplementationOnce(async () => {
      app.setAppState('background');
      app.setAppState('active');
      throw new Error('The camera session was closed');
    });

    await pressControl('Take the photo');

    await screen.findByText('1 of 2');
    await screen.findByRole('button', { name: 'Take the photo', disabled: false });
    expect(screen.getByText('Let’s start again')).toBeOnTheScreen();
  });

  it('takes one frame for a double tap', async () => {
    const app = await renderCamera();
    app.services.faceDetector.detectFaces.mockResolvedValue([FORWARD_FACE]);
    const shutter = await screen.findByRole('button', { name: 'Take the photo', disabled: false });

    act(() => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    await screen.findByText('2 of 2');
    expect(app.services.camera.listFiles()).toEqual(['file:///frame-1.jpg']);
  });

  it('names the direction when the head has not turned', async () => {
    const app = await renderCamera();
    await captureFrontFrame(app);

    await captureFaces(app, [FORWARD_FACE]);

    expect(await screen.findByText(/further to your left/)).toBeOnTheScreen();
  });
});

describe('temporary files', () => {
  it('are deleted after the upload', async () => {
    const app = await renderCamera();

    await captureBothFrames(app);

    await screen.findByText('Verification pending');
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
