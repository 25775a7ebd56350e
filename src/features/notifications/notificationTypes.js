/** The Android channel of each type, and the screen that a press opens. */
export const NOTIFICATION_TYPES = {
  match: { channelId: 'matches', screen: 'Chat' },
  message: { channelId: 'messages', screen: 'Chat' },
  like: { channelId: 'likes', screen: 'Tabs', params: { screen: 'LikedYou' } },
  guardian_message: { channelId: 'messages', screen: 'GuardianChat' },
  guardian_request: { channelId: 'account', screen: 'Guardian' },
  message_removed: { channelId: 'account', screen: 'OwnDecisions' },
  photo_rejected: { channelId: 'account', screen: 'EditPhotos' },
  profile_approved: { channelId: 'account', screen: 'ProfilePreview' },
  profile_rejected: { channelId: 'account', screen: 'EditProfile' },
  selfie_rejected: { channelId: 'account', screen: 'Selfie' },
  selfie_verified: { channelId: 'account', screen: 'ProfilePreview' },
};

export const LIKE_DISPLAY_ID = 'like';

/** True for a notification that stays on the server until its chat is read. */
export function isMessageNotification({ type }) {
  return NOTIFICATION_TYPES[type].channelId === 'messages';
}

export function isChatScreen(screenName) {
  return Object.values(NOTIFICATION_TYPES).some(
    ({ channelId, screen }) => channelId === 'messages' && screen === screenName,
  );
}

/** The notifications of one chat share a display id, as do likes, so each replaces the last. */
export function getDisplayId({ id, type, matchId }) {
  return type === 'like' ? LIKE_DISPLAY_ID : (matchId ?? id);
}
