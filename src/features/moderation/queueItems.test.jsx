import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../test/fixtures/account.js';
import {
  createQueueItem,
  HIDDEN_PROFILE,
  MODERATED_VALUES,
  OWN_DECISION,
} from '../../../test/fixtures/moderation.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { renderModeration, scriptClaims } from '../../../test/renderModeration.js';
import { describeHistory } from './describeHistory.js';
import { formatWaitingTime } from './formatWaitingTime.js';
import { getDecisionOptions } from './getDecisionOptions.js';
import { listReviewSteps } from './listReviewSteps.js';

const EDITED_VALUES = {
  ...MODERATED_VALUES,
  bio: 'insta: nour.b',
  prompts: [{ promptId: 'daily_faith', answer: 'Fajr by the river' }],
};

async function openItem(queue, overrides) {
  const app = await renderModeration({
    [`POST /moderation/${queue}/claim`]: scriptClaims([createQueueItem(queue, overrides)]),
  });
  await pressControl(new RegExp(`^${queue}`, 'i'), 'tab');
  return app;
}

describe('Queue item', () => {
  it('shows the old and the new text of an edit, with its prompts', async () => {
    await openItem('profiles', { submitted: EDITED_VALUES });

    expect(await screen.findByLabelText('Before, Close to my family.')).toBeOnTheScreen();
    expect(screen.getByLabelText('After, insta: nour.b')).toBeOnTheScreen();
    expect(screen.getByLabelText('After, Fajr by the river')).toBeOnTheScreen();
  });

  it('sends the fields that the moderator names', async () => {
    const app = await openItem('profiles', { submitted: EDITED_VALUES });
    await pressControl('Reject');

    await pressControl('About me', 'checkbox');
    await pressControl('Contact details');

    const getRequests = () => app.api.getRequests('POST /moderation/profiles/item-1/decision');
    await waitFor(() => expect(getRequests()[0].body.rejectedFields).toEqual(['bio']));
  });

  it('shows the reason, photos and selfie of a hidden profile', async () => {
    await openItem('profiles', { hiddenProfile: HIDDEN_PROFILE });

    expect(await screen.findByText(/Not the same person.+Photos.+own photos/s)).toBeOnTheScreen();
    expect(screen.getByText('Photo 1, unchanged')).toBeOnTheScreen();
    expect(screen.getByText('Verified selfie')).toBeOnTheScreen();
  });

  it.each([
    ['0.71, needs review', {}],
    ['Copy of a profile photo', { faceMatchScore: null, failedChecks: ['copied_photo'] }],
    ['Declined by the member', { faceMatchScore: null, allowsFaceMatching: false }],
    [/^Approving this makes Nour visible/, { publishesMember: true }],
  ])('explains a selfie with "%s"', async (expectedText, overrides) => {
    await openItem('selfies', overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names what each button does to a reported message', async () => {
    await openItem('reports', { context: 'message', refId: 'message-2' });

    expect(await screen.findByRole('button', { name: 'Keep message' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove message' })).toBeOnTheScreen();
  });
});

describe('A member', () => {
  it('reads the note on a removed message in Settings', async () => {
    const decision = { ...OWN_DECISION, contentType: 'message', note: 'No insults' };
    await renderApp({
      responses: { 'GET /me/moderation-decisions': { decisions: [decision], nextCursor: null } },
    });
    await pressControl('Profile', 'tab');
    await pressControl('Settings');

    await pressControl('Moderation decisions');

    expect(await screen.findByRole('heading', { name: 'Message removed' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Moderator’s note, No insults')).toBeOnTheScreen();
  });

  it('sees a request to correct the photos of a hidden profile', async () => {
    const profile = {
      moderation: 'rejected',
      isHiddenByModerator: true,
      rejectReason: 'identity_mismatch',
      rejectedFields: ['photos'],
    };
    await renderApp({ account: createAccount({ profile }) });

    await pressControl('Profile', 'tab');

    expect(await screen.findByText(/To correct: Photos\.\sChange your photos/)).toBeOnTheScreen();
  });
});

describe('getDecisionOptions', () => {
  it('offers only the changed answers of an edit', () => {
    const { reject } = getDecisionOptions(
      createQueueItem('profiles', { submitted: EDITED_VALUES }),
    );

    expect(reject.fields).toEqual(['bio', 'prompts.daily_faith']);
  });

  it('selects the photos of a profile that is reported as fake', () => {
    const { reject } = getDecisionOptions(createQueueItem('reports', { reason: 'fake' }));

    expect(reject.selectedFields).toEqual(['photos']);
  });
});

describe('listReviewSteps', () => {
  const describeSteps = steps => steps.map(({ queue, status }) => `${queue} ${status}`);

  it('lists earlier approvals, decided items and open items', () => {
    const photo = createQueueItem('photos', { member: { approvedQueues: ['profiles'] } });
    const selfie = { ...createQueueItem('selfies'), decision: 'reject' };

    expect(describeSteps(listReviewSteps([selfie], [photo, photo]))).toEqual([
      'profiles approved',
      'selfies rejected',
      'photos current',
      'photos waiting',
    ]);
  });

  it('lists no earlier approval beside a report', () => {
    const steps = listReviewSteps([], [createQueueItem('reports')]);

    expect(describeSteps(steps)).toEqual(['reports current']);
  });
});

describe('describeHistory', () => {
  it('excludes the current report', () => {
    const member = { reportCount: 3, upheldReportCount: 1, hasEarlierAccount: true };

    expect(describeHistory(createQueueItem('reports', { member }))).toBe(
      '2 other reports · 1 upheld report · Had an earlier account',
    );
  });

  it('does not count a current suspension as an earlier one', () => {
    const member = { status: 'suspended', reportCount: 1, suspensionCount: 2 };

    expect(describeHistory(createQueueItem('reports', { member }))).toBe('1 earlier suspension');
  });
});

describe('formatWaitingTime', () => {
  it.each([
    [-5000, 'Just arrived'],
    [60_000, 'Waiting 1 min'],
    [7_199_999, 'Waiting 1 h'],
    [172_800_000, 'Waiting 2 d'],
  ])('formats %d ms as "%s"', (elapsedMs, expectedText) => {
    expect(formatWaitingTime(elapsedMs)).toBe(expectedText);
  });
});
