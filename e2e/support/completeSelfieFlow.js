import { pressButton } from './pageActions.js';

/** Consents to face matching on the step after the introduction, and opens the camera. */
export async function openSelfieCamera(page, t) {
  await page
    .getByRole('radio', { name: t('verification.reviewMethod.faceMatching.label') })
    .click();
  await pressButton(page, t('verification.reviewMethod.submit'));
}

export function pressShutter(page, t) {
  return page
    .getByRole('button', { name: t('verification.capture.shutter'), disabled: false })
    .click();
}

export async function captureFrontFrame(page, t) {
  await pressShutter(page, t);
  await page.getByTestId(/^selfie-prompt-turn_/).waitFor();
}

export async function captureBothFrames(page, t) {
  await captureFrontFrame(page, t);
  await pressShutter(page, t);
}

/** Goes from the Selfie introduction to Discover, and leaves a pending selfie. */
export async function completeSelfieFlow(page, t) {
  await page.getByText(t('verification.introduction.message')).waitFor();
  await pressButton(page, t('common.continue'));
  await openSelfieCamera(page, t);
  await captureBothFrames(page, t);
  await pressButton(page, t('verification.openDiscover'));
}
