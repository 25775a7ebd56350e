import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, getMatches, getMessagePage } from '../support/chat.js';
import { createMatchedPair, createModerator } from '../support/factories.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { suspendMember, SUSPENSION } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const PHONE_NUMBER = '06 39 98 12 34';
const INSULT = 'fdp';
const MONEY_REQUEST = 'Send me money by Western Union';
const REJECTION = { decision: 'reject', reason: 'inappropriate' };

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

const getReportItems = target => getQueueItems(moderator, 'reports', target);

function listReportedBodies({ snapshot }) {
  return snapshot.messages.filter(message => message.isReported).map(message => message.body);
}

/** Creates a chat in which the man has sent `bodies`. */
async function createChat(bodies) {
  const { woman, man, matchId } = await createMatchedPair(server);
  const messages = bodies.map(body => [man, body]);
  return { woman, man, matchId, messageIds: await sendConversation(server, matchId, messages) };
}

function sendInsults(sender, matchId, messageCount) {
  return Promise.all(
    Array.from({ length: messageCount }, () => addMessage(server, sender, matchId, INSULT)),
  );
}

async function listDisplayedBodies(member, matchId) {
  return (await getMessagePage(member, matchId)).messages.map(message => message.body);
}

describe('a flagged message', () => {
  it('is queued as a system report with its labels', async () => {
    const { man } = await createChat([PHONE_NUMBER]);

    const [{ source, context, labels }] = await getReportItems(man);

    assert.deepEqual([source, context, labels], ['system', 'message', ['phone_number']]);
  });

  it('is shown with the messages before and after it', async () => {
    const { man } = await createChat(['Salam', PHONE_NUMBER, 'Merci']);

    const [{ snapshot }] = await getReportItems(man);

    assert.deepEqual(
      snapshot.messages.map(message => message.body),
      ['Salam', PHONE_NUMBER, 'Merci'],
    );
  });

  it('hides neither member', async () => {
    const { woman } = await createChat([PHONE_NUMBER]);

    assert.equal((await getMatches(woman)).length, 1);
  });
});

describe('the flagged messages of one chat', () => {
  it('make one item when 60 are sent at once', async () => {
    const { man, matchId } = await createChat([]);

    await sendInsults(man, matchId, 60);

    assert.deepEqual(
      (await getReportItems(man)).map(item => item.reportedMessageCount),
      [60],
    );
  });

  it('make one item for each sender', async () => {
    const { woman, man, matchId } = await createChat([INSULT]);

    await addMessage(server, woman, matchId, PHONE_NUMBER);

    const items = [...(await getReportItems(man)), ...(await getReportItems(woman))];
    assert.deepEqual(items.map(listReportedBodies), [[INSULT], [PHONE_NUMBER]]);
  });

  it('give the item all their labels and the most severe reason', async () => {
    const { man } = await createChat([PHONE_NUMBER, MONEY_REQUEST, INSULT]);

    const [{ labels, reason }] = await getReportItems(man);

    assert.deepEqual(
      [labels, reason],
      [['blocklisted_term', 'money_request', 'phone_number'], 'scam'],
    );
  });

  it('are all removed by one rejection', async () => {
    const { woman, man, matchId } = await createChat([INSULT, 'Salam', INSULT]);
    const [item] = await getReportItems(man);

    await postDecision(moderator, 'reports', item.id, REJECTION);

    assert.deepEqual(await listDisplayedBodies(woman, matchId), ['', 'Salam', '']);
  });
});

describe('a message that is flagged while the moderator reads the report', () => {
  async function decideBeforeReading(decision) {
    const chat = await createChat([INSULT]);
    const [item] = await getReportItems(chat.man);
    await addMessage(server, chat.man, chat.matchId, PHONE_NUMBER);
    await postDecision(moderator, 'reports', item.id, decision);
    return chat;
  }

  it('is not removed by the rejection', async () => {
    const { woman, matchId } = await decideBeforeReading(REJECTION);

    assert.deepEqual(await listDisplayedBodies(woman, matchId), ['', PHONE_NUMBER]);
  });

  it('stays queued, alone, after the approval', async () => {
    const { man } = await decideBeforeReading({ decision: 'approve' });

    assert.deepEqual((await getReportItems(man)).map(listReportedBodies), [[PHONE_NUMBER]]);
  });
});

describe('an open system report', () => {
  it("is merged into a member's report on one of its messages", async () => {
    const { woman, man, messageIds } = await createChat([INSULT, PHONE_NUMBER]);

    await postReport(woman, man, { context: 'message', refId: messageIds[0] });

    assert.deepEqual(
      (await getReportItems(man)).map(item => [item.source, listReportedBodies(item)]),
      [['member', [INSULT, PHONE_NUMBER]]],
    );
  });

  it("stays beside a member's report on another message", async () => {
    const { woman, man, messageIds } = await createChat(['Salam', PHONE_NUMBER]);

    await postReport(woman, man, { context: 'message', refId: messageIds[0] });

    assert.deepEqual(
      (await getReportItems(man)).map(item => item.source),
      ['member', 'system'],
    );
  });

  it("is settled by the sender's suspension", async () => {
    const { man } = await createChat([INSULT]);

    await suspendMember(server, moderator, man);

    assert.deepEqual(await getReportItems(man), []);
  });

  it('is settled by a suspension that races more flagged messages', async () => {
    const { man, matchId } = await createChat([INSULT]);
    const [item] = await getReportItems(man);

    const [response] = await Promise.all([
      postDecision(moderator, 'reports', item.id, SUSPENSION),
      sendConversation(server, matchId, Array(30).fill([man, INSULT])),
    ]);

    assert.deepEqual([response.status, await getReportItems(man)], [200, []]);
  });
});
