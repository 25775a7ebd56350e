import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import {
  createQueueItem,
  MODERATED_VALUES,
  QUEUE_COUNTS,
  SUSPENSION,
} from '../../../test/fixtures/moderation.js';
import { pressTwice } from '../../../test/pressTwice.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { formatElapsedTime } from './formatElapsedTime.js';

const DECISION_ROUTE = 'POST /moderation/photos/item-1/decision';
const NOTE_LABEL = 'Note to the member (optional)';
const FIRST_PHOTO = createQueueItem('photos');
const NEXT_PHOTO = createQueueItem('photos', {
  id: 'item-2',
  userId: 'ines',
  member: { firstName: 'Inès' },
});

const findNextItem = () => screen.findByRole('heading', { name: 'Inès, 29 · Lille' });
const getDecisions = app => app.api.getRequests(DECISION_ROUTE).map(request => request.body);

async function openModeration(responses) {
  const app = await renderApp({
    account: createAccount({ user: { role: 'moderator' } }),
    responses: {
      'GET /moderation/counts': QUEUE_COUNTS,
      'GET /moderation/photos': { items: [FIRST_PHOTO, NEXT_PHOTO], nextCursor: null },
      [DECISION_ROUTE]: {},
      ...responses,
    },
  });
  await pressControl('Profile', 'tab');
  await pressControl('Moderation');
  await screen.findByText('Nour, 29 · Lille');
  return app;
}

async function openItem(queue, overrides) {
  await openModeration({
    [`GET /moderation/${queue}`]: { items: [createQueueItem(queue, overrides)], nextCursor: null },
  });
  await pressControl(new RegExp(`^${queue}`, 'i'), 'tab');
}

describe('Moderation queue', () => {
  it('shows the count of each queue that has items', async () => {
    await openModeration();

    await screen.findByText('Photos 2');
    expect(screen.getByText('Selfies')).toBeOnTheScreen();
    expect(screen.getByText('Reports 999+')).toBeOnTheScreen();
  });

  it('approves in one tap, and shows the next item', async () => {
    const app = await openModeration();

    await pressControl('Approve');

    await findNextItem();
    expect(getDecisions(app)).toEqual([{ decision: 'approve' }]);
  });

  it('sends one decision for a double tap on Approve', async () => {
    const app = await openModeration();

    await pressTwice('Approve');

    await findNextItem();
    expect(getDecisions(app)).toEqual([{ decision: 'approve' }]);
  });

  it('rejects in two taps', async () => {
    const app = await openModeration();

    await pressControl('Reject');
    await pressControl('Face not visible');

    await findNextItem();
    expect(getDecisions(app)).toEqual([{ decision: 'reject', reason: 'no_face', note: null }]);
  });

  it('keeps a typed note when its sheet is closed', async () => {
    const app = await openModeration();
    await pressControl('Reject');
    fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), 'Stock photo');
    await pressControl('Close');

    await pressControl('Suspend user');
    await pressControl('Scam');

    await findNextItem();
    expect(getDecisions(app)).toEqual([
      { decision: 'suspend', reason: 'scam', note: 'Stock photo' },
    ]);
  });

  it("drops a suspended member's other photos", async () => {
    const items = [FIRST_PHOTO, createQueueItem('photos', { id: 'item-3' }), NEXT_PHOTO];
    await openModeration({ 'GET /moderation/photos': { items, nextCursor: null } });

    await pressControl('Suspend user');
    await pressControl('Scam');

    expect(await findNextItem()).toBeOnTheScreen();
  });

  it('shows the next item and a toast after a 409', async () => {
    await openModeration({ [DECISION_ROUTE]: createErrorBody('already_decided') });

    await pressControl('Approve');

    expect(await screen.findByText(/already reviewed/)).toBeOnTheScreen();
    expect(await findNextItem()).toBeOnTheScreen();
  });

  it('keeps the item when the decision fails', async () => {
    await openModeration({ [DECISION_ROUTE]: createErrorBody('internal_error') });

    await pressControl('Approve');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('Nour, 29 · Lille')).toBeOnTheScreen();
  });

  it('skips to an item of the next page', async () => {
    await openModeration({
      'GET /moderation/photos': ({ query }) =>
        query.cursor === 'page-2'
          ? { items: [NEXT_PHOTO], nextCursor: null }
          : { items: [FIRST_PHOTO], nextCursor: 'page-2' },
    });

    await pressControl('Skip');

    expect(await findNextItem()).toBeOnTheScreen();
  });

  it('disables decisions offline', async () => {
    const app = await openModeration();

    await app.setOnline(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled());
  });
});

describe('Queue item', () => {
  it('shows the old and the new text of an edit', async () => {
    await openItem('profiles', { submitted: { ...MODERATED_VALUES, bio: 'insta: nour.b' } });

    expect(await screen.findByLabelText('Before, Close to my family.')).toBeOnTheScreen();
    expect(screen.getByLabelText('After, insta: nour.b')).toBeOnTheScreen();
  });

  it.each([
    ['0.71, needs review', {}],
    ['Copy of a profile photo', { faceMatchScore: null, failedChecks: ['copied_photo'] }],
    ['Declined by the member', { faceMatchScore: null, allowsFaceMatching: false }],
  ])('explains a selfie with "%s"', async (expectedText, overrides) => {
    await openItem('selfies', overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names what each button does to a reported message', async () => {
    await openItem('reports', { context: 'message', refId: 'message-2' });

    expect(await screen.findByRole('button', { name: 'Keep message' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove message' })).toBeOnTheScreen();
  });

  it("excludes the current report from the member's history", async () => {
    await openItem('reports', { member: { reportCount: 3 } });

    expect(await screen.findByLabelText('Other reports, 2')).toBeOnTheScreen();
  });
});

describe('Suspended members', () => {
  it('reinstates a member after confirmation', async () => {
    await openModeration({
      'GET /moderation/suspensions': { suspensions: [SUSPENSION], nextCursor: null },
      'DELETE /moderation/suspensions/nour': {},
    });
    await pressControl('Suspended members');

    await pressControl('Reinstate Nour');
    await pressControl('Reinstate');

    expect(await screen.findByText('You reinstated Nour.')).toBeOnTheScreen();
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [-5000, 'Just now'],
    [60_000, '1 min ago'],
    [7_199_999, '1 h ago'],
    [172_800_000, '2 d ago'],
  ])('formats %d ms as "%s"', (elapsedMs, expectedText) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
  });
});
