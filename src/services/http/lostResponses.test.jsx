import { screen, waitFor } from '@testing-library/react-native';
import {
  createDelayedResponse,
  createErrorBody,
  withholdResponse,
} from '../../../test/createFakeApi.js';
import { createAccount, USER_ID } from '../../../test/fixtures/account.js';
import { createMatch, MATCH_ID, MATCHED_USER_ID } from '../../../test/fixtures/chat.js';
import { createQuota, createSwipeResponse } from '../../../test/fixtures/discovery.js';
import {
  CHAT_GUARDIAN,
  createGuardian,
  GUARDIANSHIP,
  GUARDIANSHIP_ID,
  INVITATION,
} from '../../../test/fixtures/guardian.js';
import { waitForRequestBody } from '../../../test/formActions.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { renderChat } from '../../../test/renderChat.js';
import { renderDiscover } from '../../../test/renderDiscover.js';
import { emitAccountChange } from '../../../test/renderMyProfile.js';
import { APPROVED_PHOTO, PENDING_PHOTO } from '../../../test/renderPhotoEditor.js';

// Shorter than a toast's duration, so that an expired toast cannot pass a test.
const RESULT_TIMEOUT_MS = 3000;
const TRANSIENT_ERROR = createErrorBody('service_unavailable');
const STORED_LIKE = createSwipeResponse({ action: 'like' });
const PROFILE_TAB = [/^Profile/, 'tab'];
const GUARDIAN = createGuardian();
const GUARDIAN_USER = { status: 'onboarding', isGuardian: true };

// Each of `controls` is the name of a button, or `[name, role]`.
const ACCOUNT_CASES = [
  {
    route: 'PATCH /me',
    controls: [PROFILE_TAB, /^Privacy/, ['Only people I like', 'radio']],
    storedParts: { user: { isIncognito: true } },
  },
  {
    route: 'PUT /me/guardian',
    initialParts: { guardian: GUARDIAN },
    controls: [PROFILE_TAB, 'My wali', [/^Add to every new match/, 'switch']],
    storedParts: { guardian: createGuardian({ isAddedToNewMatches: true }) },
  },
  {
    route: 'DELETE /me/guardian',
    initialParts: { guardian: GUARDIAN },
    controls: [PROFILE_TAB, 'My wali', /^Remove /, 'Remove'],
    storedParts: { guardian: null },
  },
  {
    route: 'DELETE /me/guardian/invitation',
    initialParts: {
      guardian: createGuardian({ guardianship: null, invitationExpiresAt: INVITATION.expiresAt }),
    },
    controls: [PROFILE_TAB, 'My wali', /^Cancel /],
    storedParts: { guardian: createGuardian({ guardianship: null }) },
  },
  {
    route: 'POST /me/guardian/confirmation',
    initialParts: {
      guardian: createGuardian({ guardianship: { ...GUARDIAN.guardianship, isConfirmed: false } }),
    },
    controls: [PROFILE_TAB, 'My wali', 'Yes, confirm'],
    storedParts: { guardian: GUARDIAN },
  },
  {
    route: `DELETE /guardianships/${GUARDIANSHIP_ID}`,
    initialParts: { user: GUARDIAN_USER, guardianships: [GUARDIANSHIP] },
    controls: ['Settings', 'Stop being Salma’s wali', 'Leave'],
    storedParts: { user: GUARDIAN_USER },
  },
  {
    route: 'PUT /me/photos/order',
    initialParts: { photos: [APPROVED_PHOTO, PENDING_PHOTO] },
    controls: [PROFILE_TAB, /^Photo 1/, 'Photo 2, Pending', 'Move earlier'],
    storedParts: { photos: [PENDING_PHOTO, APPROVED_PHOTO] },
  },
  {
    route: 'DELETE /me/photos/pending',
    initialParts: { photos: [APPROVED_PHOTO, PENDING_PHOTO] },
    controls: [PROFILE_TAB, /^Photo 1/, 'Photo 2, Pending', 'Remove photo', 'Remove'],
    storedParts: { photos: [APPROVED_PHOTO] },
  },
  {
    route: 'DELETE /me/profile/revision',
    initialParts: { profile: { revisionStatus: 'pending', unpublishedFields: ['bio'] } },
    controls: [PROFILE_TAB, 'Edit profile', 'Restore previous version', 'Restore'],
    storedParts: { profile: { revisionStatus: null } },
  },
  {
    route: 'POST /me/profile/revision',
    initialParts: {
      profile: {
        revisionStatus: 'rejected',
        unpublishedFields: ['bio'],
        rejectReason: 'contact_details',
      },
    },
    controls: [PROFILE_TAB, /^Edit profile/, 'Send again as it is', 'Send for review'],
    storedParts: { profile: { revisionStatus: 'pending' } },
  },
  {
    route: 'PATCH /me/profile',
    initialParts: { user: { status: 'onboarding' }, profile: { city: null, lat: null, lng: null } },
    controls: ['Use my location'],
    storedParts: { user: { status: 'onboarding' } },
  },
  {
    route: 'PATCH /me/preferences',
    controls: [/^Within/],
    storedParts: { preferences: { maxDistanceKm: 100 } },
  },
];

const REMOVAL_CASES = [
  {
    route: `DELETE /matches/${MATCH_ID}`,
    controls: ['Chat options', 'Unmatch', [/^No message/, 'radio'], 'Unmatch'],
    event: ['match:ended', { matchId: MATCH_ID, userId: MATCHED_USER_ID }],
    expectedText: 'You’re no longer matched.',
  },
  {
    route: 'POST /reports',
    controls: ['Chat options', 'Report', 'Harassment'],
    event: ['member:hidden', { userId: MATCHED_USER_ID, cause: 'report' }],
    expectedText: 'Thank you for telling us',
  },
];

const EVENT_CASES = [
  ...REMOVAL_CASES,
  {
    route: `PUT /matches/${MATCH_ID}/photo-access`,
    controls: ['Chat options', 'Hide my photos', 'Hide'],
    event: ['match:updated', { match: createMatch({ isPhotoAccessGranted: false }) }],
    expectedText: 'Your photos are hidden from Salma.',
  },
  {
    route: `PUT /matches/${MATCH_ID}/guardian`,
    controls: ['Chat options', 'Add my wali', 'Add'],
    event: [
      'match:updated',
      { match: createMatch({ guardians: [{ ...CHAT_GUARDIAN, memberId: USER_ID }] }) },
    ],
    expectedText: 'Your father can read this chat',
  },
  {
    route: 'PUT /swipes/salma',
    renderScreen: renderDiscover,
    controls: ['Like', /^Undo/],
    event: ['swipe:changed', { userId: 'salma', action: 'pass', quota: createQuota() }],
    expectedText: 'Your like for Salma is withdrawn.',
  },
];

function countErrors() {
  return screen.queryAllByText(/briefly unavailable/, { includeHiddenElements: true }).length;
}

async function pressControls(controls) {
  for (const control of controls) {
    await pressControl(...[control].flat());
  }
}

describe('a stored call whose response is lost', () => {
  it.each(ACCOUNT_CASES)('has no error once the account shows $route', async testCase => {
    const { route, initialParts, controls, storedParts } = testCase;
    const app = await renderApp({
      account: createAccount(initialParts),
      services: { location: { findPosition: async () => ({ lat: 45.75, lng: 4.85 }) } },
      responses: {
        'POST /discovery/count': { candidateCount: 6 },
        [route]: TRANSIENT_ERROR,
      },
    });
    await pressControls(controls);
    await waitFor(() => expect(countErrors()).toBe(1));

    await emitAccountChange(app, createAccount(storedParts));

    await waitFor(() => expect(countErrors()).toBe(0), { timeout: RESULT_TIMEOUT_MS });
  });

  it.each(EVENT_CASES)('succeeds when the event of $route follows the error', async testCase => {
    const { route, renderScreen = renderChat, controls, event, expectedText } = testCase;
    const account = createAccount({ guardian: GUARDIAN });
    const responses = { 'POST /swipes': STORED_LIKE, [route]: TRANSIENT_ERROR };
    const app = await renderScreen({ account, responses });
    await app.waitForSocket();
    await pressControls(controls);
    await waitFor(() => expect(countErrors()).toBe(1));
    // The scripted list would revert the event's change.
    app.api.setResponse('GET /matches', withholdResponse);

    app.sockets.emitEvent(...event);

    await screen.findByText(expectedText, {}, { timeout: RESULT_TIMEOUT_MS });
    expect([countErrors(), app.api.getRequests(route).length]).toEqual([0, 1]);
  });

  it.each(REMOVAL_CASES)('succeeds when the event of $route precedes the error', async testCase => {
    const { route, controls, event, expectedText } = testCase;
    const { script, sendResponse } = createDelayedResponse();
    const app = await renderChat({ responses: { [route]: script } });
    await pressControls(controls);
    await waitForRequestBody(app, route);
    app.sockets.emitEvent(...event);
    await waitFor(() =>
      expect(
        screen.queryAllByLabelText('Your message', { includeHiddenElements: true }).length,
      ).toBe(0),
    );

    sendResponse(TRANSIENT_ERROR);

    await screen.findByText(expectedText, {}, { timeout: RESULT_TIMEOUT_MS });
    expect(countErrors()).toBe(0);
  });
});
