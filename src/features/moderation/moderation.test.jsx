import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createQueueItem, SUSPENSION } from '../../../test/fixtures/moderation.js';
import { pressTwice } from '../../../test/pressTwice.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { renderModeration, scriptClaims } from '../../../test/renderModeration.js';

const CLAIM_ROUTE = 'POST /moderation/photos/claim';
const DECISION_ROUTE = 'POST /moderation/photos/item-1/decision';
const NOTE_LABEL = 'Note to the member (optional)';
const FIRST_PHOTO = createQueueItem('photos');
const NEXT_PHOTO = createQueueItem('photos', {
  id: 'item-2',
  userId: 'ines',
  member: { firstName: 'Inès' },
});

const findNextItem = () => screen.findByRole('heading', { name: 'Inès, 29 · Lille' });
const getBodies = (app, route) => app.api.getRequests(route).map(request => request.body);

async function openModeration(responses) {
  const app = await renderModeration({
    [CLAIM_ROUTE]: scriptClaims([FIRST_PHOTO], [NEXT_PHOTO]),
    [DECISION_ROUTE]: {},
    ...responses,
  });
  await screen.findByText('Nour, 29 · Lille');
  return app;
}

describe('Moderation queue', () => {
  it('shows the count of each queue that has items', async () => {
    await openModeration();

    await screen.findByText('Photos 2');
    expect(screen.getByText('Selfies')).toBeOnTheScreen();
    expect(screen.getByText('Reports 999+')).toBeOnTheScreen();
  });

  it('sends one decision for a double tap on Approve, and shows the next member', async () => {
    const app = await openModeration();

    await pressTwice('Approve');

    await findNextItem();
    expect(getBodies(app, DECISION_ROUTE)).toEqual([{ decision: 'approve' }]);
  });

  it("continues with the member's item of another queue", async () => {
    const revision = createQueueItem('profiles', { id: 'item-3' });
    const revisionRoute = 'POST /moderation/profiles/item-3/decision';
    const app = await openModeration({
      [CLAIM_ROUTE]: scriptClaims([FIRST_PHOTO, revision], [revision], [NEXT_PHOTO]),
      [revisionRoute]: {},
    });
    await pressControl('Approve');
    await screen.findByLabelText('Photo 1, approved');

    await pressControl('Approve');

    await findNextItem();
    expect(getBodies(app, CLAIM_ROUTE)[1]).toEqual({ skippedUserIds: [], currentUserId: 'nour' });
    expect(getBodies(app, revisionRoute)).toEqual([{ decision: 'approve' }]);
  });

  it('sends one rejection for a double tap on its reason', async () => {
    const app = await openModeration();

    await pressControl('Reject');
    await pressTwice('Face not visible');

    await findNextItem();
    expect(getBodies(app, DECISION_ROUTE)).toEqual([
      { decision: 'reject', reason: 'no_face', note: null },
    ]);
  });

  it('keeps a typed note when its sheet is closed', async () => {
    const app = await openModeration();
    await pressControl('Reject');
    fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), 'Stock photo');
    await pressControl('Close');

    await pressControl('Suspend user');
    await pressControl('Scam');

    await findNextItem();
    expect(getBodies(app, DECISION_ROUTE)).toEqual([
      { decision: 'suspend', reason: 'scam', note: 'Stock photo' },
    ]);
  });

  it('retries a failed rejection with the note that is on screen', async () => {
    const app = await openModeration({ [DECISION_ROUTE]: createErrorBody('internal_error') });
    await pressControl('Reject');
    await pressControl('Face not visible');
    await screen.findByRole('button', { name: 'Retry' });
    app.api.setResponse(DECISION_ROUTE, {});
    await waitFor(() => expect(screen.getByLabelText(NOTE_LABEL)).toBeEnabled());
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Too dark');

    await pressControl('Retry');

    await findNextItem();
    expect(getBodies(app, DECISION_ROUTE)[1]).toMatchObject({
      reason: 'no_face',
      note: 'Too dark',
    });
  });

  it('shows the next item and a toast after a 409', async () => {
    await openModeration({ [DECISION_ROUTE]: createErrorBody('already_decided') });

    await pressControl('Approve');

    expect(await screen.findByText(/already reviewed/)).toBeOnTheScreen();
    expect(await findNextItem()).toBeOnTheScreen();
  });

  it('accepts another decision on an item that is claimed again', async () => {
    await openModeration({ [CLAIM_ROUTE]: scriptClaims([FIRST_PHOTO], [FIRST_PHOTO]) });

    await pressControl('Approve');

    await screen.findByLabelText('Photo 1, approved');
    expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
  });

  it('retries a claim that fails after a decision, without repeating the decision', async () => {
    const app = await openModeration();
    app.api.setResponse(CLAIM_ROUTE, createErrorBody('internal_error'));
    await pressControl('Approve');
    await screen.findByRole('button', { name: 'Retry' });
    app.api.setResponse(CLAIM_ROUTE, { items: [NEXT_PHOTO] });

    await pressControl('Retry');

    await findNextItem();
    expect(getBodies(app, DECISION_ROUTE)).toHaveLength(1);
  });

  it('leaves out skipped members until the moderator asks for them', async () => {
    const app = await openModeration({
      [CLAIM_ROUTE]: scriptClaims([FIRST_PHOTO], [], [NEXT_PHOTO]),
    });

    await pressControl('Skip');
    await pressControl('Review skipped members');

    await findNextItem();
    expect(getBodies(app, CLAIM_ROUTE).map(body => body.skippedUserIds)).toEqual([
      [],
      ['nour'],
      [],
    ]);
  });

  it('shows that other moderators have leased the remaining items', async () => {
    await renderModeration({ [CLAIM_ROUTE]: { items: [] } });

    expect(await screen.findByText('Your team has the rest')).toBeOnTheScreen();
  });

  it('releases the lease when the moderator leaves', async () => {
    const app = await openModeration();

    await pressControl('Back');

    await waitFor(() => expect(app.api.getRequests('DELETE /moderation/lease')).toHaveLength(1));
  });

  it('disables decisions offline', async () => {
    const app = await openModeration();

    await app.setOnline(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled());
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
