import { defineScenes } from './support/defineScenes.js';

defineScenes({
  async 'Welcome and Sign-in'({ openApp, t, captureScreen }) {
    const page = await openApp();
    const signInButton = page.getByRole('button', { name: t('auth.welcome.signIn') });
    await signInButton.waitFor();
    await captureScreen(page, 'welcome');

    await signInButton.click();
    await page.getByText(t('auth.signIn.title')).waitFor();
    await captureScreen(page, 'sign-in');

    await page.getByRole('button', { name: t('auth.signIn.submit') }).click();
    await page.getByRole('button', { name: /^Refuse/ }).click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'sign-in-refused');
  },

  async 'Sign-in offline'({ openApp, t, captureScreen }) {
    const page = await openApp();
    await page.getByRole('button', { name: t('auth.welcome.signIn') }).click();
    await page.context().setOffline(true);
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'sign-in-offline');
  },
});
