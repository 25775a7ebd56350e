import { screen } from '@testing-library/react-native';
import { createFakeCamera, FORWARD_FACE, TURNED_FACE } from './createFakeCamera.jsx';
import { createAccount } from './fixtures/account.js';
import { createChallenge, createSelfie, SELFIE_UPLOAD_RESPONSE } from './fixtures/verification.js';
import { pressControl, renderApp } from './renderApp.jsx';

/** The body of GET /me for a member whose selfie has `selfieOverrides`. */
export function createAccountWithSelfie(selfieOverrides) {
  const selfie = createSelfie(selfieOverrides);
  return createAccount({ profile: { verification: selfie.status }, selfie });
}

/** Renders the app on the Selfie introduction, for a member with the `profile` overrides. */
export function renderSelfieScreen({ profile, responses } = {}) {
  return renderApp({
    account: createAccount({ profile: { verification: 'none', ...profile } }),
    services: createFakeCamera(),
    responses: {
      'POST /me/selfie-challenge': createChallenge(),
      'POST /media': SELFIE_UPLOAD_RESPONSE,
      ...responses,
    },
  });
}

export async function openCamera(reviewMethodName = /^Automatic face matching/) {
  await pressControl('Continue');
  await pressControl(reviewMethodName, 'radio');
  await pressControl('Open the camera');
}

export async function renderCamera(options) {
  const app = await renderSelfieScreen(options);
  await openCamera();
  await screen.findByTestId('camera-view');
  return app;
}

/** Presses the shutter, and has the detector resolve to `faces`. */
export async function captureFaces(app, faces) {
  app.services.faceDetector.detectFaces.mockResolvedValueOnce(faces);
  await pressControl('Take the photo');
}

export async function captureFrontFrame(app) {
  await captureFaces(app, [FORWARD_FACE]);
  await screen.findByText('2 of 2');
}

export async function captureBothFrames(app) {
  await captureFrontFrame(app);
  await captureFaces(app, [TURNED_FACE]);
}
