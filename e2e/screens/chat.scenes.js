import { randomUUID } from 'node:crypto';
import { removeMessage } from '../../server/src/features/chat/removeMessage.js';
import {
  markMessagesRead,
  relayTyping,
  sendMessage,
  setReaction,
} from '../../server/src/features/chat/service.js';
import { waitUntil } from '../../server/test/support/clients.js';
import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import {
  locateMessage,
  longPressMessage,
  openChat,
  sendChatMessage,
} from '../support/chatActions.js';
import { createPortraitPhotos } from '../support/createPortraitPhotos.js';
import { defineScenes } from './support/defineScenes.js';

/** Matches `man` with a new woman. `addMessage(sender, body)` adds to their chat. */
async function createChat(server, man, firstName) {
  const photos = await createPortraitPhotos(firstName, 'female');
  const woman = await createWoman(server, { profile: { firstName }, photos });
  const matchId = await createMatch(server, man, woman);
  const addMessage = (sender, body) =>
    sendMessage(server.context, sender.userId, { matchId, body, clientId: randomUUID() });
  return { woman, matchId, addMessage };
}

function showTyping(server, { woman, matchId }, indicator) {
  return waitUntil(async () => {
    await relayTyping(server.context, woman.userId, { matchId, eventName: 'typing:start' });
    return indicator.isVisible();
  });
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

defineScenes({
  async 'Chats list'({ server, openApp, t, captureScreen }) {
    const man = await createMan(server);
    server.clock.advanceTime({ days: -3 });
    const awa = await createChat(server, man, 'Awa');
    await awa.addMessage(man, 'Merci, je vais le lire');
    server.clock.advanceTime({ days: 3 });
    const ines = await createChat(server, man, 'Inès');
    await ines.addMessage(man, 'Assalamou aleykoum');
    const salma = await createChat(server, man, 'Salma');
    await salma.addMessage(salma.woman, 'Wa aleykoum salam');
    await salma.addMessage(salma.woman, 'Samedi me convient, incha’Allah');
    await createChat(server, man, 'Khady');
    await createChat(server, man, 'Nour');

    const page = await openApp(man);
    await page.getByRole('tab', { name: t('common.tabs.Chats') }).click();
    await showTyping(server, ines, page.getByText(t('chat.typing')));
    await captureScreen(page, 'chats');

    await openChat(page, 'Nour', t('common.tabs.Chats'));
    await page.getByText(t('chat.openers.message')).waitFor();
    await captureScreen(page, 'chat-empty');

    await page.getByRole('textbox').fill('Assalamou aleykoum. '.repeat(51));
    await captureScreen(page, 'chat-too-long');
  },

  async 'Chats list without matches'({ server, openApp, t, captureScreen }) {
    const page = await openApp(await createMan(server));
    await page.getByRole('tab', { name: t('common.tabs.Chats') }).click();
    await page.getByText(t('chat.list.emptyTitle')).waitFor();
    await captureScreen(page, 'chats-empty');

    await page.route('**/matches', route => route.abort());
    await page.reload();
    await page.getByRole('tab', { name: t('common.tabs.Chats') }).click();
    await page.getByText(t('common.loadFailed')).waitFor();
    await captureScreen(page, 'chats-error');

    await page.context().setOffline(true);
    await page.getByRole('heading', { name: t('common.offlineTitle') }).waitFor();
    await captureScreen(page, 'chats-offline');
  },

  async Chat({ server, openApp, t, captureScreen }) {
    const man = await createMan(server);
    const chat = await createChat(server, man, 'Salma');
    const { woman, matchId, addMessage } = chat;
    await addMessage(man, 'Assalamou aleykoum Salma. Comment imaginez-vous la vie de famille ?');
    const reply = await addMessage(
      woman,
      'Wa aleykoum salam ! Un foyer calme, ouvert le vendredi.',
    );
    await addMessage(woman, 'Vous pouvez joindre mon père au 06 39 98 12 34');
    await markMessagesRead(server.context, woman.userId, { matchId, upToId: reply.id });
    await setReaction(server.context, man.userId, { messageId: reply.id, emoji: '❤️' });

    const page = await openApp(man);
    await openChat(page, 'Salma', t('common.tabs.Chats'));
    await locateMessage(page, 'Un foyer calme').waitFor();
    await showTyping(server, chat, page.getByRole('button', { name: t('chat.typing') }));
    await captureScreen(page, 'chat');

    await longPressMessage(page, 'Un foyer calme');
    await captureScreen(page, 'chat-reactions');
    await pressButton(page, t('chat.reactions.🤲'));

    await pressButton(page, t('chat.menu'));
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'chat-menu');
    await pressButton(page, t('chat.unmatch.action'));
    await page.getByText(t('chat.unmatch.message')).waitFor();
    await captureScreen(page, 'chat-unmatch');
    await pressButton(page, t('common.cancel'));

    await page.context().setOffline(true);
    await sendChatMessage(page, 'Merci. Je l’appelle samedi.', t('chat.composer.send'));
    await page.getByText(t('chat.message.status.pending'), { exact: true }).waitFor();
    await captureScreen(page, 'chat-offline');

    // Without the match list, the app learns of the unmatch only through the refused message.
    await woman.http.delete(`/matches/${matchId}`);
    await page.route('**/matches', route => route.abort());
    await page.context().setOffline(false);
    await page.getByText(t('chat.message.status.failed'), { exact: true }).waitFor();
    await captureScreen(page, 'chat-failed');

    await page.unroute('**/matches');
    await page.getByText(t('chat.ended.title')).waitFor();
    await captureScreen(page, 'chat-ended');
  },

  async 'Chat history'({ server, openApp, t, captureScreen }) {
    const man = await createMan(server);
    server.clock.advanceTime({ days: -9 });
    const { woman, addMessage } = await createChat(server, man, 'Maryam');
    for (let dayIndex = 0; dayIndex < 9; dayIndex += 1) {
      await addMessage(man, 'Bonne journée à vous');
      server.clock.advanceTime({ days: 1 });
    }
    const { id: removedId } = await addMessage(woman, 'Bonjour');
    await server.database.runTransaction(transaction =>
      removeMessage(server.context, transaction, removedId),
    );
    const { id: messageId } = await addMessage(man, 'Oui');
    await setReaction(server.context, woman.userId, { messageId, emoji: '😊' });
    await setReaction(server.context, man.userId, { messageId, emoji: '👍' });
    await addMessage(woman, `Macha’Alla${'a'.repeat(40)}h`);
    await addMessage(woman, 'أسكن في Lille منذ 2021');

    const page = await openApp(man);
    await page.route('**/messages?*', route => route.abort());
    await openChat(page, 'Maryam', t('common.tabs.Chats'));
    await page.getByText(t('chat.history.failed')).waitFor();
    await captureScreen(page, 'chat-history-error');

    await page.unroute('**/messages?*');
    await pressButton(page, t('common.retry'));
    await page.getByText(t('chat.message.removed')).waitFor();
    await captureScreen(page, 'chat-history');

    await page.getByText(t('chat.history.start', { date: '' })).scrollIntoViewIfNeeded();
    await page.getByRole('button', { name: t('chat.history.scrollToLatest') }).waitFor();
    await addMessage(woman, 'Et vous ?');
    await page.getByRole('button', { name: t('chat.list.unreadCount', { count: 1 }) }).waitFor();
    await captureScreen(page, 'chat-scrolled');
  },
});
