import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { OPERATOR } from '../../../test/fixtures/settings.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { i18n } from '../../i18n/i18n.js';
import { LOCALES } from '@wiama/common/enums.js';

async function openPolicyBeforeSignIn(options) {
  await renderApp({
    isSignedIn: false,
    responses: { 'GET /legal/operator': OPERATOR },
    ...options,
  });
  await pressControl('Privacy', 'link');
}

async function openSettingsRow(rowName) {
  await renderApp();
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl(rowName);
}

describe('a legal document', () => {
  it('names the operator before sign-in', async () => {
    await openPolicyBeforeSignIn();

    expect(await screen.findByText('Wiama SAS')).toBeOnTheScreen();
  });

  it('opens a mail to the operator', async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openPolicyBeforeSignIn();

    await pressControl('Write to us, legal@wiama.example');

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:legal@wiama.example');
  });

  it('offers the support address offline', async () => {
    await openPolicyBeforeSignIn({ isOnline: false });

    expect(await screen.findByText('support@wiama.example')).toBeOnTheScreen();
  });
});

describe('the guidelines', () => {
  it('list what the child-safety standard forbids', async () => {
    await openSettingsRow('Community guidelines');

    expect(await screen.findByText('Grooming, sextortion and trafficking.')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('links to what stays after the purge', async () => {
    await openSettingsRow('Delete account');

    await pressControl('What is erased, and what stays', 'link');

    expect(await screen.findByText('What stays afterwards')).toBeOnTheScreen();
  });
});

describe.each(LOCALES)('the legal texts in %s', locale => {
  const t = i18n.getFixedT(locale);

  it.each([
    ['safety.report.reasons.underage', 'legal.child-safety.sections.childSafetyReporting.text'],
    ['settings.deletion.title', 'legal.account-deletion.sections.inApp.text'],
    ['settings.support.contact', 'legal.contact.inApp'],
  ])('quote the label %s', (labelKey, textKey) => {
    expect(t(textKey)).toContain(t(labelKey));
  });
});
