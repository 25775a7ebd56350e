import { createPortraitPhotos } from '../../dev/seed/createPortraitPhotos.js';
import { removeMessages } from '../../server/src/features/chat/removeMessages.js';
import {
  markMessagesRead,
  relayTyping,
  setReaction,
} from '../../server/src/features/chat/service.js';
import { createNotification } from '../../server/src/features/notifications/service.js';
import { addMessage, addReply } from '../../server/test/support/chat.js';
import { waitUntil } from '../../server/test/support/clients.js';
import { createMan, createMatch, createWoman } from '../../server/test/support/factories.js';
import { locateMessage, longPressMessage, sendChatMessage } from '../support/chatActions.js';
import { openChat, openTab } from '../support/navigation.js';
import {
  dragRight,
  failRequests,
  goOffline,
  goOnline,
  hideNotificationBanners,
  pressButton,
} from '../support/pageActions.js';
import { createSalma } from './createSalma.js';

const TEXTS = {
  en: {
    greeting: 'Assalamu alaikum',
    question: 'Assalamu alaikum Salma. What does a good family life look like to you?',
    answer: 'Wa alaikum salam! A calm home, and an open door on Fridays.',
    request: 'I’d love that. May I speak to your family?',
    phoneNumber: 'You can reach my father on\n06 39 98 12 34',
    thanks: 'Thank you. I’ll call him on Saturday.',
    confirmation: 'Saturday works, insha’Allah',
  },
  fr: {
    greeting: 'Assalamou alaykoum',
    question: 'Assalamou alaykoum Salma. Comment imaginez-vous la vie de famille ?',
    answer: 'Wa alaykoum salam ! Un foyer calme, ouvert le vendredi.',
    request: 'Cela me plaît. Puis-je parler à votre famille ?',
    phoneNumber: 'Vous pouvez joindre mon père au\n06 39 98 12 34',
    thanks: 'Merci. Je l’appelle samedi.',
    confirmation: 'Samedi me convient, incha’Allah',
  },
};

/** Matches `man` with a new woman named `firstName`, and resolves to `{woman, matchId}`. */
async function createChat(server, man, firstName) {
  const photos = await createPortraitPhotos(firstName, 'female');
  const woman = await createWoman(server, { profile: { firstName }, photos });
  return { woman, matchId: await createMatch(server, man, woman) };
}

function showTyping(server, { woman, matchId }, indicator) {
  return waitUntil(async () => {
    await relayTyping(server.context, woman.userId, { matchId, eventName: 'typing:start' });
    return indicator.isVisible();
  });
}

export const chatScenes = {
  async 'Chats list'({ server, openApp, locale, t, captureScreen }) {
    const texts = TEXTS[locale];
    const photos = await createPortraitPhotos('yusuf-ziani', 'male');
    const man = await createMan(server, { photos });
    server.clock.advanceTime({ days: -3 });
    const olderChat = await createChat(server, man, 'Awa');
    await addMessage(server, man, olderChat.matchId, texts.thanks);
    server.clock.advanceTime({ days: 3 });
    const typingChat = await createChat(server, man, 'Inès');
    await addMessage(server, man, typingChat.matchId, texts.greeting);
    const unreadChat = await createChat(server, man, 'Leïla');
    await addMessage(server, unreadChat.woman, unreadChat.matchId, texts.greeting);
    await addMessage(server, unreadChat.woman, unreadChat.matchId, texts.confirmation);
    await createChat(server, man, 'Khady');
    const newChat = await createChat(server, man, 'Nour');
    const notification = { type: 'match', matchId: newChat.matchId, userId: newChat.woman.userId };
    await server.database.runTransaction(transaction =>
      createNotification(server.context, transaction, man.userId, notification),
    );
    const endingChat = await createChat(server, man, 'Maryam');

    const page = await openApp(man);
    await hideNotificationBanners(page);
    const otherMatchesLabel = t('matches.others', { count: 3 });
    await captureScreen(page, 'match-with-others', otherMatchesLabel);

    await pressButton(page, otherMatchesLabel);
    await showTyping(server, typingChat, page.getByText(t('chat.typing')));
    await captureScreen(page, 'chats');

    const data = { unmatchMessageId: 'met_someone' };
    await endingChat.woman.http.delete(`/matches/${endingChat.matchId}`, { data });
    await captureScreen(page, 'chats-unmatch-message', t('chat.unmatch.dismiss'));
    await pressButton(page, t('chat.unmatch.dismiss'));

    await openChat(page, t, 'Nour');
    await captureScreen(page, 'chat-empty', t('chat.openers.message'));

    await page.getByRole('textbox').fill(`${texts.question} `.repeat(16));
    await captureScreen(page, 'chat-too-long');

    await page.routeWebSocket(/socket\.io/, socket => socket.close());
    await page.reload();
    await openTab(page, t, 'Chats');
    await captureScreen(page, 'chats-unreachable', t('chat.unreachable'));
    await openChat(page, t, 'Awa');
    await captureScreen(page, 'chat-unreachable', t('chat.unreachable'));
  },

  async 'Chats list without matches'(scene) {
    const { server, openApp, t, captureScreen, captureLoadFailures } = scene;
    const page = await openApp(await createMan(server));
    await openTab(page, t, 'Chats');
    await captureScreen(page, 'chats-empty', t('chat.list.emptyTitle'));

    await failRequests(page, '**/matches?*');
    await page.reload();
    await openTab(page, t, 'Chats');
    await captureLoadFailures(page, 'chats');
  },

  async Chat({ server, openApp, locale, t, captureScreen }) {
    const texts = TEXTS[locale];
    const [man, woman] = await Promise.all([createMan(server), createSalma(server, locale)]);
    const matchId = await createMatch(server, man, woman);
    await addMessage(server, man, matchId, texts.question);
    server.clock.advanceTime({ minutes: 4 });
    const reply = await addMessage(server, woman, matchId, texts.answer);
    server.clock.advanceTime({ minutes: 2 });
    const request = await addMessage(server, man, matchId, texts.request);
    server.clock.advanceTime({ minutes: 5 });
    await addReply(server, woman, request, texts.phoneNumber);
    await markMessagesRead(server.context, woman.userId, { matchId, upToId: request.id });
    await markMessagesRead(server.context, man.userId, { matchId, upToId: reply.id });
    await setReaction(server.context, man.userId, { messageId: reply.id, emoji: '❤️' });

    const page = await openApp(man);
    await openChat(page, t, 'Salma');
    await locateMessage(page, texts.answer).waitFor();
    await showTyping(
      server,
      { woman, matchId },
      page.getByRole('button', { name: t('chat.typing') }),
    );
    await captureScreen(page, 'chat');

    await longPressMessage(page, texts.answer);
    await captureScreen(page, 'chat-reactions');
    await pressButton(page, t('chat.reactions.🤲'));

    await pressButton(page, '06 39 98 12 34');
    await captureScreen(page, 'chat-phone-number', t('chat.contact.phone_number.warning'));
    await page.keyboard.press('Escape');

    await pressButton(page, t('chat.menu'));
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, 'chat-menu');
    await pressButton(page, t('chat.unmatch.action'));
    await captureScreen(page, 'chat-unmatch', t('chat.unmatch.message'));
    await pressButton(page, t('common.cancel'));

    await dragRight(locateMessage(page, texts.phoneNumber), 120);
    await captureScreen(page, 'chat-reply-swipe');
    await page.mouse.up();
    await page.getByRole('button', { name: t('chat.reply.cancel') }).waitFor();
    await captureScreen(page, 'chat-reply');

    await goOffline(page, t);
    await sendChatMessage(page, t, texts.thanks);
    await captureScreen(page, 'chat-offline', t('chat.message.status.pending'));

    // Without the match list, the app detects the unmatch only through the refused message.
    await woman.http.delete(`/matches/${matchId}`);
    await failRequests(page, '**/matches?*');
    await goOnline(page);
    await captureScreen(page, 'chat-failed', t('chat.message.status.failed'));

    await page.unrouteAll();
    await captureScreen(page, 'chat-ended', t('chat.ended.title'));

    await pressButton(page, t('common.back'));
    await captureScreen(page, 'chats-ended', t('chat.list.ended'));
  },

  async 'Chat history'({ server, openApp, locale, t, captureScreen }) {
    const texts = TEXTS[locale];
    const man = await createMan(server);
    server.clock.advanceTime({ days: -9 });
    const { woman, matchId } = await createChat(server, man, 'Maryam');
    for (let dayIndex = 0; dayIndex < 9; dayIndex += 1) {
      await addMessage(server, man, matchId, texts.greeting);
      server.clock.advanceTime({ days: 1 });
    }
    const { id: removedId } = await addMessage(server, woman, matchId, texts.greeting);
    await server.database.runTransaction(transaction =>
      removeMessages(server.context, transaction, [removedId]),
    );
    const { id: messageId } = await addMessage(server, man, matchId, 'OK');
    await setReaction(server.context, woman.userId, { messageId, emoji: '😊' });
    await setReaction(server.context, man.userId, { messageId, emoji: '👍' });
    await addMessage(server, woman, matchId, `Sal${'a'.repeat(45)}m`);
    await addMessage(server, woman, matchId, 'أسكن في Lille منذ 2021');

    const page = await openApp(man);
    await failRequests(page, '**/messages?*');
    await openChat(page, t, 'Maryam');
    await captureScreen(page, 'chat-history-error', t('chat.history.older.failed'));

    await goOffline(page, t);
    await captureScreen(page, 'chat-history-offline', t('chat.history.older.offline'));

    await page.unrouteAll();
    await goOnline(page);
    await captureScreen(page, 'chat-history', t('chat.message.removed'));

    await page.getByText(t('chat.history.start', { date: '' })).scrollIntoViewIfNeeded();
    await page.getByRole('button', { name: t('chat.history.scrollToLatest') }).waitFor();
    await addMessage(server, woman, matchId, texts.confirmation);
    await page.getByRole('button', { name: t('chat.list.unreadCount', { count: 1 }) }).waitFor();
    await captureScreen(page, 'chat-scrolled');
  },
};
