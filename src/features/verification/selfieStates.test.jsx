import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createChallenge } from '../../../test/fixtures/verification.js';
import { pressControl } from '../../../test/renderApp.jsx';
import {
  createAccountWithSelfie,
  openCamera,
  renderSelfieScreen,
} from '../../../test/selfieSteps.js';

const FRONT_PROMPT = 'Look at the camera';

async function openCameraWithPermission(status) {
  const app = await renderSelfieScreen();
  app.services.permissions.requestPermission.mockResolvedValueOnce(status);
  // Android's check reports a blocked permission as denied.
  app.services.permissions.checkPermission.mockResolvedValue('denied');
  await openCamera();
  return app;
}

async function emitSelfieChange(app, selfieOverrides) {
  await app.waitForSocket();
  app.api.setResponse('GET /me', createAccountWithSelfie(selfieOverrides));
  app.sockets.emitEvent('account:changed', {});
}

async function renderPendingSelfie() {
  const app = await renderSelfieScreen();
  await emitSelfieChange(app, { status: 'pending' });
  await screen.findByText('Verification pending');
  return app;
}

describe('consent to face matching', () => {
  it('must be given or refused before the camera opens', async () => {
    await renderSelfieScreen();

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Open the camera' })).toBeDisabled();
  });

  it('can be withdrawn', async () => {
    const app = await renderPendingSelfie();
    app.api.setResponse(
      'DELETE /me/face-matching-consent',
      createAccountWithSelfie({ allowsFaceMatching: false }),
    );
    await pressControl('Turn off face matching');

    await pressControl('Turn off');

    expect(await screen.findByText('Face matching is off')).toBeOnTheScreen();
  });

  it('is shown as withdrawn when only the response was lost', async () => {
    const app = await renderPendingSelfie();
    app.api.setResponse('DELETE /me/face-matching-consent', () => {
      app.api.setResponse('GET /me', createAccountWithSelfie({ allowsFaceMatching: false }));
      return createErrorBody('service_unavailable');
    });
    await pressControl('Turn off face matching');

    await pressControl('Turn off');

    expect(await screen.findByText('Face matching is off')).toBeOnTheScreen();
  });
});

describe('camera access', () => {
  it('can be requested again after a refusal', async () => {
    await openCameraWithPermission('denied');

    await pressControl('Allow the camera');

    expect(await screen.findByText(FRONT_PROMPT)).toBeOnTheScreen();
  });

  it.each(['denied', 'blocked'])('links to the system settings when %s', async status => {
    const app = await openCameraWithPermission(status);

    await pressControl('Open settings');

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('recovers when the member returns from allowing it in the settings', async () => {
    const app = await openCameraWithPermission('blocked');
    await screen.findByText('Camera access is off');
    app.setAppState('background');
    app.services.permissions.checkPermission.mockResolvedValue('granted');

    app.setAppState('active');

    expect(await screen.findByText(FRONT_PROMPT)).toBeOnTheScreen();
  });

  it('is reported as unavailable on a phone without a front camera', async () => {
    const app = await renderSelfieScreen();
    app.services.camera.hasFrontCamera.mockResolvedValue(false);

    await openCamera();

    expect(await screen.findByText('No front camera found')).toBeOnTheScreen();
  });

  it('is restored by Retry after a camera error', async () => {
    await openCameraWithPermission('granted');
    fireEvent(await screen.findByTestId('camera-view'), 'error', new Error('Camera in use'));

    await pressControl('Retry');

    expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
  });
});

describe('the challenge', () => {
  it('loads when the phone comes back online', async () => {
    const app = await renderSelfieScreen();
    app.setOnline(false);
    await openCamera();
    await screen.findByText('No connection');

    app.setOnline(true);

    expect(await screen.findByText(FRONT_PROMPT)).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const app = await renderSelfieScreen();
    app.api.setResponse('POST /me/selfie-challenge', createErrorBody('internal_error'));
    await openCamera();
    await screen.findByText('We couldn’t load this');
    app.api.setResponse('POST /me/selfie-challenge', createChallenge());

    await pressControl('Retry');

    expect(await screen.findByText(FRONT_PROMPT)).toBeOnTheScreen();
  });

  it('is replaced by an explanation at the daily attempt limit', async () => {
    const app = await renderSelfieScreen();
    app.api.setResponse('POST /me/selfie-challenge', createErrorBody('selfie_attempts_exceeded'));

    await openCamera();

    expect(await screen.findByText('That’s all for today')).toBeOnTheScreen();
  });
});

describe('a pending selfie', () => {
  it('opens Discover on Start discovering', async () => {
    await renderPendingSelfie();

    await pressControl('Start discovering');

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  it('opens the photo editor when no photo shows a face', async () => {
    const app = await renderPendingSelfie();
    await emitSelfieChange(app, { needsFacePhoto: true });

    await pressControl('Update my photos');

    expect(await screen.findByRole('heading', { name: 'My photos' })).toBeOnTheScreen();
  });

  it('changes to verified without a reload', async () => {
    const app = await renderPendingSelfie();

    await emitSelfieChange(app, { status: 'verified' });

    expect(await screen.findByRole('heading', { name: 'You’re verified' })).toBeOnTheScreen();
  });

  it("changes to rejected with the moderator's reason and note", async () => {
    const app = await renderPendingSelfie();

    await emitSelfieChange(app, {
      status: 'rejected',
      rejectReason: 'no_face',
      rejectNote: 'Too dark',
    });

    expect(await screen.findByText('Face not visible')).toBeOnTheScreen();
    expect(screen.getByText('Too dark')).toBeOnTheScreen();
  });

  it('asks for consent again at the retake after a rejection', async () => {
    const app = await renderPendingSelfie();
    await emitSelfieChange(app, { status: 'rejected', rejectReason: 'no_face' });

    await pressControl('Retake my selfie');

    expect(screen.getByRole('radio', { name: /^Automatic face matching/ })).not.toBeChecked();
  });
});
