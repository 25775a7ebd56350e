import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import {
  createEvidenceMessage,
  createQueueItem,
  SUSPENSION,
} from '../../../test/fixtures/moderation.js';
import { pressControl } from '../../../test/renderApp.jsx';
import { openModerationQueue, renderPrivateApp } from '../../../test/renderPrivateApp.js';

const MESSAGES_ROUTE = 'GET /moderation/reports/item-1/messages';

async function openReport({ snapshot, ...fields }, responses) {
  const defaultItem = createQueueItem('reports', fields);
  const item = { ...defaultItem, snapshot: { ...defaultItem.snapshot, ...snapshot } };
  await renderPrivateApp({
    responses: { 'POST /moderation/reports/claim': { items: [item] }, ...responses },
  });
  await openModerationQueue('Reports');
  await screen.findByText('Scam');
}

describe('A report', () => {
  it('shows the text of a removed message, marked as removed', async () => {
    await openReport({ snapshot: { messages: [createEvidenceMessage(1, { isRemoved: true })] } });

    expect(screen.getByLabelText('Nour · Removed, Message 1')).toBeOnTheScreen();
  });

  it('counts the messages between two excerpts', async () => {
    await openReport({ snapshot: { messages: [1, 9].map(index => createEvidenceMessage(index)) } });

    expect(screen.getByText('7 messages not shown')).toBeOnTheScreen();
  });

  it('states how many messages the decision covers', async () => {
    await openReport({ context: 'message', refId: 'message-2', reportedMessageCount: 1200 });

    expect(screen.getByText('One of 1,200 messages that your decision covers')).toBeOnTheScreen();
  });

  it('states that its photo was deleted', async () => {
    await openReport({ context: 'photo', refId: null });

    expect(screen.getByText('The reported photo is no longer available.')).toBeOnTheScreen();
  });

  it('states that it was reopened', async () => {
    await openReport({ earlierOutcome: 'dismissed' });

    expect(screen.getByText(/^Reopened: .* dismissed\.$/)).toBeOnTheScreen();
  });

  it('pages back through the whole chat', async () => {
    const lastPage = { messages: [createEvidenceMessage(80)], nextCursor: 'earlier' };
    const firstPage = {
      messages: [createEvidenceMessage(1, { body: 'A threat' })],
      nextCursor: null,
    };
    await openReport(
      { messageCount: 80 },
      { [MESSAGES_ROUTE]: ({ query }) => (query.cursor === 'earlier' ? firstPage : lastPage) },
    );
    await pressControl('Read all 80 messages');

    fireEvent(await screen.findByTestId('report-chat'), 'endReached');

    expect(await screen.findByText('A threat')).toBeOnTheScreen();
  });
});

describe('Reinstating a member who is no longer suspended', () => {
  it('closes the sheet and removes the row', async () => {
    await renderPrivateApp({
      responses: {
        'GET /moderation/suspensions': { suspensions: [SUSPENSION], nextCursor: null },
        'DELETE /moderation/suspensions/nour': createErrorBody('not_found'),
      },
    });
    await openModerationQueue('Reports');
    await pressControl('Suspended members');
    await pressControl('Reinstate Nour');

    await pressControl('Reinstate');

    await screen.findByText('Nobody is suspended');
    expect(screen.queryByText('Reinstate Nour?')).toBeNull();
  });
});
