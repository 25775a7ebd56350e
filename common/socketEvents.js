export const SOCKET_EVENTS = {
  messageSend: 'message:send',
  messageNew: 'message:new',
  messageUpdated: 'message:updated',
  messageRead: 'message:read',
  reactionSet: 'reaction:set',
  typingStart: 'typing:start',
  typingStop: 'typing:stop',
  matchNew: 'match:new',
  matchEnded: 'match:ended',
  memberHidden: 'member:hidden',
  notificationNew: 'notification:new',
  accountChanged: 'account:changed',
};
