import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../test/createFakeApi.js';
import { createAccount, CREDENTIALS } from '../../test/fixtures/account.js';
import { createMessage } from '../../test/fixtures/chat.js';
import {
  RELEASED_QUERY_CACHE,
  RELEASED_STORAGE_ENTRIES,
  RELEASED_USER_ID,
  restoreReleasedSqliteFile,
} from '../../test/releasedPhoneData.js';
import { pressControl, renderApp } from '../../test/renderApp.jsx';
import { i18n } from '../i18n/i18n.js';
import { upgradeQueryCache } from '../services/session/upgradeQueryCache.js';

const UNSENT_BODIES = ['J’en parle à ma famille ce soir', 'إن شاء الله 🤲'];

const t = i18n.getFixedT('fr');
const matchLabel = key => new RegExp(`^${t(key)}`);

/** Launches the app offline on what 1.0.0 left on the phone of Salma, who chose French. */
async function launchUpdatedApp() {
  const { createDatabaseAdapter } = restoreReleasedSqliteFile();
  const unavailable = createErrorBody('service_unavailable');
  const app = await renderApp({
    isSignedIn: false,
    isOnline: false,
    services: { createDatabaseAdapter },
    responses: { 'GET /me': unavailable, 'GET /matches': unavailable },
  });
  await AsyncStorage.multiSet(RELEASED_STORAGE_ENTRIES);
  await app.services.keychain.writeCredentials({ ...CREDENTIALS, userId: RELEASED_USER_ID });
  await app.restartApp();
  return app;
}

async function openChat() {
  await pressControl(matchLabel('common.tabs.Chats'), 'tab');
  await pressControl(/^Yusuf,/);
}

function listMissingFields(value, currentValue, fieldPath) {
  if (value === undefined) {
    return [fieldPath];
  }
  if (!value || !currentValue || typeof currentValue !== 'object') {
    return [];
  }
  if (Array.isArray(currentValue)) {
    return value.flatMap(item => listMissingFields(item, currentValue[0], fieldPath));
  }
  return Object.keys(currentValue).flatMap(key =>
    listMissingFields(value[key], currentValue[key], `${fieldPath}.${key}`),
  );
}

describe('the account that 1.0.0 cached', () => {
  it('gains every current field from ADDED_ACCOUNT_FIELDS', () => {
    const [{ state }] = upgradeQueryCache(RELEASED_QUERY_CACHE).clientState.queries;

    expect(listMissingFields(state.data, createAccount(), 'account')).toEqual([]);
  });

  it('is shown offline, in the stored language', async () => {
    await launchUpdatedApp();

    await pressControl(matchLabel('common.tabs.MyProfile'), 'tab');

    expect(await screen.findByText(/^Salma, \d+/)).toBeTruthy();
    expect(screen.getByText('Profil vérifié')).toBeTruthy();
  });

  it.each([
    [matchLabel('profile.menu.edit'), 'Pédiatre'],
    [/^Photo 1/, t('photos.title')],
    [matchLabel('verification.menuLabel'), t('verification.verified.message')],
    [matchLabel('profile.menu.preview'), t('common.offlineTitle')],
    [matchLabel('settings.title'), t('settings.deletion.title')],
  ])('opens the screen behind %s offline', async (buttonName, expectedText) => {
    const app = await launchUpdatedApp();
    await pressControl(matchLabel('common.tabs.MyProfile'), 'tab');

    await pressControl(buttonName);

    expect(await screen.findAllByText(expectedText)).not.toEqual([]);
    expect(app.services.crashReporter.recordError).not.toHaveBeenCalled();
  });

  it('opens the filters offline', async () => {
    await launchUpdatedApp();

    await pressControl(/^Filtres/);

    expect(await screen.findByText(/100\skm/)).toBeTruthy();
  });
});

describe('the chat that 1.0.0 stored', () => {
  it('shows its received and unsent messages offline', async () => {
    await launchUpdatedApp();

    await openChat();

    for (const body of ['Assalamu alaikum', 'وعليكم السلام', ...UNSENT_BODIES]) {
      expect(await screen.findByText(body)).toBeTruthy();
    }
  });

  it('restores its draft', async () => {
    await launchUpdatedApp();

    await openChat();

    expect(await screen.findByDisplayValue('Est-ce que samedi')).toBeTruthy();
  });

  it('sends its pending queue once online', async () => {
    const { sockets, setOnline } = await launchUpdatedApp();
    sockets.setAck('message:send', payload => {
      const sequence = 4 + UNSENT_BODIES.indexOf(payload.body);
      return createMessage({ ...payload, senderId: RELEASED_USER_ID, sequence });
    });
    sockets.setAck('reaction:set', createErrorBody('not_found'));
    sockets.setAck('message:read', createErrorBody('not_found'));

    setOnline(true);

    await waitFor(() => expect(sockets.getPayloads('message:read')).toHaveLength(1));
    expect(sockets.getPayloads('message:send').map(({ body }) => body)).toEqual(UNSENT_BODIES);
    expect(sockets.getPayloads('reaction:set')).toMatchObject([{ emoji: '😊' }]);
  });
});
