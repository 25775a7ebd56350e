import { startAppServices } from '../src/startAppServices.js';
import { createTestServices } from './createTestServices.js';
import { fakeAppState } from './fakeAppState.js';
import { CREDENTIALS } from './fixtures/account.js';
import { createMatch, createMatchPage, MATCHED_USER_ID } from './fixtures/chat.js';
import { createProfile } from './fixtures/discovery.js';
import { renderApp } from './renderApp.jsx';
import { startFakeServer } from './startFakeServer.js';

function createTaskControls({ api, services }) {
  const displayNotification = jest.spyOn(services.push, 'displayNotification');
  return {
    /** Runs the task while the server lists `notifications`, or else its current script. */
    runTask(notifications) {
      if (notifications) {
        api.setResponse('GET /notifications', { notifications });
      }
      return services.backgroundFetch.runTask();
    },
    listDisplayedTitles: () => displayNotification.mock.calls.map(([{ title }]) => title),
    listVisibleNotifications: () => services.push.store.getState().notifications,
  };
}

/** Starts the entry point without a React tree, as Android does for a headless task. */
export async function startClosedApp(responses, credentials = CREDENTIALS) {
  fakeAppState.setAppState('background');
  const server = await startFakeServer(responses);
  const adapters = createTestServices({ apiUrl: server.url, credentials, isOnline: true });
  const app = { ...server, services: startAppServices(adapters) };
  return { ...app, ...createTaskControls(app) };
}

/** Renders the app of a member with one match, and waits for its socket. */
export async function renderConnectedApp() {
  const app = await renderApp({
    responses: {
      'GET /matches': createMatchPage([createMatch()]),
      [`GET /profiles/${MATCHED_USER_ID}`]: createProfile({ userId: MATCHED_USER_ID }),
    },
  });
  await app.waitForSocket();
  return { ...app, ...createTaskControls(app) };
}
