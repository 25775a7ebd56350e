import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccount, createOwnPhoto } from '../../test/fixtures/account.js';
import { createMessage } from '../../test/fixtures/chat.js';
import { createDiscoveryPage, createProfile } from '../../test/fixtures/discovery.js';
import { createNotification } from '../../test/fixtures/notifications.js';
import { READY_EXPORT } from '../../test/fixtures/settings.js';
import { pressControl, renderApp } from '../../test/renderApp.jsx';
import { renderChat } from '../../test/renderChat.js';
import { i18n } from '../i18n/i18n.js';
import { translateError } from '../i18n/translateError.js';
import { convertAxiosError } from '../services/http/RequestError.js';
import { getNotificationText } from '@wiama/common/notificationTexts.js';

const UNKNOWN = 'future_value';
const UNKNOWN_PATTERN = new RegExp(UNKNOWN);

function expectNoRawValueOrError(app) {
  expect(screen.queryAllByText(UNKNOWN_PATTERN).length).toBe(0);
  expect(screen.queryAllByLabelText(UNKNOWN_PATTERN).length).toBe(0);
  expect(app.services.crashReporter.recordError).not.toHaveBeenCalled();
}

describe('a notification of an unknown type', () => {
  // The known notification that follows shows when the unknown one has been handled.
  async function deliverNotifications() {
    const app = await renderApp();
    await app.waitForSocket();
    app.sockets.emitEvent('notification:new', createNotification({ id: 'unknown', type: UNKNOWN }));
    app.sockets.emitEvent('notification:new', createNotification({ id: 'known' }));
    await waitFor(() =>
      expect(app.api.getRequests('PUT /notifications/known/seen')).toHaveLength(1),
    );
    return app;
  }

  it('is not displayed', async () => {
    const app = await deliverNotifications();

    expect(app.services.push.store.getState().notifications).toMatchObject([{ id: 'known' }]);
    expectNoRawValueOrError(app);
  });

  it('is not marked seen', async () => {
    const app = await deliverNotifications();

    expect(app.api.getRequests('PUT /notifications/unknown/seen')).toEqual([]);
  });

  it('opens no screen when the system displayed it and the member presses it', async () => {
    const app = await deliverNotifications();

    act(() => app.services.push.pressNotification({ id: 'unknown', data: { type: UNKNOWN } }));

    expect(screen.getByRole('tab', { name: 'Discover', selected: true })).toBeTruthy();
  });
});

describe('an unknown value', () => {
  it("is a notification's general reason", () => {
    const { body } = getNotificationText({ type: 'photo_rejected', reason: UNKNOWN }, 'en');

    expect(body).toBe('Reason: Against the community guidelines');
  });

  it.each([
    [`options.moderationReason.${UNKNOWN}`, 'Contraire à la Charte'],
    [`options.prayer.${UNKNOWN}`, 'Autre'],
    [`moderation.labels.${UNKNOWN}`, 'Autre'],
    [`verification.directions.${UNKNOWN}`, 'sur le côté'],
  ])('translates %s as %s', (key, expectedText) => {
    expect(i18n.t(key, { lng: 'fr' })).toBe(expectedText);
  });

  it("is hidden in the member's own account", async () => {
    const profile = { verification: UNKNOWN, moderation: UNKNOWN, revisionStatus: UNKNOWN };
    const app = await renderApp({
      account: createAccount({
        user: { status: UNKNOWN, role: UNKNOWN },
        profile: { ...profile, prayer: UNKNOWN, unpublishedFields: ['bio', UNKNOWN] },
        photos: [
          createOwnPhoto({ moderation: UNKNOWN }),
          createOwnPhoto({ id: 'rejected', moderation: 'rejected', rejectReason: UNKNOWN }),
        ],
      }),
    });

    await pressControl(/^Profile/, 'tab');
    await screen.findByText(/^Yusuf, /);
    expectNoRawValueOrError(app);

    await pressControl(new RegExp(`^${i18n.t('profile.menu.edit')}`));
    await screen.findByText('Update Wiama to see the status of your changes.');
    expectNoRawValueOrError(app);
  });

  it("is hidden in another member's profile", async () => {
    const profile = createProfile({
      prayer: UNKNOWN,
      education: UNKNOWN,
      priorities: [UNKNOWN],
      languages: [UNKNOWN],
      origins: [UNKNOWN],
      scoreBreakdown: [{ part: UNKNOWN, points: 90, maxPoints: 100 }],
    });
    const app = await renderApp({
      responses: {
        'GET /discovery': createDiscoveryPage([profile]),
        'GET /profiles/salma': profile,
      },
    });

    await pressControl(/^Salma, 27/);

    await screen.findByText('Other training');
    expectNoRawValueOrError(app);
  });

  it('is explained as the status of an export', async () => {
    const app = await renderApp({
      account: createAccount({ user: { status: 'suspended', suspensionReason: UNKNOWN } }),
      responses: { 'GET /me/export': { ...READY_EXPORT, status: UNKNOWN } },
    });

    await pressControl(i18n.t('settings.export.title'));

    await screen.findByText('Update Wiama to see the status of this export.');
    expectNoRawValueOrError(app);
  });

  it("leaves a message's body readable", async () => {
    const message = createMessage({ type: UNKNOWN, labels: [UNKNOWN], body: 'Salma sent a poll' });

    const app = await renderChat({ messages: [message] });

    expect(screen.getByText('Salma sent a poll')).toBeTruthy();
    expectNoRawValueOrError(app);
  });

  it('is skipped as the topic of an opening question', async () => {
    await renderChat({ match: { sharedPriorities: [UNKNOWN] } });

    expect(await screen.findByText(i18n.t('chat.openers.questions.relatives'))).toBeTruthy();
  });
});

describe('an unknown error code', () => {
  const convertResponse = status =>
    convertAxiosError({ response: { status, data: { error: { code: UNKNOWN } } } });

  it('has the general message', () => {
    expect(translateError({ code: UNKNOWN })).toBe(i18n.t('errors.unknown'));
  });

  it.each([
    [409, false],
    [429, true],
    [503, true],
  ])('with status %d has isTransient %s', (status, isTransient) => {
    expect(convertResponse(status).isTransient).toBe(isTransient);
  });
});
