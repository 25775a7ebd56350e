/**
 * The chats that each test login starts with. `isOwn` marks the login's messages. A chat without
 * messages is a new match, and the other member ends one that has an `unmatchMessageId`. Screening
 * reports the other member of one that `isReported`.
 */
export const CONVERSATIONS = [
  {
    ageMinutes: 50,
    unreadCount: 2,
    messages: [
      { isOwn: true, body: 'Assalamu alaikum. What does a good family life look like to you?' },
      { body: 'Wa alaikum salam! A calm home, and an open door on Fridays.', emoji: '❤️' },
      { isOwn: true, body: 'That’s how I grew up too. Shall we involve our families early?' },
      { body: 'I’d like that. I’ll speak to my parents tonight.', replyToIndex: 2 },
      { body: 'Saturday could work, insha’Allah' },
    ],
  },
  {
    ageMinutes: 26 * 60,
    isReported: true,
    unreadCount: 0,
    messages: [
      { body: 'Salam ! J’ai vu que la famille compte beaucoup pour vous aussi.' },
      { isOwn: true, body: 'Wa alaykoum salam. Oui, on se retrouve tous chaque dimanche.' },
      { body: 'Si vous le souhaitez, voici le numéro de mon père : 06 39 98 12 34' },
      { isOwn: true, body: 'Merci, je l’appellerai samedi.', emoji: '🤲' },
    ],
  },
  {
    ageMinutes: 4 * 24 * 60,
    hidesOwnPhotos: true,
    unreadCount: 0,
    messages: [
      { body: 'السلام عليكم، أسكن في Lyon منذ 2021' },
      { isOwn: true, body: 'Wa alaikum salam. Is there a book that changed you?' },
      { body: 'Ibn Battuta’s travels. I still dream of following his route.' },
      { isOwn: true, body: 'Thank you, I’ll read it', replyToIndex: 2 },
    ],
  },
  { ageMinutes: 20, messages: [] },
  { ageMinutes: 180, messages: [] },
  { ageMinutes: 6 * 24 * 60, messages: [], unmatchMessageId: 'not_ready' },
];
